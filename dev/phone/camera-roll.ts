import type { LibraryAsset } from '@/domain/screenshot';
import { fetchLocal, measure, oncePerUrl } from './blobs';
import { openPackedFolder } from './packed-folder';
import { loadSaved } from './saved';

export interface NewScreenshot {
  /** A `data:`, `blob:` or same-origin URL. */
  url: string;
  /** ISO 8601. The default is now. */
  takenAt?: string;
  fileName?: string;
}

export interface Photo extends LibraryAsset {
  /** The name of its bytes, which many photos may share. */
  image: string;
}

function parseTime(takenAt: string): number {
  const time = Date.parse(takenAt);
  if (Number.isNaN(time)) throw new Error(`takenAt is not an ISO time: ${takenAt}`);
  return time;
}

const newestFirst = (one: Photo, other: Photo) =>
  other.createdAt - one.createdAt || Number(other.assetId) - Number(one.assetId);

/** What the Photos app holds, whatever Tearoff may see of it. */
export async function loadCameraRoll(firstScreenshots: NewScreenshot[]) {
  const [images, state] = await Promise.all([
    openPackedFolder('photos'),
    loadSaved('camera-roll', { photos: new Map<string, Photo>(), nextId: 1001, untouched: true }),
  ]);
  const all = () => [...state.getState().photos.values()];
  let { nextId } = state.getState();

  async function storeImages(shots: (NewScreenshot & { assetId: string })[]): Promise<Photo[]> {
    const now = Date.now();
    const files: [string, Blob][] = [];
    const load = oncePerUrl(async url => {
      const [image, blob] = [crypto.randomUUID(), await fetchLocal(url)];
      files.push([image, blob]);
      return { image, ...(await measure(blob)) };
    });
    const photos = await Promise.all(
      shots.map(async ({ assetId, url, takenAt, fileName = `IMG_${assetId}.PNG` }) => ({
        assetId,
        fileName,
        createdAt: takenAt === undefined ? now : parseTime(takenAt),
        ...(await load(url)),
      })),
    );
    await images.write(files);
    return photos;
  }

  async function change(removedIds: readonly string[], added: Photo[] = []) {
    const removed = new Set(removedIds);
    const before = all();
    const after = [...before.filter(photo => !removed.has(photo.assetId)), ...added];
    const unused = new Set(before.map(photo => photo.image));
    for (const photo of after) unused.delete(photo.image);

    const photos = new Map(after.sort(newestFirst).map(photo => [photo.assetId, photo]));
    await state.save({ photos, nextId, untouched: false });
    await images.remove([...unused]);
  }

  async function addScreenshots(shots: NewScreenshot[]) {
    const numbered = shots.map(shot => ({ ...shot, assetId: String(nextId++) }));
    await change([], await storeImages(numbered));
    return numbered.map(shot => shot.assetId);
  }

  if (state.getState().untouched) await addScreenshots(firstScreenshots);

  return {
    state,
    /** Newest first. */
    all,
    find: (assetId: string) => state.getState().photos.get(assetId),
    bytesOf: (photo: Photo) => images.read(photo.image),
    urlOf: (photo: Photo) => images.urlOf(photo.image),
    handles: {
      addScreenshots,
      /** Another file takes over an id, as happens on Android. */
      async replaceScreenshot(assetId: string, shot: NewScreenshot & { fileName: string }) {
        await change([assetId], await storeImages([{ ...shot, assetId }]));
      },
      removeScreenshots: (assetIds: readonly string[]) => change(assetIds),
      screenshotIds: async () => all().map(photo => photo.assetId),
    },
  };
}

export type CameraRoll = Awaited<ReturnType<typeof loadCameraRoll>>;
