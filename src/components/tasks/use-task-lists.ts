import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { useApp } from '@/components/app-context';
import type { Task } from '@/domain/task';

const ignoreChanges = () => () => {};

/** Open and Done, in order. Behind another screen they stand still, so typing there costs nothing. */
export function useTaskLists() {
  const { tasks } = useApp();
  const subscribe = useIsFocused() ? tasks.subscribe : ignoreChanges;
  const state = useSyncExternalStore(subscribe, tasks.getState);

  return useMemo(() => {
    const open: Task[] = [];
    const done: Task[] = [];
    for (const task of state.inOrder) (task.status === 'open' ? open : done).push(task);
    return { loaded: state.loaded, open, done };
  }, [state]);
}
