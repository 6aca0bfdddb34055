import { View } from 'react-native';
import { Icon, Label } from '@/components/ui';
import type { Band } from '@/domain/geometry';
import type { PictureLayout } from '@/domain/picture-layout';
import { usePalette } from '@/styles/theme';
import { overRows } from './picture-part';

/** As a hex alpha: light enough to read through. */
const SHADE = '2E';

/** Shades the parts of a picture that are saved as slices. */
export function SavedBands({ bands, layout }: { bands: readonly Band[]; layout: PictureLayout }) {
  const shade = { backgroundColor: usePalette().accent + SHADE, marginTop: layout.margin };
  return bands.map((band, index) => (
    <View
      key={index}
      testID="saved-band"
      pointerEvents="none"
      className="items-end justify-end border-y-2 border-accent"
      style={{ ...overRows(band, layout.scale), ...shade }}>
      <View className="mr-12 flex-row items-center gap-0.5 rounded-t-lg bg-accent px-1.5 pt-0.5">
        <Icon name="checkmark" size={12} tone="on-fill" />
        <Label variant="tag" tone="on-fill" maxFontSizeMultiplier={1.2}>
          Saved
        </Label>
      </View>
    </View>
  ));
}
