import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { useWhileInFront } from '@/components/use-while-in-front';
import type { FileIdentity } from '@/domain/screenshot';
import { type SavedSlices, savedSlicesOf } from '@/services/deletion/slice-audit';

/** Gives null until the tasks and their files have been checked. */
export type SlicesOf = (source: FileIdentity) => SavedSlices | null;

/** Checks only while the screen is in front, as the folder can hold many thousands of files. */
export function useSavedSlices(): SlicesOf {
  const { tasks, library, deletion } = useApp();
  const { result, run } = deletion.sliceAudit;
  const hasFile = useStore(result, audit => audit.hasFile);
  const tasksState = useWhileInFront(tasks.subscribe, tasks.getState);

  useFocusEffect(
    useCallback(() => {
      void run();
      return tasks.subscribe((after, before) => {
        if (before.loaded && after.inOrder.length > before.inOrder.length) void run();
      });
    }, [run, tasks]),
  );
  useFocusEffect(useCallback(() => library.subscribe(run), [library, run]));

  return useCallback(source => savedSlicesOf(source, tasksState, hasFile), [hasFile, tasksState]);
}
