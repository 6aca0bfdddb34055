import { createContext, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** Whether a finger is on the list right now. JavaScript can hear of a touch after it has ended. */
export const IsTouchedContext = createContext<SharedValue<boolean> | null>(null);

/** The gesture that carries a row up and down. It leaves sideways movement to the row's swipe. */
export function useReorderPan() {
  const isTouched = useSharedValue(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-5, 5])
        .failOffsetX([-10, 10])
        .onTouchesDown(() => isTouched.set(true))
        .onTouchesUp(() => isTouched.set(false))
        .onTouchesCancelled(() => isTouched.set(false)),
    [isTouched],
  );
  return { pan, isTouched };
}
