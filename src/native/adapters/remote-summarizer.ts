import { z } from 'zod';
import type { Summarizer } from '../text';

const answerSchema = z.object({ summary: z.string().trim().min(1) });

/** Posts `{ "text": … }` to the address, and expects `{ "summary": … }` back. */
export function createRemoteSummarizer(address: string): Summarizer {
  return {
    async summarize(text) {
      const response = await fetch(address, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Accept: 'application/json' },
        body: JSON.stringify({ text }),
        // The text goes to this address alone, with nothing that ties one request to the next.
        redirect: 'error',
        credentials: 'omit',
      });
      if (!response.ok) throw new Error(`The summary service refused (${response.status}).`);

      const answer = answerSchema.safeParse(await response.json().catch(() => null));
      if (!answer.success) throw new Error('The summary service sent no summary.');
      return answer.data.summary;
    },
  };
}
