import {
  type FileIdentity,
  type Screenshot,
  type ScreenshotStatus,
  withStatus,
} from '@/domain/screenshot';
import type { Core } from './core';

export type Decision = Exclude<ScreenshotStatus, 'deleted'>;
export type Decide = ReturnType<typeof createDecide>;

/** Records what the user decided about some screenshots, and gives the way to undo it. */
export function createDecide({ device, screenshots }: Core) {
  /** A decision is about the file that the user saw, not whichever has its id by now. */
  function recordOf(file: FileIdentity): Screenshot | null {
    const shot = screenshots.recordOf(file);
    return shot?.status === 'deleted' ? null : shot;
  }

  return (files: readonly FileIdentity[], decision: Decision): { undo(): void } => {
    const before = files.flatMap(file => recordOf(file) ?? []);
    const now = device.now();
    screenshots.put(before.map(shot => withStatus(shot, decision, now)));

    function reverted(was: Screenshot): Screenshot[] {
      // A scan drops a very old record as soon as its mark is lifted.
      if (!screenshots.get(was.assetId)) return [was];
      const shot = recordOf(was);
      const { status, markedAt } = was;
      return shot?.status === decision ? [{ ...shot, status, markedAt }] : [];
    }
    return { undo: () => screenshots.put(before.flatMap(reverted)) };
  };
}
