import type { LocalTime } from '@/domain/local-time';
import { NOTE_LIMIT, type Task, TITLE_LIMIT } from '@/domain/task';
import { reindexedByMove } from '@/domain/task-order';
import { cutText } from '@/domain/text';
import { fallbackTitle, titleFromText } from '@/domain/title';
import type { Core } from './core';

/** The user's own changes to a task. Each shows at once, and is stored straight away. */
export function createTaskEditing({ device, tasks, dates }: Core) {
  const defaultTitle = (task: Task) =>
    titleFromText(task.ocrText?.split('\n') ?? [], task) ||
    fallbackTitle(dates.dayWithYear(task.createdAt));

  return {
    /** An emptied title goes back to the default, which recognition may replace again. */
    setTitle(id: string, typed: string): void {
      const task = tasks.get(id);
      if (!task) return;
      const title = cutText(typed.replace(/\s+/g, ' ').trim(), TITLE_LIMIT);
      tasks.update(id, { title: title || defaultTitle(task), titleEdited: title !== '' });
    },
    setNote: (id: string, note: string) => tasks.update(id, { note: cutText(note, NOTE_LIMIT) }),
    setDue: (id: string, dueAt: LocalTime | null) => tasks.update(id, { dueAt }),
    /** A task keeps its sort index while it is done, so it reopens where it was. */
    setStatus(id: string, status: Task['status']): void {
      if (tasks.get(id)?.status === status) return;
      tasks.update(id, { status, doneAt: status === 'done' ? device.now() : null });
    },
    /** Puts a task where another one is, which gives way towards the place that was left. */
    move(id: string, targetId: string): void {
      const sorted = tasks.getState().inOrder;
      const from = sorted.findIndex(task => task.id === id);
      const to = sorted.findIndex(task => task.id === targetId);
      if (from >= 0 && to >= 0 && from !== to) tasks.put(reindexedByMove(sorted, from, to));
    },
  };
}
