import { causeOf } from '@/domain/failure';
import { spentAmong, windowStart } from '@/domain/import-rules';
import type { Screenshot } from '@/domain/screenshot';
import { takeTurns } from '@/domain/turns';
import { isGranted, type PhotoAccess } from '@/native/photo-library';
import type { Unsubscribe } from '@/native/system';
import { createScanStore, scanClock } from '@/stores/scan';
import { tasksSlicedFrom } from '@/stores/tasks';
import type { Core } from './core';
import { createCandidateLists, isSliced } from './import/candidate-lists';
import { importWindow } from './import/import-window';
import { followRenames } from './import/look-up-files';
import { settleUnlisted } from './import/settle-unlisted';

const idOf = (shot: Screenshot) => shot.assetId;

/** Keeps the stored screenshots in step with the photo library, and never changes a decision. */
export function createImporter(core: Core) {
  const { device, library, screenshots, settings, tasks, lifetime } = core;
  const scans = createScanStore(device.now());
  const inTurn = takeTurns();
  let nextScan: Promise<void> | null = null;
  let isWatchingSliced = false;

  async function findHidden(listedIds: Set<string>, since: number, access: PhotoAccess) {
    const unlisted = screenshots
      .getState()
      .inOrder.filter(shot => shot.status !== 'deleted' && !listedIds.has(shot.assetId));
    const recent = unlisted.filter(shot => shot.createdAt >= since);
    const older = unlisted.filter(
      shot => isWatchingSliced && shot.createdAt < since && isSliced(shot, tasks.getState()),
    );
    // Limited access can leave out thousands, and looking them up would prove nothing.
    return access === 'limited'
      ? [...recent, ...(await settleUnlisted(core, older))]
      : settleUnlisted(core, [...recent, ...older]);
  }

  function tidyRecords(): void {
    if (!tasks.getState().loaded || lifetime.hasEnded()) return;
    followRenames(core);
    const hasTasks = (shot: Screenshot) => tasksSlicedFrom(tasks.getState(), shot).length > 0;
    const stored = screenshots.getState().inOrder;
    screenshots.remove(spentAmong(stored, device.now(), hasTasks).map(idOf));
  }

  async function scanOnce(): Promise<void> {
    const now = device.now();
    const { access } = library.getState();
    scans.setState(scanClock(now));
    if (!isGranted(access) || lifetime.hasEnded()) return scans.setState({ failure: null });
    try {
      const since = windowStart(now, settings.getState().importDays);
      const listedIds = await importWindow(core, scans, since);
      const hiddenIds = new Set((await findHidden(listedIds, since, access)).map(idOf));
      scans.setState({ isImportingMore: false, failure: null, finishedUnder: access, hiddenIds });
      tidyRecords();
    } catch (error) {
      scans.setState({ isImportingMore: false, failure: causeOf(error) });
    }
  }

  /** All who ask during a scan share the one that follows it. A failure shows in `scans`. */
  function scan(): Promise<void> {
    nextScan ??= inTurn(() => {
      nextScan = null;
      return scanOnce();
    });
    return nextScan;
  }

  function onTasksLoaded(): void {
    tidyRecords();
    if (isWatchingSliced) void scan();
  }

  return {
    scans,
    lists: createCandidateLists(core, scans),
    scan,
    /** Sliced originals pile up over the years, so those past the window are checked only on show. */
    watchSliced(): Unsubscribe {
      isWatchingSliced = true;
      void scan();
      return () => void (isWatchingSliced = false);
    },
    start(): void {
      lifetime.onEnd(library.subscribe(scan));
      lifetime.onEnd(
        settings.subscribe((next, last) => next.importDays !== last.importDays && scan()),
      );
      lifetime.onEnd(
        tasks.subscribe((next, last) => next.loaded !== last.loaded && onTasksLoaded()),
      );
      void scan();
    },
  };
}
