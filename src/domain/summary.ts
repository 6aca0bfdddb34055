import type { Task } from './task';

const SHORTEST_TEXT = 20;

export const SUMMARIES_UNAVAILABLE = 'Not available in this version';

/** Why a task can't be summarized, or null if it can. */
export function summaryObstacle(
  task: Pick<Task, 'ocrText'>,
  summaries: { isAvailable: boolean; isEnabled: boolean },
): string | null {
  if (!summaries.isAvailable) return SUMMARIES_UNAVAILABLE;
  if (!summaries.isEnabled) return 'Summaries are off. Turn them on in Settings.';
  if ((task.ocrText ?? '').length < SHORTEST_TEXT) {
    return `A summary needs at least ${SHORTEST_TEXT} characters of recognized text.`;
  }
  return null;
}

/** A request that was cut off is offered for Retry: text is only ever sent on a tap. */
export function withoutPendingSummary(task: Task): Task {
  return task.summaryState === 'pending' ? { ...task, summaryState: 'failed' } : task;
}
