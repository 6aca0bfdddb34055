import { useState } from 'react';
import { View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { PillButton } from '@/components/ui';
import type { Band } from '@/domain/geometry';
import { offsetCentring } from '@/domain/picture-layout';
import type { Viewport } from './use-viewport';

/** Goes round a picture's saved slices, which on a long one can lie many screens apart. */
export function NextBandButton(props: { bands: readonly Band[]; viewport: Viewport }) {
  const { bands, viewport } = props;
  const [presses, setPresses] = useState(0);

  function showNext() {
    const band = bands[(presses + 1) % bands.length];
    setPresses(presses + 1);
    if (band) scheduleOnUI(viewport.jumpTo, offsetCentring(viewport.layout, band));
  }

  return (
    <View className="absolute bottom-3 left-4">
      <PillButton compact icon="arrow-down" title="Next slice" onPress={showNext} />
    </View>
  );
}
