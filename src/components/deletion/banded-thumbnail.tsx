import { View } from 'react-native';
import { ScreenshotThumbnail } from '@/components/candidates/screenshot-thumbnail';
import type { Size } from '@/domain/geometry';
import type { SavedStatusProps } from './saved-status';

/** An original's thumbnail, with its saved bands outlined. */
export function BandedThumbnail({ shot, slices, width, height }: SavedStatusProps & Size) {
  return (
    <View className="overflow-hidden rounded-xl border border-line">
      <ScreenshotThumbnail shot={shot} width={width} height={height} />
      {slices?.saved.map(({ sliceTop, sliceBottom, sliceWidth }, index) => {
        const scale = width / sliceWidth;
        return (
          <View
            key={index}
            className="absolute inset-x-0 border-2 border-accent"
            style={{ top: sliceTop * scale, height: (sliceBottom - sliceTop) * scale }}>
            <View className="flex-1 bg-accent opacity-20" />
          </View>
        );
      })}
    </View>
  );
}
