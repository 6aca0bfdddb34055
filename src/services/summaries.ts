import { summaryObstacle, withoutPendingSummary } from '@/domain/summary';
import { SUMMARY_LIMIT } from '@/domain/task';
import { cutText } from '@/domain/text';
import type { Core } from './core';

const TIMEOUT_MS = 10_000;

function withinTimeout(answer: Promise<string>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The summary timed out')), TIMEOUT_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createSummaries({ device: { summarizer }, tasks, settings }: Core) {
  return {
    start(): void {
      const cutOff = tasks.getState().inOrder.filter(task => task.summaryState === 'pending');
      tasks.put(cutOff.map(withoutPendingSummary));
    },

    async summarize(id: string): Promise<void> {
      const task = tasks.get(id);
      if (!summarizer || !task?.ocrText || task.summaryState === 'pending') return;
      const isEnabled = settings.getState().summariesEnabled;
      if (summaryObstacle(task, { isAvailable: true, isEnabled })) return;

      tasks.update(id, { summaryState: 'pending' });
      const answer = await withinTimeout(summarizer.summarize(task.ocrText)).catch(() => '');
      const summary = cutText(answer.trim(), SUMMARY_LIMIT);
      tasks.update(id, summary ? { summary, summaryState: 'done' } : { summaryState: 'failed' });
    },
  };
}
