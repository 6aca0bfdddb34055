import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/components/app-context';
import type { Band } from '@/domain/geometry';
import type { Screenshot } from '@/domain/screenshot';
import { bandOf } from '@/domain/task';
import { tasksSlicedFrom } from '@/stores/tasks';

/** Where the source has been sliced. A picked image is known only by the tasks of this visit. */
export function useSavedBands(shot: Screenshot | null, taskIds: readonly string[]): Band[] {
  const tasks = useStore(
    useApp().tasks,
    useShallow(state =>
      shot ? tasksSlicedFrom(state, shot) : taskIds.flatMap(id => state.byId.get(id) ?? []),
    ),
  );
  return useMemo(() => tasks.map(bandOf), [tasks]);
}
