import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useApp } from '@/components/app-context';
import type { Task } from '@/domain/task';
import { foldedTextOf } from '@/domain/task-search';
import { inBatches, yieldToScreen } from '@/domain/turns';

const TASKS_INDEXED_PER_TURN = 40;

const ignoreChanges = () => () => {};

/** Open and Done, in order. Behind another screen they stand still, so typing there costs nothing. */
export function useTaskLists() {
  const { tasks, lifetime } = useApp();
  const subscribe = useIsFocused() ? tasks.subscribe : ignoreChanges;
  const state = useSyncExternalStore(subscribe, tasks.getState);

  useEffect(() => {
    async function prepareSearch() {
      for (const batch of inBatches(tasks.getState().inOrder, TASKS_INDEXED_PER_TURN)) {
        await yieldToScreen();
        if (lifetime.hasEnded()) return;
        batch.forEach(foldedTextOf);
      }
    }
    if (state.loaded) void prepareSearch();
  }, [tasks, lifetime, state.loaded]);

  return useMemo(() => {
    const open: Task[] = [];
    const done: Task[] = [];
    for (const task of state.inOrder) (task.status === 'open' ? open : done).push(task);
    return { loaded: state.loaded, open, done };
  }, [state]);
}
