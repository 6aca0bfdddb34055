import { imageRefusal } from '@/domain/band-limits';
import type { Size } from '@/domain/geometry';
import type { Core } from './core';
import { createPicture, type Picture } from './picture';

export type OpenFailure =
  { outcome: 'unavailable' | 'unreadable' } | { outcome: 'tooLarge'; reason: string };

export type Opening = { outcome: 'opened'; picture: Picture } | OpenFailure;

interface Hold {
  /** Never rejects. */
  opening: Promise<Opening>;
  release(): void;
}

interface Shared {
  opening: Promise<Opening>;
  holds: Set<Hold>;
  isDecoding: boolean;
}

/**
 * A long screenshot takes over 100 MB decoded. So screens that show the same image share one copy,
 * and an image that was let go is freed before the next is decoded.
 */
export function createImageOpener({ device, lifetime }: Core) {
  const byUri = new Map<string, Shared>();
  let freeing: Promise<unknown> = Promise.resolve();

  async function decode(uri: string, reported: Size): Promise<Opening> {
    const earlyReason = imageRefusal(reported);
    if (earlyReason) return { outcome: 'tooLarge', reason: earlyReason };

    await freeing;
    const result = await device.images.open(uri);
    if (result.outcome !== 'opened') return result;

    const reason = imageRefusal(result.image.size);
    if (!reason) return { outcome: 'opened', picture: createPicture(result.image, device.files) };
    await result.image.close();
    return { outcome: 'tooLarge', reason };
  }

  function free(uri: string, shared: Shared): void {
    if (byUri.get(uri) !== shared) return;
    byUri.delete(uri);
    const closing = shared.opening.then(async opening => {
      if (opening.outcome === 'opened') await opening.picture.close();
    });
    // A download that the user gave up on must not hold up the next image.
    if (!shared.isDecoding) freeing = freeing.then(() => closing);
  }

  function freeUnheld(): void {
    for (const [uri, shared] of byUri) if (shared.holds.size === 0) free(uri, shared);
  }

  function start(uri: string, reported: Size): Shared {
    freeUnheld();
    const shared: Shared = { opening: decode(uri, reported), holds: new Set(), isDecoding: true };
    byUri.set(uri, shared);
    void shared.opening.then(({ outcome }) => {
      shared.isDecoding = false;
      // A failure isn't shared, so that Retry really tries again.
      if (outcome !== 'opened') free(uri, shared);
    });
    return shared;
  }

  lifetime.onEnd(() => {
    for (const [uri, shared] of byUri) free(uri, shared);
    return freeing;
  });

  return {
    /** Starts decoding for a screen that is about to open the image, while that screen mounts. */
    prepare(uri: string, reported: Size): void {
      if (!byUri.has(uri)) start(uri, reported);
    },
    /** `reported` is the size that the library or the picker gave: 0 when it doesn't know. */
    open(uri: string, reported: Size): Hold {
      const { opening, holds } = byUri.get(uri) ?? start(uri, reported);
      const hold: Hold = {
        opening,
        release() {
          holds.delete(hold);
          // The screen that takes this one's place may be about to ask for the same image.
          void Promise.resolve().then(freeUnheld);
        },
      };
      holds.add(hold);
      return hold;
    },
  };
}
