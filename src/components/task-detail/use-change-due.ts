import { useApp } from '@/components/app-context';
import { notify } from '@/components/ui';
import type { LocalTime } from '@/domain/local-time';
import type { Task } from '@/domain/task';
import { spelledOut } from '@/domain/task-due';

/** Replaces or clears a due date, with an Undo. */
export function useChangeDue({ id, dueAt }: Pick<Task, 'id' | 'dueAt'>) {
  const { dates, taskEditing } = useApp();
  return (due: LocalTime | null) => {
    taskEditing.setDue(id, due);
    notify(due ? `Due ${spelledOut(due, dates)}` : 'Due date cleared', {
      title: 'Undo',
      onPress: () => taskEditing.setDue(id, dueAt),
    });
  };
}
