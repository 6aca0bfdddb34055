import { TextInput, type TextInputProps, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Label } from '@/components/ui';
import { heightOf } from '@/domain/band';
import { bandRefusal } from '@/domain/band-limits';
import type { Band } from '@/domain/geometry';
import { usePalette } from '@/styles/theme';
import type { BandEditor } from './band-editor';

const LARGEST_TYPE = 1.3;

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

function sizeText(width: number, band: Band): string {
  'worklet';
  return `${width} × ${Math.round(heightOf(band))}`;
}

/** An input's text is the only text that the UI thread can change without a render. */
function LiveSize({ width, shown }: { width: number; shown: SharedValue<Band> }) {
  const text = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const size = sizeText(width, shown.get());
    return { text: size, defaultValue: size };
  });
  return (
    <AnimatedInput
      readOnly
      aria-label="Slice size"
      testID="live-band-size"
      animatedProps={text}
      maxFontSizeMultiplier={LARGEST_TYPE}
      style={{
        width: '100%',
        padding: 0,
        color: usePalette().ink,
        fontSize: 14,
        fontVariant: ['tabular-nums'],
        textAlign: 'center',
      }}
    />
  );
}

/** The size that the slice will have, in source pixels. */
export function BandSize({ editor, shown }: { editor: BandEditor; shown: SharedValue<Band> }) {
  const band = useStore(editor.state, state => state.band);
  const isDragging = useStore(editor.state, state => state.isDragging);
  const isTooTall = bandRefusal(band) !== null;
  return (
    <View className="flex-1 items-center">
      {isDragging ? (
        <LiveSize width={editor.size.width} shown={shown} />
      ) : (
        <Label
          testID="band-size"
          variant="small"
          tone={isTooTall ? 'danger' : 'secondary'}
          maxFontSizeMultiplier={LARGEST_TYPE}
          className="text-center"
          style={{ fontVariant: ['tabular-nums'] }}>
          {sizeText(editor.size.width, band)}
          {isTooTall && '\nOver the limit'}
        </Label>
      )}
    </View>
  );
}
