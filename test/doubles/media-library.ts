import { Platform } from 'react-native';
import { appState } from './app-state';
import { isIos, later, nativeError, subscribe } from './native';
import { photoRoll as roll } from './photo-roll';

async function prompt(kind) {
  roll.prompts.push(kind);
  await appState.showDialog();
}

function permission(types = ['photo']) {
  if (!isIos && types.some(type => type !== 'photo')) {
    throw nativeError('ERR_PERMISSIONS', 'The permission is not declared in AndroidManifest.');
  }
  const granted = roll.access === 'full' || roll.access === 'limited';
  const accessPrivileges = { full: 'all', limited: 'limited' }[roll.access] ?? 'none';
  return { granted, status: granted ? 'granted' : roll.access, accessPrivileges };
}

async function beginQuery() {
  await later();
  if (!permission().granted) {
    throw nativeError('ERR_MEDIA_LIBRARY_PERMISSIONS', 'Missing MEDIA_LIBRARY permissions.');
  }
  if (roll.queriesFail) throw nativeError('ERR_QUERY', 'Could not get asset. Query returns null');
}

function sorted(assets, sortBy) {
  const keys = [sortBy].flat().map(key => (Array.isArray(key) ? key : [key, false]));
  if (keys.some(([key]) => typeof key !== 'string')) throw new Error('Invalid sortBy key');
  for (const [key, ascending] of keys.reverse()) {
    const field = key === 'default' ? 'row' : key;
    assets.sort((one, other) => (one[field] - other[field]) * (ascending ? 1 : -1));
  }
  return assets;
}

/** The cursor is an asset's id on iOS, and an offset into the query, run again, on Android. */
function startOf(assets, after) {
  if (after === undefined) return 0;
  if (!isIos) return Number(after);
  if (!roll.visible(after)) throw nativeError('ERR_CURSOR', "Couldn't find cursor");
  return assets.findIndex(asset => asset.id === after) + 1;
}

async function getAssetsAsync(options) {
  const { first = 20, after, sortBy = [], mediaType = 'photo', createdAfter = -1 } = options;
  await beginQuery();
  const onlyScreenshots = isIos && options.mediaSubtypes?.includes('screenshot');
  const matching = [...roll.assets.values()].filter(
    asset =>
      roll.visible(asset.id) &&
      asset.mediaType === mediaType &&
      asset.creationTime > createdAfter &&
      (asset.isScreenshot || !onlyScreenshots),
  );
  const start = startOf(sorted(matching, sortBy), after);
  const assets = matching.slice(start, start + first);
  const end = start + assets.length;
  roll.rowsRead += assets.length;
  return {
    assets,
    endCursor: isIos ? (assets.at(-1)?.id ?? after) : String(end),
    hasNextPage: end < matching.length,
  };
}

async function deleteAssetsAsync(ids) {
  await beginQuery();
  // Android joins the ids into SQL, so one "id" can name several rows.
  const assets = (isIos ? ids : ids.join().split(',')).map(roll.visible).filter(Boolean);

  if (assets.length > 0 && (isIos || Number(Platform.Version) >= 30)) {
    await prompt('delete');
    if (roll.deleteAnswer !== 'allow') {
      throw isIos
        ? nativeError('ERR_REMOVE_ASSETS', `Couldn't remove assets: ${roll.cancelText}`)
        : nativeError('ERR_PERMISSIONS', "User didn't grant write permission to requested files.");
    }
  }

  // iOS deletes all or none; Android goes one by one and stops at the first failure.
  if (isIos && assets.some(asset => asset.isUndeletable)) {
    const message = "Couldn't remove assets: (PHPhotosErrorDomain error 3300.)";
    throw nativeError('ERR_REMOVE_ASSETS', message);
  }
  for (const asset of assets) {
    if (asset.isUndeletable) throw nativeError('ERR_UNABLE_TO_DELETE', 'Could not delete file.');
    roll.remove(asset.id);
  }
  return true;
}

jest.doMock('expo-media-library/legacy', () => ({
  getAssetsAsync,
  deleteAssetsAsync,
  getPermissionsAsync: async (_writeOnly, types) => permission(types),

  async requestPermissionsAsync(_writeOnly, types) {
    if (roll.access === 'undetermined' || (!isIos && roll.access === 'limited')) {
      await prompt('access');
      roll.access = roll.accessAnswer;
    }
    return permission(types);
  },

  async presentPermissionsPickerAsync(types = ['photo', 'video']) {
    permission(types);
    await prompt('chooseMore');
  },

  async getAssetInfoAsync(id, { shouldDownloadFromNetwork = true } = {}) {
    await beginQuery();
    const asset = roll.visible(id) ?? null;
    if (asset && !isIos) throw nativeError('ERR_UNABLE_TO_LOAD', 'missing ACCESS_MEDIA_LOCATION');
    if (asset && shouldDownloadFromNetwork) throw new Error('This would download from iCloud.');
    return asset;
  },

  async getAssetContentUriAsync(id) {
    if (isIos) throw new Error('getAssetContentUriAsync is not available on ios');
    await beginQuery();
    if (roll.visible(id)) return `content://media/external/images/media/${id}`;
    throw nativeError('ERR_ASSET_NOT_FOUND', `Couldn't find asset with id: ${id}`);
  },

  addListener(listener) {
    if (!permission().granted) throw new Error('Subscribing queries the library at once.');
    return subscribe(roll.listeners, listener);
  },
}));

class Asset {
  constructor(readonly id: string) {}

  async getFilename() {
    if (isIos && roll.access === 'undetermined') await prompt('access');
    await later();
    roll.rowsRead += 1;
    const name = !roll.queriesFail && roll.visibleAt(this.id)?.filename;
    // The same for a missing row, a missing name and a failed query.
    if (!name) throw nativeError('ERR_ASSET_PROPERTY_NOT_FOUND', 'Filename not found.');
    return name;
  }

  async getCreationTime() {
    await later();
    return roll.visibleAt(this.id)?.creationTime || null;
  }

  async getModificationTime() {
    await later();
    return roll.visibleAt(this.id)?.modificationTime || null;
  }
}

jest.doMock('expo-media-library', () => ({ Asset }));
