import {
  isGranted,
  type DeletionTraits,
  type PhotoAccess,
  type PhotoLibrary,
  type Sighting,
} from '@/native/photo-library';
import { toUri } from '../phone/blobs';
import type { CameraRoll } from '../phone/camera-roll';
import type { Conditions } from '../phone/conditions';
import { loadSaved } from '../phone/saved';
import { createSignal } from '../phone/signal';
import { chooseSharedPhotos } from '../system-ui/limited-picker';
import { askPhotoAccess, confirmDeletion } from '../system-ui/prompts';
import type { PhoneLifecycle } from './lifecycle';

const PAGE_SIZE = 300;

interface State {
  access: PhotoAccess;
  /** What limited access shows. */
  sharedIds: Set<string>;
  protectedIds: Set<string>;
  cloudOnlyIds: Set<string>;
  deletion: DeletionTraits;
  deleteRequests: string[][];
}

export async function loadPhotoLibrary(
  roll: CameraRoll,
  conditions: Conditions,
  lifecycle: PhoneLifecycle,
) {
  const state = await loadSaved<State>('photo-library', {
    access: 'undetermined',
    sharedIds: new Set(),
    protectedIds: new Set(),
    cloudOnlyIds: new Set(),
    deletion: { systemConfirms: true, recoverable: true },
    deleteRequests: [],
  });
  const changes = createSignal();
  roll.state.subscribe(() => changes.emit());

  function findVisible(assetId: string) {
    const { access, sharedIds } = state.getState();
    const allowed = access === 'full' || (access === 'limited' && sharedIds.has(assetId));
    return allowed ? roll.find(assetId) : undefined;
  }

  function sight(assetId: string): Sighting {
    if (conditions.isFaulty('lookUp') || !isGranted(state.getState().access)) {
      return { state: 'unknown' };
    }
    const photo = findVisible(assetId);
    return photo ? { state: 'present', fileName: photo.fileName } : { state: 'notVisible' };
  }

  async function chooseShared() {
    await state.save({ sharedIds: await chooseSharedPhotos(roll, state.getState().sharedIds) });
    changes.emit();
  }

  const standIn: PhotoLibrary = {
    get deletion() {
      return state.getState().deletion;
    },
    access: async () => state.getState().access,
    async requestAccess() {
      if (state.getState().access === 'undetermined') {
        const access = await askPhotoAccess();
        if (access === 'limited') await chooseShared();
        await state.save({ access });
      }
      return state.getState().access;
    },
    // As on iOS, this resolves before the user has picked.
    chooseMore: async () => void chooseShared(),
    async listScreenshots(since, cursor) {
      // A phone answers on a later turn of the event loop, so the app can draw between pages.
      await new Promise(resolve => setTimeout(resolve));
      conditions.throwIfFaulty('listing');
      if (!isGranted(state.getState().access)) throw new Error('Photo access is not granted');

      const recent = roll
        .all()
        .filter(photo => photo.createdAt >= since && findVisible(photo.assetId));
      const start = cursor === null ? 0 : recent.findIndex(photo => photo.assetId === cursor) + 1;
      if (cursor !== null && start === 0) return 'cursorLost';

      const assets = recent.slice(start, start + PAGE_SIZE).map(({ image, ...asset }) => asset);
      const hasMore = start + PAGE_SIZE < recent.length;
      return { assets, nextCursor: hasMore ? (assets.at(-1)?.assetId ?? null) : null };
    },
    onChange: changes.subscribe,
    lookUp: async assetIds => new Map(assetIds.map(id => [id, sight(id)])),
    uriOf(assetId) {
      const photo = findVisible(assetId);
      return toUri('photos', assetId, photo && roll.urlOf(photo));
    },
    async deleteAssets(assetIds) {
      await state.save({ deleteRequests: [...state.getState().deleteRequests, [...assetIds]] });
      const photos = assetIds.flatMap(id => findVisible(id) ?? []);
      const { systemConfirms, recoverable } = state.getState().deletion;
      if (systemConfirms && photos.length > 0) {
        const previews = photos.slice(0, 3).flatMap(photo => roll.urlOf(photo) ?? []);
        if (!(await confirmDeletion(photos.length, previews, recoverable))) return 'cancelled';
      }
      const { protectedIds } = state.getState();
      const deletable = photos.map(photo => photo.assetId).filter(id => !protectedIds.has(id));
      await roll.handles.removeScreenshots(deletable);
      return deletable.length === photos.length ? 'finished' : 'failed';
    },
  };

  return {
    standIn,
    state,
    /** The full-size file, if the app can reach it now. */
    original(assetId: string): Blob | undefined {
      const photo = findVisible(assetId);
      const outOfReach = state.getState().cloudOnlyIds.has(assetId) && !conditions.isOnline();
      return photo && !outOfReach ? roll.bytesOf(photo) : undefined;
    },
    handles: {
      /** Without `visibleIds`, limited access shows what was last shared. */
      setPhotoAccess: (access: PhotoAccess, visibleIds?: string[]) =>
        lifecycle.whileAway(() =>
          state.save({ access, sharedIds: new Set(visibleIds ?? state.getState().sharedIds) }),
        ),
      setDeletionTraits: (deletion: DeletionTraits) => state.save({ deletion }),
      protectScreenshots: (assetIds: string[]) => state.save({ protectedIds: new Set(assetIds) }),
      setCloudOnly: (assetIds: string[]) => state.save({ cloudOnlyIds: new Set(assetIds) }),
      deleteRequests: async () => state.getState().deleteRequests,
    },
  };
}

export type PhonePhotos = Awaited<ReturnType<typeof loadPhotoLibrary>>;
