import { getAssetInfoAsync, getAssetsAsync } from 'expo-media-library/legacy';
import { failureSays } from '../failure';
import { PAGE_SIZE, takenSince, toLibraryAsset, type PlatformLibrary } from './platform-library';

export const iosLibrary: PlatformLibrary = {
  deletion: { systemConfirms: true, recoverable: true },
  // The code of PHPhotosError.userCancelled, inside a sentence in the phone's language.
  cancelMessage: /\b3\D?072\b/,
  reusesIds: false,
  isAssetId: id => id !== '',
  uriOf: assetId => `ph://${assetId}`,

  async listScreenshots(since, cursor) {
    try {
      const page = await getAssetsAsync({
        first: PAGE_SIZE,
        after: cursor ?? undefined,
        mediaType: 'photo',
        // Not the Screenshots album, which limited access refuses.
        mediaSubtypes: ['screenshot'],
        createdAfter: since - 1,
        sortBy: [['creationTime', false]],
      });
      return {
        assets: takenSince(since, page.assets),
        nextCursor: page.hasNextPage ? page.endCursor : null,
      };
    } catch (failure) {
      if (failureSays(failure, /Couldn't find cursor/)) return 'cursorLost';
      throw failure;
    }
  },

  async lookUpNameless(assetId) {
    const asset = await getAssetInfoAsync(assetId, { shouldDownloadFromNetwork: false });
    return asset
      ? { state: 'present', fileName: toLibraryAsset(asset).fileName }
      : { state: 'notVisible' };
  },
};
