import { inBatches, yieldToScreen } from '@/domain/turns';

const FILES_PER_REPORT = 25;

/** Hears how much is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Handles files one by one, so that only one is in memory at a time. */
export async function forEachFile(
  names: readonly string[],
  onProgress: OnProgress,
  handle: (name: string) => Promise<void>,
): Promise<void> {
  for (const [index, batch] of inBatches(names, FILES_PER_REPORT).entries()) {
    if (index > 0) await yieldToScreen();
    for (const name of batch) await handle(name);
    onProgress((index * FILES_PER_REPORT + batch.length) / names.length);
  }
}
