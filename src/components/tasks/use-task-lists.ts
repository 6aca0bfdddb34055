import { useMemo } from 'react';
import { useApp } from '@/components/app-context';
import { useWhileInFront } from '@/components/use-while-in-front';
import type { Task } from '@/domain/task';

/** Open and Done, in order, and how many of them the user made and weren't recovered. */
export function useTaskLists() {
  const { tasks } = useApp();
  const state = useWhileInFront(tasks.subscribe, tasks.getState);

  return useMemo(() => {
    const open: Task[] = [];
    const done: Task[] = [];
    let slicedCount = 0;
    for (const task of state.inOrder) {
      (task.status === 'open' ? open : done).push(task);
      if (!task.recovered) slicedCount++;
    }
    return { loaded: state.loaded, slicedCount, open, done };
  }, [state]);
}
