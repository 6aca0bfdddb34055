import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import type { Task } from '@/domain/task';

/** The task that a pushed screen is about. The screen closes once that task is gone. */
export function useShownTask(id: string): Task | undefined {
  const { tasks } = useApp();
  const navigation = useNavigation();
  const isGone = useStore(tasks, state => state.loaded && !state.byId.has(id));

  useFocusEffect(
    useCallback(() => {
      if (isGone) navigation.goBack();
    }, [isGone, navigation]),
  );
  return useStore(tasks, state => state.byId.get(id));
}
