import type { LibraryAsset } from '@/domain/screenshot';
import type { Unsubscribe } from './system';

export type PhotoAccess = 'undetermined' | 'full' | 'limited' | 'denied';

export function isGranted(access: PhotoAccess | null): boolean {
  return access === 'full' || access === 'limited';
}

export interface ScreenshotPage {
  /** Roughly newest first. May be empty while more pages follow. */
  assets: LibraryAsset[];
  nextCursor: string | null;
}

export type Sighting =
  /** `createdAt` is given where ids are reused. */
  | { state: 'present'; fileName: string; createdAt?: number }
  /** Deleted or, under limited access, just not shared. */
  | { state: 'notVisible' }
  /** The look-up failed, which says nothing about the asset. */
  | { state: 'unknown' };

/** 'finished' doesn't mean that every asset is gone, nor 'failed' that none is: look them up. */
export type DeleteOutcome = 'finished' | 'cancelled' | 'failed';

export interface DeletionTraits {
  /** False on Android 10 and older, which delete without asking. */
  systemConfirms: boolean;
  /** True on iOS, which has Recently Deleted. */
  recoverable: boolean;
}

export interface PhotoLibrary {
  deletion: DeletionTraits;
  /** Never prompts. */
  access(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the limited-access picker. On iOS it resolves before the user has picked. */
  chooseMore(): Promise<void>;
  /** A change between pages can repeat or skip assets, so a listing never proves a deletion. */
  listScreenshots(since: number, cursor: string | null): Promise<ScreenshotPage | 'cursorLost'>;
  /** Subscribe only once access is granted. One capture can fire several times. */
  onChange(listener: () => void): Unsubscribe;
  /** Answers for every id, and never rejects. */
  lookUp(assetIds: readonly string[]): Promise<Map<string, Sighting>>;
  /** For showing or opening an asset. */
  uriOf(assetId: string): string;
  /** One system request, for 1 to 1,000 ids, and only one at a time. */
  deleteAssets(assetIds: readonly string[]): Promise<DeleteOutcome>;
}
