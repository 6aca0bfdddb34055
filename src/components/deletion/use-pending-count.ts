import { usePendingList } from './use-pending-list';

/** The tab's count: as many as its list shows. */
export function usePendingCount(): number {
  return usePendingList().listed.length;
}
