import { createStore } from 'zustand/vanilla';
import { wholeOf } from '@/domain/band';
import {
  sliceFileName,
  taskIdOfSlice,
  thumbnailFileName,
  timeOfTaskId,
} from '@/domain/slice-files';
import { newTask, type Task } from '@/domain/task';
import { fallbackTitle } from '@/domain/title';
import { inBatches } from '@/domain/turns';
import type { Core } from './core';
import type { Recognition } from './recognition';
import { keepThumbnail, renderThumbnail } from './slice-storage';

/** Each slice is decoded for its size, and the user's own saves get a turn between batches. */
const BATCH_SIZE = 20;

/** Makes tasks of slice files that have none, since a slice is often the only copy. */
export function createRecovery(
  { device, tasks, removals, dates, withSlices }: Core,
  recognition: Recognition,
) {
  const { files, images } = device;
  const report = createStore(() => ({ recovered: 0 }));

  const isOrphan = (id: string) => !tasks.get(id) && !removals.getState().taskIds.includes(id);

  async function rebuild(id: string): Promise<Task[]> {
    const opened = await images.open(files.slices.uriOf(sliceFileName(id)));
    if (opened.outcome !== 'opened') return [];
    const { width, height } = opened.image.size;
    const thumbUri = files.slices.hasBytes(thumbnailFileName(id))
      ? thumbnailFileName(id)
      : await keepThumbnail(
          files,
          await renderThumbnail(opened.image, wholeOf(opened.image.size)),
          id,
        );
    await opened.image.close();

    const createdAt = Math.min(timeOfTaskId(id), device.now());
    return [
      newTask({
        id,
        sourceAssetId: null,
        sourceFileName: null,
        capturedAt: createdAt,
        sliceUri: sliceFileName(id),
        thumbUri,
        sliceTop: 0,
        sliceBottom: height,
        sliceWidth: width,
        sliceHeight: height,
        title: fallbackTitle(dates.dayWithYear(createdAt)),
        sortIndex: tasks.nextTopIndex(),
        createdAt,
      }),
    ];
  }

  async function recover(ids: string[]): Promise<void> {
    const rebuilt: Task[] = [];
    for (const id of ids.filter(isOrphan)) rebuilt.push(...(await rebuild(id)));
    tasks.put(rebuilt.map(task => ({ ...task, recovered: true })));
    report.setState(({ recovered }) => ({ recovered: recovered + rebuilt.length }));
  }

  return {
    report,
    async run(): Promise<void> {
      const names = await withSlices(() => files.slices.names());
      const oldestFirst = names
        .flatMap(name => taskIdOfSlice(name) ?? [])
        .filter(isOrphan)
        .sort();
      for (const ids of inBatches(oldestFirst, BATCH_SIZE)) {
        await withSlices(() => recover(ids));
        recognition.resume();
      }
    },
  };
}
