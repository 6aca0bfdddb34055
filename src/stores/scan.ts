import { createStore } from 'zustand/vanilla';
import { startOfDay } from '@/domain/candidates';
import type { PhotoAccess } from '@/native/photo-library';

/** How the scans of the photo library are going, and what they couldn't see. Not stored. */
interface ScanState {
  /** When the latest scan began. The import window counts back from here. */
  startedAt: number;
  /** The midnight before that. */
  today: number;
  /** True while a scan that found new screenshots has more pages to read. */
  isImportingMore: boolean;
  /** Why the latest scan failed; null once one succeeds. */
  failure: string | null;
  /** The access that the last finished scan had; null before the first. */
  finishedUnder: PhotoAccess | null;
  /** Out of that scan's sight, but not known to be deleted. They keep their status. */
  hiddenIds: ReadonlySet<string>;
}

export type ScanStore = ReturnType<typeof createScanStore>;

export function scanClock(now: number) {
  return { startedAt: now, today: startOfDay(now) };
}

export function createScanStore(now: number) {
  return createStore<ScanState>(() => ({
    ...scanClock(now),
    isImportingMore: false,
    failure: null,
    finishedUnder: null,
    hiddenIds: new Set(),
  }));
}
