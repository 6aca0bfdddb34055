import { createStore } from 'zustand/vanilla';
import { type DeletionReport, emptyReport, type Fate } from '@/domain/deletion-report';
import type { FileIdentity } from '@/domain/screenshot';
import { inBatches } from '@/domain/turns';
import type { Core } from '../core';
import type { Finding, Locator, Whereabouts } from './locator';
import type { Marks } from './marks';
import type { SliceAudit } from './slice-audit';

/** Android refuses a request for more than about 2,000. */
export const BATCH_SIZE = 1000;

type Fates = Partial<Record<Whereabouts, Fate>>;

const FATE_BEFORE_REQUEST: Fates = {
  gone: 'alreadyGone',
  replaced: 'replaced',
  hidden: 'failed',
  unknown: 'failed',
};

const FATE_AFTER_REQUEST: Fates = {
  present: 'failed',
  gone: 'deleted',
  replaced: 'deleted',
  hidden: 'unverified',
  unknown: 'unverified',
};

export interface Progress {
  done: number;
  total: number;
}

/** Asks the user, on a phone whose system won't. */
type Confirm = () => Promise<boolean>;

const stillThere = (findings: Finding[]) =>
  findings.filter(({ whereabouts }) => whereabouts === 'present').map(({ file }) => file);

export function createDeleteOriginals(
  core: Core,
  locator: Locator,
  marks: Marks,
  audit: SliceAudit,
) {
  const { photos } = core.device;
  const activity = createStore<{ progress: Progress | null }>(() => ({ progress: null }));
  let isRunning = false;
  let isStopRequested = false;
  let report = emptyReport();

  /** Asked only with work still to do, so a Stop during the last request isn't reported as one. */
  const stopsHere = () => (report.stopped ||= isStopRequested || core.lifetime.hasEnded());

  function count(findings: Finding[], fates: Fates): FileIdentity[] {
    marks.record(findings);
    for (const { whereabouts } of findings) {
      const fate = fates[whereabouts];
      if (fate) report[fate]++;
    }
    return stillThere(findings);
  }

  /** Gives the files that the system was asked to delete and didn't. */
  async function deleteBatch(batch: FileIdentity[], shownAsSaved: Set<FileIdentity>) {
    const locateSent = await locator.watchDeletion();
    const findings = await locator.locate(batch.filter(marks.isMarked));
    if (stopsHere()) return [];

    // Nothing is awaited from here to the request, so no restore can slip in between.
    const marked = count(findings, FATE_BEFORE_REQUEST).filter(marks.isMarked);
    const sent = marked.filter(file => !shownAsSaved.has(file) || audit.savedFrom(file)?.length);
    report.sliceMissing += marked.length - sent.length;
    if (sent.length === 0) return [];

    const outcome = await photos.deleteAssets(sent.map(file => file.assetId)).catch(() => 'failed');
    if (outcome === 'cancelled') report.stopped = true;
    if (outcome === 'cancelled' || core.lifetime.hasEnded()) return [];
    return count(await locateSent(sent), FATE_AFTER_REQUEST);
  }

  async function deleteInBatches(listed: readonly FileIdentity[], shownAsSaved: Set<FileIdentity>) {
    for (const [index, batch] of inBatches(listed, BATCH_SIZE).entries()) {
      if (stopsHere()) return;
      activity.setState({ progress: { done: index * BATCH_SIZE, total: listed.length } });
      if (batch.some(file => shownAsSaved.has(file))) await audit.runBeforeDeleting(batch);
      const survivors = await deleteBatch(batch, shownAsSaved);
      if (photos.deletion.systemConfirms || survivors.length < 2) continue;

      // Such a system gives up at the first file that it can't delete, and never tries the rest.
      report.failed -= survivors.length;
      for (const file of survivors) {
        if (!stopsHere()) await deleteBatch([file], shownAsSaved);
      }
    }
  }

  /** `listed` is what the user saw as they tapped. Gives null while another deletion is under way. */
  async function deleteOriginals(
    listed: readonly FileIdentity[],
    confirm: Confirm,
  ): Promise<DeletionReport | null> {
    if (isRunning) return null;
    isRunning = true;
    isStopRequested = false;
    report = emptyReport();
    const shownAsSaved = new Set(listed.filter(file => audit.savedFrom(file)?.length !== 0));
    try {
      if (listed.length > 0 && !photos.deletion.systemConfirms) report.stopped = !(await confirm());
      await deleteInBatches(listed, shownAsSaved);
      return { ...report };
    } finally {
      isRunning = false;
      activity.setState({ progress: null });
    }
  }

  return {
    activity,
    deleteOriginals,
    /** Sends nothing more. What the system already has goes ahead. */
    stop: () => void (isStopRequested = true),
  };
}
