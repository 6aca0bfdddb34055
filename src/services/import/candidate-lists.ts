import type { CandidateFilter } from '@/domain/candidates';
import { windowStart } from '@/domain/import-rules';
import type { Screenshot } from '@/domain/screenshot';
import type { Unsubscribe } from '@/native/system';
import type { ScanStore } from '@/stores/scan';
import { tasksSlicedFrom, type TasksState } from '@/stores/tasks';
import type { Core } from '../core';

/** Read from the tasks, since a sliced original is usually pending. One whose task is gone stays. */
export function isSliced(shot: Screenshot, tasks: TasksState): boolean {
  if (shot.status === 'deleted') return false;
  return shot.status === 'sliced' || tasksSlicedFrom(tasks, shot).length > 0;
}

function hasSameItems(one: readonly unknown[], other: readonly unknown[]): boolean {
  return one.length === other.length && one.every((item, index) => item === other[index]);
}

/** What each filter of Candidates shows, newest first. */
export function createCandidateLists(core: Core, scans: ScanStore) {
  const { screenshots, settings, library, tasks } = core;
  const latest = new Map<CandidateFilter, { states: unknown[]; shots: readonly Screenshot[] }>();

  const storesBehind = (filter: CandidateFilter) =>
    [screenshots, settings, library, scans, ...(filter === 'sliced' ? [tasks] : [])] as const;

  function inSight(): readonly Screenshot[] {
    const { access } = library.getState();
    const { finishedUnder, hiddenIds } = scans.getState();
    const stored = screenshots.getState().inOrder;
    // Until a scan says otherwise, full access sees all that is stored, and any other none of it.
    if (finishedUnder !== access) return access === 'full' ? stored : [];
    return hiddenIds.size === 0 ? stored : stored.filter(shot => !hiddenIds.has(shot.assetId));
  }

  function select(filter: CandidateFilter): Screenshot[] {
    if (filter === 'sliced') return inSight().filter(shot => isSliced(shot, tasks.getState()));
    const since = windowStart(scans.getState().startedAt, settings.getState().importDays);
    const status = filter === 'toReview' ? 'new' : 'dismissed';
    return inSight().filter(shot => shot.status === status && shot.createdAt >= since);
  }

  return {
    /** Gives the same array for as long as it holds the same records. */
    get(filter: CandidateFilter): readonly Screenshot[] {
      const states = storesBehind(filter).map(store => store.getState());
      const last = latest.get(filter);
      if (last && hasSameItems(last.states, states)) return last.shots;
      const selected = select(filter);
      const shots = last && hasSameItems(last.shots, selected) ? last.shots : selected;
      latest.set(filter, { states, shots });
      return shots;
    },
    subscribe(filter: CandidateFilter, listener: () => void): Unsubscribe {
      const stops = storesBehind(filter).map(store => store.subscribe(listener));
      return () => stops.forEach(stop => stop());
    },
  };
}
