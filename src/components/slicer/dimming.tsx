import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { Band } from '@/domain/geometry';
import type { PictureLayout } from '@/domain/picture-layout';

/** A see-through colour, since `opacity` could need a layer as tall as the picture. */
const DIM = {
  position: 'absolute',
  alignSelf: 'center',
  backgroundColor: 'rgba(10, 10, 16, 0.55)',
} as const;

/** Dims the picture above and below the band. */
export function Dimming({ shown, layout }: { shown: SharedValue<Band>; layout: PictureLayout }) {
  const { image, scale, margin } = layout;
  const width = image.width * scale;
  const above = useAnimatedStyle(() => ({ height: shown.get().top * scale }));
  const below = useAnimatedStyle(() => ({ height: (image.height - shown.get().bottom) * scale }));
  return (
    <>
      <Animated.View pointerEvents="none" style={[DIM, { width, top: margin }, above]} />
      <Animated.View pointerEvents="none" style={[DIM, { width, bottom: margin }, below]} />
    </>
  );
}
