import { z } from 'zod';

/** Times are milliseconds since the epoch. */
export const screenshotSchema = z.object({
  assetId: z.string().min(1),
  fileName: z.string(),
  createdAt: z.number(),
  /** As the library reports them: 0 when it doesn't know. */
  width: z.number(),
  height: z.number(),
  status: z.enum(['new', 'dismissed', 'sliced', 'pendingDeletion', 'deleted']),
  markedAt: z.number().nullable(),
  importedAt: z.number(),
});

export type Screenshot = z.infer<typeof screenshotSchema>;
export type ScreenshotStatus = Screenshot['status'];

/** What the photo library says about a screenshot. */
export type LibraryAsset = Pick<
  Screenshot,
  'assetId' | 'fileName' | 'createdAt' | 'width' | 'height'
>;

/** Android reuses ids, and a restored backup brings another phone's, so an id alone names no file. */
export type FileIdentity = Pick<Screenshot, 'assetId' | 'fileName'>;

export function isSameFile(one: FileIdentity, other: FileIdentity): boolean {
  return one.assetId === other.assetId && one.fileName === other.fileName;
}

export function newScreenshot(asset: LibraryAsset, now: number): Screenshot {
  return { ...asset, status: 'new', markedAt: null, importedAt: now };
}

/** `markedAt` is set exactly while the screenshot is pending, and marking again keeps it. */
export function withStatus(shot: Screenshot, status: ScreenshotStatus, now: number): Screenshot {
  return {
    ...shot,
    status,
    markedAt: status === 'pendingDeletion' ? (shot.markedAt ?? now) : null,
  };
}
