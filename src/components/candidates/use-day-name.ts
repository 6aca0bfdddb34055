import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';

/** "Today", "Yesterday" or a date. It changes with the first scan of a new day. */
export function useDayName(time: number): string {
  const { importer, dates } = useApp();
  useStore(importer.scans, scans => scans.today);
  return dates.relativeDay(time);
}
