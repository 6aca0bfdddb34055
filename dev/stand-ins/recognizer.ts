import { createWorker, OEM, type Line, type Word, type Worker as Tesseract } from 'tesseract.js';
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
function isSure({ text, confidence }: Word): boolean {
  const letters = text.replace(/\W|_/g, '').length;
  return letters >= 2 && confidence >= Math.max(60, 120 - letters * 15);
}

/** It also reads the icon beside a line as a sign or a stray letter or two. */
function isIcon({ text, confidence }: Word): boolean {
  if (/^[^\w$£€%]+$/.test(text)) return true;
  return /\w\w|\d/.test(text) ? text.length <= 3 && confidence < 56 : confidence < 80;
}

function textOf({ words }: Line): string {
  const isWord = words.map(word => !isIcon(word));
  const kept = words.slice(isWord.indexOf(true), isWord.lastIndexOf(true) + 1);
  return kept.some(isSure) ? kept.map(word => word.text).join(' ') : '';
}

/** Like a phone's recognizer, this works off the app's thread. */
function redrawAsInk(image: Blob): Promise<Blob> {
  const worker = new Worker(new URL('./ink-worker', window.location.href));
  return new Promise<Blob>((resolve, reject) => {
    const fail = () => reject(new Error('The image could not be read'));
    worker.onmessage = ({ data }: MessageEvent<Blob | null>) => (data ? resolve(data) : fail());
    worker.onerror = fail;
    worker.postMessage(image);
  }).finally(() => worker.terminate());
}

export function createRecognizer(files: PhoneFiles, conditions: Conditions): TextRecognizer {
  let tesseract: Promise<Tesseract> | undefined;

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
      tesseract ??= startTesseract().catch(error => {
        tesseract = undefined;
        throw error;
      });
      const [reader, ink] = await Promise.all([tesseract, redrawAsInk(image)]);
      const { data } = await reader.recognize(ink, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines.map(textOf)))
        .filter(Boolean);
    },
  };
}
