import { useMemo } from 'react';
import { useApp } from '@/components/app-context';
import { useWhileInFront } from '@/components/use-while-in-front';
import type { Task } from '@/domain/task';

/** Open and Done, in order. */
export function useTaskLists() {
  const { tasks } = useApp();
  const state = useWhileInFront(tasks.subscribe, tasks.getState);

  return useMemo(() => {
    const open: Task[] = [];
    const done: Task[] = [];
    for (const task of state.inOrder) (task.status === 'open' ? open : done).push(task);
    return { loaded: state.loaded, open, done };
  }, [state]);
}
