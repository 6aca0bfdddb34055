import type { Task } from './task';

/** Manual order, then newest first. */
export function compareTasks(one: Task, other: Task): number {
  return (
    one.sortIndex - other.sortIndex ||
    other.createdAt - one.createdAt ||
    (one.id < other.id ? -1 : 1)
  );
}
