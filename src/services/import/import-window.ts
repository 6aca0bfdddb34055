import { recordFor } from '@/domain/import-rules';
import {
  isSameFile,
  type LibraryAsset,
  type Screenshot,
  screenshotSchema,
} from '@/domain/screenshot';
import type { ScanStore } from '@/stores/scan';
import type { Core } from '../core';

const MAX_RESTARTS = 5;

/** Pages through the library and stores what is new or changed. Gives the ids that it listed. */
export async function importWindow(core: Core, scans: ScanStore, since: number) {
  const { device, screenshots, lifetime } = core;
  const deletedBefore = new Set(
    screenshots.getState().inOrder.filter(shot => shot.status === 'deleted'),
  );
  const listedIds = new Set<string>();
  const waiting = new Map<string, LibraryAsset>();

  /** Compares with the record as it is now, so a decision made during the scan stands. */
  function changeFor(asset: LibraryAsset, now: number): Screenshot[] {
    const known = screenshots.get(asset.assetId);
    const wasJustDeleted = known?.status === 'deleted' && !deletedBefore.has(known);
    // Its page may have been read before that, so this is no sign that it is back.
    if (wasJustDeleted && isSameFile(known, asset) && known.createdAt === asset.createdAt) {
      return [];
    }
    const record = recordFor(asset, known, now);
    return record !== known && screenshotSchema.safeParse(record).success ? [record] : [];
  }

  function storeWaiting(): number {
    if (lifetime.hasEnded()) return 0;
    const now = device.now();
    const changes = [...waiting.values()].flatMap(asset => changeFor(asset, now));
    waiting.clear();
    screenshots.put(changes);
    return changes.length;
  }

  async function readPages(): Promise<'finished' | 'cursorLost'> {
    let cursor: string | null = null;
    do {
      const page = await device.photos.listScreenshots(since, cursor);
      if (page === 'cursorLost') return page;
      for (const asset of page.assets) {
        listedIds.add(asset.assetId);
        waiting.set(asset.assetId, asset);
      }
      cursor = page.nextCursor;
      // A batch rewrites every shard, so after the first page each is as large as all before it.
      const isBatchFull = waiting.size * 2 >= listedIds.size;
      if (isBatchFull && storeWaiting() > 0) scans.setState({ isImportingMore: cursor !== null });
    } while (cursor !== null && !lifetime.hasEnded());
    return 'finished';
  }

  for (let restarts = 0; restarts <= MAX_RESTARTS; restarts++) {
    if ((await readPages().finally(storeWaiting)) === 'finished') return listedIds;
  }
  throw new Error('The photo library kept changing');
}
