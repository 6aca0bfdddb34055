import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/app-context';

/** Moves the day names and the import window on when the app stays open past midnight. */
export function useMidnightScan(): void {
  const { importer } = useApp();
  const lastScan = useStore(importer.scans, scans => scans.startedAt);
  useEffect(() => {
    const untilMidnight = dayjs(lastScan).add(1, 'day').startOf('day').diff(lastScan);
    const timer = setTimeout(importer.scan, untilMidnight);
    return () => clearTimeout(timer);
  }, [importer, lastScan]);
}
