import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/components/app-context';
import type { Screenshot } from '@/domain/screenshot';
import { bandOf, type Task } from '@/domain/task';
import { tasksSlicedFrom } from '@/stores/tasks';

/**
 * Where the source has been sliced, and the way to add to that. It follows only deletions, so a
 * save that leaves the Slicer doesn't first redraw it.
 */
export function useSavedBands(shot: Screenshot | null) {
  const { tasks } = useApp();
  const areLoaded = useStore(tasks, state => state.loaded);
  const [ofThisVisit, setOfThisVisit] = useState<readonly Task[]>([]);

  const known = useMemo(
    () => (shot && areLoaded ? tasksSlicedFrom(tasks.getState(), shot) : ofThisVisit),
    [tasks, shot, areLoaded, ofThisVisit],
  );
  const left = useStore(
    tasks,
    useShallow(() => known.filter(task => tasks.get(task.id))),
  );
  const bands = useMemo(() => left.map(bandOf), [left]);
  return [bands, (task: Task) => setOfThisVisit(before => [...before, task])] as const;
}
