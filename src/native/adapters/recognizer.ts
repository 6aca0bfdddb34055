import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from '../text';

export const recognizer: TextRecognizer = {
  async recognize(uri) {
    // The library makes a path of the URI without decoding it.
    const blocks = await extractTextFromImage(decodeURIComponent(uri)).catch((cause: unknown) => {
      // Its own message is just "err".
      throw new Error('Text recognition failed.', { cause });
    });
    // Android gives blocks of several lines.
    return blocks
      .flatMap(block => block.split('\n'))
      .map(line => line.trim())
      .filter(line => line !== '');
  },
};
