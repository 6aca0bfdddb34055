import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';
import { DOUBLE_TAP_MS, Label, PillButton } from '@/components/ui';
import type { Viewport } from '@/components/viewer/use-viewport';
import { GRIP } from '@/domain/band-drag';
import type { Band } from '@/domain/geometry';
import { offsetCentring, type PictureLayout, yOfRow } from '@/domain/picture-layout';
import type { Slicing } from './use-slicing';

const CUE_HEIGHT = 44;

type Whereabouts = 'above' | 'below' | 'underCue' | 'inView';

function whereIs(band: Band, layout: PictureLayout, offset: number): Whereabouts {
  'worklet';
  const top = yOfRow(layout, band.top) - offset;
  if (yOfRow(layout, band.bottom) < offset) return 'above';
  if (top > layout.frame.height) return 'below';
  return top < CUE_HEIGHT + GRIP.height / 2 ? 'underCue' : 'inView';
}

/** Floats over the picture: a hint until the band is touched, and the way back to one out of sight. */
export function StageCue({ slicing, viewport }: { slicing: Slicing; viewport: Viewport }) {
  const { editor, shown } = slicing;
  const { layout, offset, jumpTo } = viewport;
  const isUntouched = useStore(editor.state, state => state.cause === 'opening');
  const [whereNow, setWhereNow] = useState<Whereabouts>('underCue');
  useAnimatedReaction(
    () => whereIs(shown.get(), layout, offset.get()),
    (now, before) => {
      if (now !== before) scheduleOnRN(setWhereNow, now);
    },
  );

  // The button stays for the second half of a double tap, which would otherwise take a block.
  const [pressedFrom, setPressedFrom] = useState<Whereabouts | null>(null);
  useEffect(() => {
    if (!pressedFrom) return;
    const timer = setTimeout(() => setPressedFrom(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [pressedFrom]);
  const where = pressedFrom ?? whereNow;

  function showBand() {
    setPressedFrom(where);
    scheduleOnUI(jumpTo, offsetCentring(layout, editor.state.getState().band));
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 items-center justify-center"
      style={{ height: CUE_HEIGHT }}>
      {(where === 'above' || where === 'below') && (
        <PillButton
          compact
          icon={where === 'above' ? 'arrow-up' : 'arrow-down'}
          title="Show selection"
          onPress={showBand}
        />
      )}
      {where === 'inView' && isUntouched && (
        <View pointerEvents="none" className="rounded-full bg-background px-3 py-1">
          <Label variant="small" tone="secondary" maxFontSizeMultiplier={1.1}>
            Tap what matters, or drag the edges
          </Label>
        </View>
      )}
    </View>
  );
}
