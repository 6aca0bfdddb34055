import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { causeOf } from '@/domain/failure';
import type { FileIdentity } from '@/domain/screenshot';
import type { Task } from '@/domain/task';
import { tasksSlicedFrom, type TasksState } from '@/stores/tasks';
import type { Core } from '../core';

/** By task id. Null until the slices folder has been read. */
type HasFile = ReadonlyMap<string, boolean> | null;

interface AuditState {
  hasFile: HasFile;
  /** Why the folder couldn't be read. */
  failure: string | null;
}

/** The tasks from one screenshot, by whether their slice file is really there. */
export interface SavedSlices {
  saved: readonly Task[];
  lost: readonly Task[];
}

/** Null until the tasks have loaded and the folder has been read for each of them. */
export function savedSlicesOf(
  source: FileIdentity,
  tasks: TasksState,
  hasFile: HasFile,
): SavedSlices | null {
  const sliced = tasksSlicedFrom(tasks, source);
  if (!tasks.loaded || !hasFile || sliced.some(task => !hasFile.has(task.id))) return null;
  return {
    saved: sliced.filter(task => hasFile.get(task.id)),
    lost: sliced.filter(task => !hasFile.get(task.id)),
  };
}

export type SliceAudit = ReturnType<typeof createSliceAudit>;

/** Checks the tasks against the slices folder, since a task alone doesn't make an original safe. */
export function createSliceAudit({ device, tasks, removals, withSlices }: Core) {
  const result = createStore<AuditState>(() => ({ hasFile: null, failure: null }));

  const emptyNames = new Set<string>();

  async function readFolder(aboutToGo: readonly FileIdentity[]): Promise<void> {
    const names = new Set(await device.files.slices.names());
    const lastCopies = aboutToGo.flatMap(file => tasksSlicedFrom(tasks.getState(), file));
    for (const name of [...emptyNames, ...lastCopies.map(task => task.sliceUri)]) {
      if (device.files.slices.hasBytes(name)) emptyNames.delete(name);
      else emptyNames.add(name);
    }
    emptyNames.forEach(name => names.delete(name));

    const hasFile = new Map<string, boolean>();
    tasks.getState().inOrder.forEach(task => hasFile.set(task.id, names.has(task.sliceUri)));
    removals.getState().taskIds.forEach(id => hasFile.set(id, false));
    if (!shallow<HasFile>(hasFile, result.getState().hasFile)) {
      result.setState({ hasFile, failure: null });
    }
  }

  /** Never rejects: a failure shows in `result`. */
  const check = (aboutToGo: readonly FileIdentity[]): Promise<void> =>
    withSlices(() => readFolder(aboutToGo)).catch((error: unknown) =>
      result.setState({ hasFile: null, failure: causeOf(error) }),
    );

  return {
    result,
    run: () => check([]),
    /** Also opens the slices of these originals, which would be too slow for all of them. */
    runBeforeDeleting: check,
    savedFrom: (source: FileIdentity) =>
      savedSlicesOf(source, tasks.getState(), result.getState().hasFile)?.saved ?? null,
  };
}
