import { isSameFile, type Screenshot } from '@/domain/screenshot';
import { yieldToScreen } from '@/domain/turns';
import type { Core } from '../core';

/** Drops the copies kept for display whenever an original turns out deleted, whoever found that. */
export function startCacheClearing({ device, screenshots, library, lifetime }: Core): void {
  let holdsCopies = false;

  function hasLostItsFile(was: Screenshot): boolean {
    const is = screenshots.get(was.assetId);
    return was.status !== 'deleted' && (!is || is.status === 'deleted' || !isSameFile(is, was));
  }

  async function clear(): Promise<void> {
    if (!holdsCopies) return;
    // A picture that is still on screen would go back into the cache as it leaves.
    await yieldToScreen();
    if (!holdsCopies || lifetime.hasEnded()) return;
    holdsCopies = false;
    await device.images.clearCaches().catch(() => (holdsCopies = true));
  }

  lifetime.onEnd(
    screenshots.subscribe(({ outdated }) => {
      holdsCopies ||= outdated.some(hasLostItsFile);
      void clear();
    }),
  );
  // Tries again after a failure.
  lifetime.onEnd(library.subscribe(clear));
}
