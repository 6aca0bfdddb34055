import { createWorker, OEM, type Line, type Worker as Tesseract } from 'tesseract.js';
import type { TextRecognizer } from '@/native/text';
import type { Conditions } from '../phone/conditions';
import type { PhoneFiles } from './files';

function startTesseract(): Promise<Tesseract> {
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

/** Like a phone's recognizer, it does all its work off the app's thread. */
function startReader() {
  const tesseract = startTesseract();
  const inker = new Worker(new URL('./ink-worker', window.location.href));

  return async (image: Blob): Promise<string[]> => {
    const ink = await new Promise<Blob | null>(resolve => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = event => resolve(event.data);
      inker.postMessage(image, [port2]);
    });
    if (!ink) throw new Error('The file is not an image');
    const { data } = await (await tesseract).recognize(ink, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines))
      .filter(isText)
      .map(line => line.text.trim());
  };
}

export function createRecognizer(files: PhoneFiles, conditions: Conditions): TextRecognizer {
  let read: ReturnType<typeof startReader> | undefined;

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
      read ??= startReader();
      return read(image);
    },
  };
}
