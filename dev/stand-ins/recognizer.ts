import { createWorker, OEM, type Line, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '@/native/text';
import type { Conditions } from '../phone/conditions';
import type { PhoneFiles } from './files';

function startWorker(): Promise<Worker> {
  const folder = `${location.origin}/ocr`;
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    cacheMethod: 'none',
    // A failed job rejects as well. Without a handler it would also throw uncaught.
    errorHandler() {},
  });
}

/** Tesseract finds letters in any texture, where a phone's recognizer finds none. */
function isText({ words }: Line): boolean {
  return words.some(word => word.confidence >= 75 && /\w.*\w.*\w/.test(word.text));
}

export function createRecognizer(files: PhoneFiles, conditions: Conditions): TextRecognizer {
  let worker: Promise<Worker> | undefined;

  function released(): Promise<void> {
    return new Promise(resolve => {
      const check = () => {
        if (conditions.state.getState().recognitionHeld) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = conditions.state.subscribe(check);
      check();
    });
  }

  return {
    async recognize(uri) {
      const image = files.blobAt(uri);
      await released();
      conditions.throwIfFaulty('recognition');
      worker ??= startWorker();
      const { data } = await (await worker).recognize(image, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines))
        .filter(isText)
        .map(line => line.text.trim());
    },
  };
}
