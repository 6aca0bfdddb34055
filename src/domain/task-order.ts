import type { Task } from './task';

/** Manual order, then newest first. */
export function compareTasks(one: Task, other: Task): number {
  return (
    one.sortIndex - other.sortIndex ||
    other.createdAt - one.createdAt ||
    (one.id < other.id ? -1 : 1)
  );
}

/** Gaps as a share of the indexes around them, far above what a double can still tell apart. */
const SMALLEST_GAP = 1e-12;
const SMALLEST_GAP_AFTER_RESPACING = 1e-6;

/**
 * The tasks whose sort index changes when one moves. That is the moved one alone, until its gap has
 * been halved too often: then as few neighbours as will do are spread out with it.
 */
export function reindexedByMove(sorted: readonly Task[], from: number, to: number): Task[] {
  const order = [...sorted];
  order.splice(to, 0, ...order.splice(from, 1));

  for (let reach = 0; ; reach = reach * 2 + 1) {
    const first = Math.max(0, to - reach);
    const run = order.slice(first, to + reach + 1);
    const gaps = run.length + 1;
    const below = order[first + run.length]?.sortIndex;
    const low = order[first - 1]?.sortIndex ?? (below ?? 0) - gaps;
    const gap = ((below ?? low + gaps) - low) / gaps;
    const smallest = reach === 0 ? SMALLEST_GAP : SMALLEST_GAP_AFTER_RESPACING;
    if (gap > smallest * (Math.abs(low) + 1) || run.length === order.length) {
      return run.map((task, index) => ({ ...task, sortIndex: low + gap * (index + 1) }));
    }
  }
}

export type Move = 'top' | 'up' | 'down' | 'bottom';

/** For each move that a task can make within its own list, the task whose place it would take. */
export function moveTargets(sorted: readonly Task[], task: Task): Partial<Record<Move, Task>> {
  const list = sorted.filter(other => other.status === task.status);
  const index = list.findIndex(other => other.id === task.id);
  return {
    ...(index > 0 && { top: list[0], up: list[index - 1] }),
    ...(index < list.length - 1 && { down: list[index + 1], bottom: list[list.length - 1] }),
  };
}
