import type { FileIdentity } from '@/domain/screenshot';
import { isBareRecovery, type Task, taskSchema } from '@/domain/task';
import { compareTasks } from '@/domain/task-order';
import { derived } from './derived';
import type { Disk } from './persistence/disk';
import { type CollectionState, createStoredCollection } from './persistence/stored-collection';

export type TasksState = CollectionState<Task>;

export function createTasksStore(disk: Disk) {
  const tasks = createStoredCollection(disk, {
    name: 'tasks',
    shardCount: 256,
    shardsPerRead: 16,
    schema: taskSchema,
    idOf: task => task.id,
    compare: compareTasks,
    isPlaceholder: isBareRecovery,
  });

  return {
    ...tasks,
    /** Does nothing for a deleted task, so a late answer can't bring one back. */
    update(id: string, changes: Partial<Omit<Task, 'id'>>): void {
      const task = tasks.get(id);
      if (task) tasks.put([{ ...task, ...changes }]);
    },
    /** The sort index that puts a task above all others. */
    nextTopIndex: () => Math.floor(tasks.getState().inOrder[0]?.sortIndex ?? 1) - 1,
  };
}

const NO_TASKS: readonly Task[] = [];

const tasksBySource = derived(({ inOrder }: TasksState) => {
  const bySource = new Map<string | null, Task[]>();
  for (const task of inOrder) {
    const siblings = bySource.get(task.sourceAssetId);
    if (siblings) siblings.push(task);
    else bySource.set(task.sourceAssetId, [task]);
  }
  return bySource;
});

/** The tasks sliced from a screenshot, top to bottom. Select it with `useShallow`. */
export function tasksSlicedFrom(state: TasksState, source: FileIdentity): readonly Task[] {
  return (tasksBySource(state).get(source.assetId) ?? NO_TASKS)
    .filter(task => task.sourceFileName === source.fileName)
    .sort((one, other) => one.sliceTop - other.sliceTop);
}
