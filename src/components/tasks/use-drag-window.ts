import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In screens of mounted rows. Each of them is worked on whenever the list changes. */
const WINDOW_AT_REST = 4;
const ROWS_PER_WIDENING = 4;

/**
 * A dragged row is still mounted at its old place, and would vanish once that scrolls out of the
 * list's window. So the window widens as the row travels.
 */
export function useDragWindow() {
  const [widenings, setWidenings] = useState(0);
  const startIndex = useSharedValue(0);

  const handlers = useMemo(
    () => ({
      onDragStart: ({ index }: { index: number }) => {
        'worklet';
        startIndex.set(index);
      },
      onIndexChange: ({ index }: { index: number }) => {
        'worklet';
        const travelled = Math.abs(index - startIndex.get());
        scheduleOnRN(setWidenings, Math.floor(travelled / ROWS_PER_WIDENING));
      },
    }),
    [startIndex],
  );

  return {
    listProps: { ...handlers, windowSize: WINDOW_AT_REST * (widenings + 1) },
    narrow: () => setWidenings(0),
  };
}
