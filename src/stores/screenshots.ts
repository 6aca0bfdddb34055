import {
  type FileIdentity,
  isSameFile,
  type Screenshot,
  screenshotSchema,
} from '@/domain/screenshot';
import type { Disk } from './persistence/disk';
import { type CollectionState, createStoredCollection } from './persistence/stored-collection';

export type ScreenshotsState = CollectionState<Screenshot>;

export function createScreenshotsStore(disk: Disk) {
  const screenshots = createStoredCollection(disk, {
    name: 'screenshots',
    shardCount: 64,
    // The first screen waits for these, so they come in one read.
    shardsPerRead: 64,
    schema: screenshotSchema,
    idOf: shot => shot.assetId,
    isPlaceholder: shot => shot.status === 'new',
    compare: (one, other) =>
      other.createdAt - one.createdAt || (one.assetId < other.assetId ? 1 : -1),
  });

  return {
    ...screenshots,
    /** Null also when the file's id now names another file. */
    recordOf(file: FileIdentity): Screenshot | null {
      const shot = screenshots.get(file.assetId);
      return shot && isSameFile(shot, file) ? shot : null;
    },
  };
}
