import { Asset } from 'expo-media-library';
import * as MediaLibrary from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { inBatches } from '@/domain/turns';
import { isGranted, type PhotoAccess, type PhotoLibrary, type Sighting } from '../../photo-library';
import { failureSays } from '../failure';
import { withSystemDialog } from '../lifecycle';
import { androidLibrary } from './android-library';
import { iosLibrary } from './ios-library';

/** Enough to hide each call's round trip, and few enough to leave threads for the thumbnails. */
const LOOK_UPS_AT_ONCE = 32;
const UNKNOWN: Sighting = { state: 'unknown' };

const library = Platform.OS === 'ios' ? iosLibrary : androidLibrary;

function toAccess(response: MediaLibrary.PermissionResponse): PhotoAccess {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'full';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}

async function access(): Promise<PhotoAccess> {
  return toAccess(await MediaLibrary.getPermissionsAsync(false, ['photo']));
}

/** Only the class API reads a name by id without opening the file. Null on any failure. */
export async function libraryFileName(assetUri: string): Promise<string | null> {
  try {
    return await new Asset(assetUri).getFilename();
  } catch {
    return null;
  }
}

/** As in a listing, a file without a capture date goes by when it was last changed. */
async function timeOf(asset: Asset): Promise<number> {
  const takenAt = (await asset.getCreationTime()) ?? 0;
  return takenAt > 0 ? takenAt : ((await asset.getModificationTime()) ?? 0);
}

async function lookUpOne(assetId: string): Promise<Sighting> {
  if (!library.isAssetId(assetId)) return { state: 'notVisible' };
  const fileName = await libraryFileName(library.uriOf(assetId));
  if (fileName === null) return library.lookUpNameless(assetId);
  if (!library.reusesIds) return { state: 'present', fileName };
  return { state: 'present', fileName, createdAt: await timeOf(new Asset(library.uriOf(assetId))) };
}

export const photos: PhotoLibrary = {
  deletion: library.deletion,
  listScreenshots: library.listScreenshots,
  uriOf: library.uriOf,
  access,

  requestAccess: () =>
    withSystemDialog(() => MediaLibrary.requestPermissionsAsync(false, ['photo'])).then(toAccess),

  chooseMore: () => withSystemDialog(() => MediaLibrary.presentPermissionsPickerAsync(['photo'])),

  onChange(listener) {
    const subscription = MediaLibrary.addListener(() => listener());
    return () => subscription.remove();
  },

  async lookUp(assetIds) {
    const sightings = new Map(assetIds.map((id): [string, Sighting] => [id, UNKNOWN]));
    // The class API checks no permission, and on iOS its first query would prompt for one.
    if (!isGranted(await access().catch(() => null))) return sightings;

    for (const batch of inBatches(assetIds, LOOK_UPS_AT_ONCE)) {
      await Promise.all(
        batch.map(async id => sightings.set(id, await lookUpOne(id).catch(() => UNKNOWN))),
      );
    }
    return sightings;
  },

  async deleteAssets(assetIds) {
    if (assetIds.length === 0 || !assetIds.every(library.isAssetId)) return 'failed';
    try {
      await withSystemDialog(() => MediaLibrary.deleteAssetsAsync([...assetIds]));
      return 'finished';
    } catch (failure) {
      return failureSays(failure, library.cancelMessage) ? 'cancelled' : 'failed';
    }
  },
};
