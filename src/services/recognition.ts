import { RECOGNIZED_TEXT_LIMIT, type Task } from '@/domain/task';
import { cutText } from '@/domain/text';
import { titleFromText } from '@/domain/title';
import type { Core } from './core';
import { readSliceText } from './read-slice-text';

export type Recognition = ReturnType<typeof createRecognition>;

function recognized(task: Task, lines: string[]): Partial<Task> {
  // iOS reports some failures as no text, and a slice that had text still has it.
  if (lines.length === 0) return { ocrState: task.ocrText ? 'failed' : 'empty' };
  return {
    ocrState: 'done',
    ocrText: cutText(lines.join('\n'), RECOGNIZED_TEXT_LIMIT),
    title: task.titleEdited ? task.title : (titleFromText(lines, task) ?? task.title),
  };
}

/** Reads slices one at a time: the latest request, as the user is looking at it, then from the top. */
export function createRecognition({ device, tasks, lifetime }: Core) {
  const requested: string[] = [];
  let isWorking = false;

  async function read({ id, sliceUri, sliceWidth, sliceHeight }: Task): Promise<void> {
    try {
      const size = { width: sliceWidth, height: sliceHeight };
      const lines = await readSliceText(device, device.files.slices.uriOf(sliceUri), size);
      const current = tasks.get(id);
      if (current) tasks.update(id, recognized(current, lines));
    } catch {
      tasks.update(id, { ocrState: 'failed' });
    }
  }

  function next(): Task | undefined {
    for (let id = requested.pop(); id; id = requested.pop()) {
      const task = tasks.get(id);
      if (task?.ocrState === 'pending') return task;
    }
    return tasks.getState().inOrder.find(task => task.ocrState === 'pending');
  }

  async function work(): Promise<void> {
    if (isWorking) return;
    isWorking = true;
    for (let task = next(); task && !lifetime.hasEnded(); task = next()) await read(task);
    isWorking = false;
  }

  return {
    /** The text that the task has stays until there is a new one. */
    recognize(id: string): void {
      if (tasks.get(id)?.ocrState !== 'pending') tasks.update(id, { ocrState: 'pending' });
      requested.push(id);
      void work();
    },
    /** Takes up every task that is still waiting: after a restart, a recovery or an import. */
    resume: () => void work(),
  };
}
