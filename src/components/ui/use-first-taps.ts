import { useId } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_SLOP = 20;

type OnPress = (event: GestureResponderEvent) => void;

/** Shared by all controls, as there is one finger. */
let lastTap = { control: '', time: -Infinity, x: 0, y: 0 };

function isStray(control: string, event: GestureResponderEvent | undefined): boolean {
  const touch: Partial<NativeTouchEvent> & { detail?: number } = event?.nativeEvent ?? {};
  const { pageX: x, pageY: y, timestamp: time = event?.timeStamp, detail: clickCount } = touch;
  // A key or a screen reader presses at no place.
  if (!x || !y || !time) return false;

  const isSecondTap =
    clickCount !== 1 &&
    time - lastTap.time < DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_SLOP;
  if (isSecondTap && control !== lastTap.control) return true;
  lastTap = { control, time, x, y };
  return false;
}

/**
 * Drops the second half of a double tap that began on another control, whose place this one has
 * likely just taken. A new name makes another control, since a list reuses its rows' views.
 */
export function useFirstTaps(onPress: OnPress | null | undefined, name?: string): OnPress {
  const id = useId();
  return event => {
    if (!isStray(`${id} ${name}`, event)) onPress?.(event);
  };
}
