import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clamp } from '@/domain/band';
import { centringGap, maxOffset } from '@/domain/picture-layout';
import type { Viewport } from './use-viewport';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const BUTTON_STEP = 1;

/** Zooms a viewport by pinch, double tap or button, around the spot under the fingers. */
export function useZoom({ layout, offset, left, zoom, jumpTo, shiftTo }: Viewport) {
  const [level, setLevel] = useState(1);
  const [isChanging, setChanging] = useState(false);
  /** The spot of the content that is held, and where in the frame it is held. */
  const pin = useSharedValue<{ x: number; y: number; atX: number; atY: number } | null>(null);

  useAnimatedReaction(
    () => ({ held: pin.get(), scale: zoom.get() }),
    ({ held, scale }, before) => {
      if (!held || !before || (held === before.held && scale === before.scale)) return;
      shiftTo(held.x - held.atX / scale);
      jumpTo(held.y - held.atY / scale);
    },
  );

  const takeHold = useCallback(
    (atX: number, atY: number) => {
      'worklet';
      const scale = zoom.get();
      const y = offset.get() + (atY - centringGap(layout, scale)) / scale;
      pin.set({ x: left.get() + atX / scale, y, atX, atY });
      scheduleOnRN(setChanging, true);
    },
    [layout, offset, left, zoom, pin],
  );

  const settleAt = useCallback(
    (wanted: number) => {
      'worklet';
      const scale = clamp(wanted, 1, MAX_ZOOM);
      scheduleOnRN(setLevel, scale);
      zoom.set(
        withTiming(scale, { duration: 200 }, hasArrived => {
          if (hasArrived) scheduleOnRN(setChanging, false);
        }),
      );
    },
    [zoom],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onStart(({ focalX, focalY }) => takeHold(focalX, focalY))
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        const held = pin.get();
        // As one finger lifts, the focus leaps to the other.
        if (!held || numberOfPointers < 2) return;
        pin.set({ x: held.x, y: held.y, atX: focalX, atY: focalY });
        zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
      })
      .onEnd(() => settleAt(zoom.get()));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => {
        takeHold(x, y);
        settleAt(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM);
      });
    return Gesture.Race(pinch, doubleTap);
  }, [pin, zoom, takeHold, settleAt]);

  function zoomTo(wanted: number) {
    scheduleOnUI(takeHold, layout.frame.width / 2, layout.frame.height / 2);
    scheduleOnUI(settleAt, wanted);
  }

  return {
    gesture,
    /** A zoomed frame shows less, so it needs further to scroll. A pinch can't wait for layout. */
    scrollHeight: layout.frame.height + maxOffset(layout, isChanging ? MAX_ZOOM : level),
    zoomIn: level < MAX_ZOOM ? () => zoomTo(level + BUTTON_STEP) : null,
    zoomOut: level > 1 ? () => zoomTo(level - BUTTON_STEP) : null,
  };
}
