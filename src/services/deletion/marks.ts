import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { type FileIdentity, type Screenshot, withStatus } from '@/domain/screenshot';
import { isGranted, type PhotoAccess } from '@/native/photo-library';
import { derived } from '@/stores/derived';
import type { ScreenshotsState } from '@/stores/screenshots';
import type { Core } from '../core';
import type { Finding, Locator } from './locator';

interface Reach {
  /** The access under which every mark was last looked up. */
  checkedUnder: PhotoAccess | null;
  /** Screenshots that limited access doesn't show. */
  hiddenIds: ReadonlySet<string>;
}

/** Every marked screenshot, whatever its age, with the latest mark first. */
export const markedScreenshots = derived(({ inOrder }: ScreenshotsState): readonly Screenshot[] =>
  inOrder
    .filter(shot => shot.status === 'pendingDeletion')
    .sort((one, other) => (other.markedAt ?? 0) - (one.markedAt ?? 0)),
);

export type Marks = ReturnType<typeof createMarks>;

/** Keeps the deletion marks true to the library, so that none outlives its photo. */
export function createMarks({ device, screenshots, library, lifetime }: Core, locator: Locator) {
  const { recordOf } = screenshots;
  const reach = createStore<Reach>(() => ({ checkedUnder: null, hiddenIds: new Set() }));
  /** The records that have been looked up since the library last changed. */
  let checked = new WeakSet<Screenshot>();
  let isSettling = false;

  const isMarked = (file: FileIdentity) => recordOf(file)?.status === 'pendingDeletion';

  function record(findings: readonly Finding[]): void {
    if (lifetime.hasEnded()) return;
    const hiddenIds = new Set(reach.getState().hiddenIds);
    const lost: Screenshot[] = [];

    for (const { file, whereabouts } of findings) {
      const shot = recordOf(file);
      if (!shot || whereabouts === 'unknown') continue;
      if (whereabouts === 'hidden') hiddenIds.add(file.assetId);
      else hiddenIds.delete(file.assetId);
      // An import that saw the change first has lifted the mark, and the record is the new file's.
      const isLost = whereabouts === 'gone' || (whereabouts === 'replaced' && isMarked(file));
      if (isLost && shot.status !== 'deleted') lost.push(withStatus(shot, 'deleted', device.now()));
    }
    screenshots.put(lost);
    if (!shallow(hiddenIds, reach.getState().hiddenIds)) reach.setState({ hiddenIds });
  }

  const unchecked = () =>
    markedScreenshots(screenshots.getState()).filter(shot => !checked.has(shot));
  const canLook = () => isGranted(library.getState().access) && !lifetime.hasEnded();

  /** One pass at a time: whatever changes during a pass is taken up by the next. */
  async function settle(): Promise<void> {
    if (isSettling) return;
    isSettling = true;
    try {
      for (let due = unchecked(); due.length > 0 && canLook(); due = unchecked()) {
        due.forEach(shot => checked.add(shot));
        record(await locator.locate(due));
      }
      reach.setState({ checkedUnder: library.getState().access });
    } finally {
      isSettling = false;
    }
  }

  function settleAll(): void {
    checked = new WeakSet();
    void settle();
  }

  return {
    reach,
    record,
    isMarked,
    start(): void {
      lifetime.onEnd(library.subscribe(settleAll));
      lifetime.onEnd(screenshots.subscribe(settle));
      settleAll();
    },
  };
}
