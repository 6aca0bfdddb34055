import type { IconName } from '@/components/ui';
import type { CandidateFilter } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';
import type { Decision } from '@/services/decisions';

/** Something that the user can decide about a screenshot without opening it. */
export interface Choice {
  value: Exclude<Decision, 'sliced'>;
  title: string;
  icon: IconName;
  destructive?: boolean;
}

const DISMISS: Choice = { value: 'dismissed', title: 'Dismiss', icon: 'eye-off-outline' };
const PUT_BACK: Choice = { value: 'new', title: 'Put back', icon: 'arrow-undo-outline' };
const MARK: Choice = {
  value: 'pendingDeletion',
  title: 'Mark for deletion',
  icon: 'trash-outline',
  destructive: true,
};

export function choicesUnder(filter: CandidateFilter): Choice[] {
  return [filter === 'toReview' ? DISMISS : PUT_BACK, MARK];
}

/** Only those that would change something. */
export function choicesFor({ status }: Screenshot): Choice[] {
  if (status === 'deleted') return [];
  return [status === 'new' ? DISMISS : PUT_BACK, MARK].filter(choice => choice.value !== status);
}
