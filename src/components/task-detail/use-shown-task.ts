import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/components/app-context';
import type { Task } from '@/domain/task';

/** What a pushed screen shows of its task. The screen closes once that task is gone. */
export function useShownTask<Shown>(id: string, select: (task: Task) => Shown): Shown | undefined {
  const { tasks } = useApp();
  const navigation = useNavigation();
  const isGone = useStore(tasks, state => state.loaded && !tasks.get(id));

  useFocusEffect(
    useCallback(() => {
      if (isGone) navigation.goBack();
    }, [isGone, navigation]),
  );
  return useStore(
    tasks,
    useShallow(() => {
      const task = tasks.get(id);
      return task && select(task);
    }),
  );
}
