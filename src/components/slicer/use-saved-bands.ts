import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import type { Screenshot } from '@/domain/screenshot';
import { bandOf, type Task } from '@/domain/task';
import { tasksSlicedFrom } from '@/stores/tasks';

/**
 * Where the source has been sliced, and the way to add to that. It doesn't follow the tasks, so a
 * save that leaves the Slicer doesn't first redraw it.
 */
export function useSavedBands(shot: Screenshot | null) {
  const { tasks } = useApp();
  const areLoaded = useStore(tasks, state => state.loaded);
  const [ofThisVisit, setOfThisVisit] = useState<readonly Task[]>([]);

  const bands = useMemo(
    () => (shot && areLoaded ? tasksSlicedFrom(tasks.getState(), shot) : ofThisVisit).map(bandOf),
    [tasks, shot, areLoaded, ofThisVisit],
  );
  return [bands, (task: Task) => setOfThisVisit(before => [...before, task])] as const;
}
