import { newTask, type Task } from '@/domain/task';

/** A task with no files behind it, whose recognition is over. */
export function aTask({ id = 'a', ...given }: Partial<Task> = {}): Task {
  const task = newTask({
    id,
    sourceAssetId: null,
    sourceFileName: null,
    capturedAt: 0,
    sliceUri: `${id}.jpg`,
    thumbUri: `${id}.thumb.jpg`,
    sliceTop: 400,
    sliceBottom: 400 + (given.sliceHeight ?? 240),
    sliceWidth: 1170,
    sliceHeight: 240,
    title: given.ocrText?.split('\n')[0] ?? id,
    sortIndex: 0,
    createdAt: 0,
  });
  return { ...task, ocrState: given.ocrText ? 'done' : 'empty', ...given };
}
