import { isSameFile } from '@/domain/screenshot';
import { yieldToScreen } from '@/domain/turns';
import type { ScreenshotsState } from '@/stores/screenshots';
import type { Core } from '../core';

function hasLostAFile(after: ScreenshotsState, before: ScreenshotsState): boolean {
  return [...before.byId.values()].some(was => {
    const is = after.byId.get(was.assetId);
    if (is === was || was.status === 'deleted') return false;
    return !is || is.status === 'deleted' || !isSameFile(is, was);
  });
}

/** Drops the copies kept for display whenever an original turns out deleted, whoever found that. */
export function startCacheClearing({ device, screenshots, library, lifetime }: Core): void {
  let holdsCopies = false;

  async function clear(): Promise<void> {
    if (!holdsCopies) return;
    // A picture that is still on screen would go back into the cache as it leaves.
    await yieldToScreen();
    if (!holdsCopies || lifetime.hasEnded()) return;
    holdsCopies = false;
    await device.images.clearCaches().catch(() => (holdsCopies = true));
  }

  lifetime.onEnd(
    screenshots.subscribe((after, before) => {
      holdsCopies ||= hasLostAFile(after, before);
      void clear();
    }),
  );
  // Tries again after a failure.
  lifetime.onEnd(library.subscribe(clear));
}
