import type { Summarizer } from '@/native/text';
import type { Conditions } from '../phone/conditions';

const LIMIT = 280;
const DELAY_MS = 600;

function firstWords(text: string): string {
  const words = text.trim().replace(/\s+/g, ' ');
  if (words.length <= LIMIT) return words;
  const lastGap = words.lastIndexOf(' ', LIMIT);
  return words.slice(0, lastGap > 0 ? lastGap : LIMIT);
}

export function createSummarizer(conditions: Conditions) {
  const requests: string[] = [];

  const standIn: Summarizer = {
    async summarize(text) {
      requests.push(text);
      const [online, mode] = [conditions.isOnline(), conditions.state.getState().summarizer];
      await new Promise(resolve => setTimeout(resolve, DELAY_MS));
      if (!online) throw new TypeError('Network request failed');
      if (mode === 'refuses') throw new Error('The summary service refused the request');
      // The time limit is the app's to enforce.
      return mode === 'times-out' ? new Promise<never>(() => {}) : firstWords(text);
    },
  };

  return { standIn, handles: { summaryRequests: async () => [...requests] } };
}
