import { getAssetContentUriAsync, getAssetsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { failureSays } from '../failure';
import { PAGE_SIZE, takenSince, type PlatformLibrary } from './platform-library';
import { isScreenshotPath } from './screenshot-path';

const ANDROID_11 = 30;

export const androidLibrary: PlatformLibrary = {
  deletion: {
    get systemConfirms() {
      return Number(Platform.Version) >= ANDROID_11;
    },
    recoverable: false,
  },
  cancelMessage: /User didn't grant write permission/,
  reusesIds: true,
  // The library puts ids into SQL unchecked.
  isAssetId: id => /^\d+$/.test(id),
  uriOf: assetId => `content://media/external/images/media/${assetId}`,

  async listScreenshots(since, cursor) {
    // No `createdAfter`: it drops every file that has no capture date.
    const page = await getAssetsAsync({
      first: PAGE_SIZE,
      after: cursor ?? undefined,
      mediaType: 'photo',
      sortBy: [
        ['modificationTime', false],
        ['default', false],
      ],
    });
    const screenshots = page.assets.filter(asset => isScreenshotPath(asset.uri));
    const leftWindow = page.assets.some(asset => asset.modificationTime < since);
    return {
      assets: takenSince(since, screenshots),
      nextCursor: page.hasNextPage && !leftWindow ? page.endCursor : null,
    };
  },

  // Not getAssetInfoAsync, which rejects for assets that exist unless the app may read locations.
  async lookUpNameless(assetId) {
    try {
      await getAssetContentUriAsync(assetId);
    } catch (failure) {
      if (failureSays(failure, /Couldn't find asset with id/)) return { state: 'notVisible' };
    }
    return { state: 'unknown' };
  },
};
