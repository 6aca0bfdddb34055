import { useCallback } from 'react';
import { useApp } from '@/components/app-context';
import { notify, notifyFailure, useOverlays } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { sourceOf, type Task } from '@/domain/task';
import type { App } from '@/services/create-app';
import { tasksSlicedFrom } from '@/stores/tasks';
import { quotedTitle } from './quoted-title';

type Overlays = ReturnType<typeof useOverlays>;

/** The original that would wait for deletion with nothing saved of it, and the job not yet done. */
function strandedOriginal({ screenshots, tasks }: App, task: Task): Screenshot | null {
  const source = sourceOf(task);
  if (!source) return null;
  const shot = screenshots.recordOf(source);
  const isPending = shot?.status === 'pendingDeletion';
  const isLastSlice = tasksSlicedFrom(tasks.getState(), source).length === 1;
  return task.status === 'open' && isPending && isLastSlice ? shot : null;
}

function confirmDeletion(overlays: Overlays, task: Task, warning: string, offersRestore: boolean) {
  return overlays.ask<'delete' | 'restore'>({
    title: 'Delete this task?',
    message: `${quotedTitle(task)} and its slice will be deleted for good.${warning}`,
    answers: [
      ...(offersRestore
        ? [{ value: 'restore', title: 'Delete and restore original' } as const]
        : []),
      { value: 'delete', title: 'Delete', look: 'danger' },
    ],
  });
}

function askAboutEvent(overlays: Overlays, task: Task) {
  return overlays.ask<'remove' | 'keep'>({
    title: 'Remove its event too?',
    message: `You added ${quotedTitle(task)} to your calendar.`,
    answers: [
      { value: 'remove', title: 'Remove event', look: 'danger' },
      { value: 'keep', title: 'Keep event', look: 'outline' },
    ],
  });
}

const ONLY_COPY = ' The original screenshot is gone, so this slice is the only copy.';
const PERHAPS_ONLY_COPY = ' It may be the only copy.';
const LAST_SLICE = ' It is the last slice of a screenshot that is waiting to be deleted too.';

async function deleteTask(app: App, overlays: Overlays, task: Task): Promise<void> {
  const { state } = await app.deletion.originalOf(task);
  const stranded = state === 'gone' ? null : strandedOriginal(app, task);
  const doubt = state === 'unknown' || task.recovered ? PERHAPS_ONLY_COPY : '';
  const warning = state === 'gone' ? ONLY_COPY : stranded ? LAST_SLICE : doubt;
  const answer = await confirmDeletion(overlays, task, warning, stranded !== null);
  if (!answer) return;

  const hasEvent = !(await app.calendarEvents.isGone(task.calendarEventId));
  const eventFate = hasEvent ? await askAboutEvent(overlays, task) : 'keep';
  if (!eventFate) return;

  await app.taskRemoval.remove(task.id, answer === 'restore' ? stranded : null);
  notify(answer === 'restore' ? 'Task deleted. Its original stays in Photos.' : 'Task deleted');

  if (eventFate === 'keep') return;
  await app.calendarEvents
    .remove(task)
    .catch((error: unknown) =>
      notifyFailure('The task is deleted, but its event is still in your calendar.', error),
    );
}

/** Asks what there is to ask, then deletes a task with its files. */
export function useDeleteTask() {
  const app = useApp();
  const overlays = useOverlays();
  return useCallback(
    (task: Task) =>
      deleteTask(app, overlays, task).catch((error: unknown) =>
        notifyFailure("Couldn't delete the task.", error),
      ),
    [app, overlays],
  );
}
