import type { LibraryAsset } from '@/domain/screenshot';
import type { DeleteOutcome, PhotoAccess, PhotoLibrary, Sighting } from '@/native/photo-library';
import { createEvents } from './events';
import { type Picture, pictureBytes } from './images';
import type { Writes } from './writes';

export function createFakePhotos(writes: Writes, now: () => number) {
  const changes = createEvents();
  let lastId = 0;

  const isVisible = (id: string) =>
    photos.assets.has(id) &&
    (photos.level === 'full' || (photos.level === 'limited' && photos.shared.has(id)));

  const sight = (id: string): Sighting =>
    isVisible(id)
      ? {
          state: 'present',
          fileName: photos.assets.get(id)!.fileName,
          createdAt: photos.assets.get(id)!.createdAt,
        }
      : { state: 'notVisible' };

  const photos = {
    assets: new Map<string, LibraryAsset>(),
    /** By URI. */
    contents: new Map<string, Uint8Array>(),
    level: 'full' as PhotoAccess,
    /** The ids that limited access shows. */
    shared: new Set<string>(),
    answerToAccessPrompt: 'full' as PhotoAccess,
    /** Plays the user at the system's delete prompt. */
    confirmsDeletion: async (_ids: readonly string[]) => true,
    deleteRequests: [] as string[][],
    pageSize: 200,
    changes,

    /** Takes a screenshot. Giving an existing `assetId` plays Android reusing it. */
    add({ text, ...given }: Partial<LibraryAsset & Picture> = {}): LibraryAsset {
      const asset = {
        assetId: String(++lastId),
        fileName: `Screenshot_${lastId}.png`,
        createdAt: now(),
        width: 1170,
        height: 2532,
        ...given,
      };
      photos.assets.set(asset.assetId, asset);
      photos.contents.set(photos.uriOf(asset.assetId), pictureBytes({ ...asset, text }));
      changes.emit();
      return asset;
    },
    /** As if deleted in the Photos app. */
    removeElsewhere(id: string) {
      photos.assets.delete(id);
      photos.contents.delete(photos.uriOf(id));
      changes.emit();
    },

    deletion: { systemConfirms: true, recoverable: true },
    access: async () => photos.level,
    requestAccess: async () => (photos.level = photos.answerToAccessPrompt),
    async chooseMore() {},
    async listScreenshots(since: number, cursor: string | null) {
      if (photos.level !== 'full' && photos.level !== 'limited') throw new Error('No permission');
      const all = [...photos.assets.values()]
        .filter(asset => isVisible(asset.assetId) && asset.createdAt >= since)
        .sort((one, other) => other.createdAt - one.createdAt);
      const start = all.findIndex(asset => asset.assetId === cursor) + 1;
      if (cursor !== null && start === 0) return 'cursorLost' as const;
      const assets = all.slice(start, start + photos.pageSize).map(asset => ({ ...asset }));
      const hasMore = start + assets.length < all.length;
      return { assets, nextCursor: hasMore ? assets.at(-1)!.assetId : null };
    },
    onChange: changes.subscribe,
    lookUp: async (ids: readonly string[]) => new Map(ids.map(id => [id, sight(id)])),
    uriOf: (id: string) => `ph://${id}`,
    async deleteAssets(ids: readonly string[]): Promise<DeleteOutcome> {
      photos.deleteRequests.push([...ids]);
      if (!(await photos.confirmsDeletion(ids))) return 'cancelled';
      try {
        for (const id of ids.filter(isVisible)) {
          await writes.perform(`delete photo ${id}`, () => photos.removeElsewhere(id));
        }
        return 'finished';
      } catch {
        return 'failed';
      }
    },
  };
  return photos satisfies PhotoLibrary;
}
