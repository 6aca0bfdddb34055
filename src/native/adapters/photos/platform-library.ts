import type { Asset } from 'expo-media-library/legacy';
import type { LibraryAsset } from '@/domain/screenshot';
import type { PhotoLibrary, Sighting } from '../../photo-library';

export const PAGE_SIZE = 300;

/** The part of the photo library that iOS and Android do differently. */
export interface PlatformLibrary extends Pick<
  PhotoLibrary,
  'deletion' | 'listScreenshots' | 'uriOf'
> {
  /** What a rejected deletion says when the user cancelled it. */
  cancelMessage: RegExp;
  /** If so, another file can come to have both an id and a name, such as screenshot.png. */
  reusesIds: boolean;
  isAssetId(id: string): boolean;
  /** Finds out why an asset gave no file name. */
  lookUpNameless(assetId: string): Promise<Sighting>;
}

/** Despite the types, a name or date can be null, a date 0 or fractional, and a size -1. */
export function toLibraryAsset(asset: Asset): LibraryAsset {
  const hasSize = asset.width > 0 && asset.height > 0;
  return {
    assetId: asset.id,
    fileName: asset.filename ?? '',
    createdAt: Math.round(asset.creationTime > 0 ? asset.creationTime : asset.modificationTime),
    width: hasSize ? asset.width : 0,
    height: hasSize ? asset.height : 0,
  };
}

export function takenSince(since: number, assets: Asset[]): LibraryAsset[] {
  return assets.map(toLibraryAsset).filter(asset => asset.createdAt >= since);
}
