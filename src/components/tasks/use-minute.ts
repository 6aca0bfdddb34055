import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApp } from '@/components/app-context';
import { type LocalTime, toLocalTime } from '@/domain/local-time';

const LOOK_EVERY_MS = 10_000;

/** The time to the minute, so that a task turns overdue while its screen is open. */
export function useMinute(): LocalTime {
  const { device } = useApp();
  const [minute, setMinute] = useState(() => toLocalTime(device.now(), true));

  useFocusEffect(
    useCallback(() => {
      const look = () => setMinute(toLocalTime(device.now(), true));
      look();
      const timer = setInterval(look, LOOK_EVERY_MS);
      const unsubscribe = device.lifecycle.onChange(look);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [device]),
  );
  return minute;
}
