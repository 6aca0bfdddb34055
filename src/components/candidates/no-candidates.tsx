import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';
import { usePendingCount } from '@/components/deletion/use-pending-count';
import { EmptyMessage, LoadingState } from '@/components/ui';
import type { CandidateFilter } from '@/domain/candidates';
import { countOf } from '@/domain/text';

const MESSAGES: Record<CandidateFilter, ComponentProps<typeof EmptyMessage>> = {
  toReview: { icon: 'images-outline', message: 'No recent screenshots. Take one, then come back.' },
  sliced: {
    icon: 'cut-outline',
    message: 'Screenshots that you slice are listed here for as long as they stay in Photos.',
  },
  dismissed: {
    icon: 'eye-off-outline',
    message: 'Nothing dismissed. Touch and hold a screenshot to hide it without deleting it.',
  },
};

function nextStep(isLimited: boolean, waiting: number): string | undefined {
  if (isLimited) return 'With limited access, share it through “Choose more”.';
  if (waiting > 0) return `Pending Deletion has ${countOf(waiting, 'original')} to clear away.`;
}

/** Says that a list is empty only once that is known. */
export function NoCandidates({ filter }: { filter: CandidateFilter }) {
  const { importer, library, tasks } = useApp();
  const access = useStore(library, state => state.access);
  const hasScanned = useStore(importer.scans, scans => scans.finishedUnder === access);
  const hasFailed = useStore(importer.scans, scans => scans.failure !== null);
  const awaitsTasks = useStore(tasks, state => filter === 'sliced' && !state.loaded);
  const waiting = usePendingCount();

  if (hasFailed) return null;
  if (!hasScanned || awaitsTasks) return <LoadingState label="Looking for screenshots" />;
  const note = filter === 'toReview' ? nextStep(access === 'limited', waiting) : undefined;
  return <EmptyMessage {...MESSAGES[filter]} note={note} />;
}
