import { Image, type ImageProps } from 'expo-image';
import { PixelRatio } from 'react-native';
import type { Band } from '@/domain/geometry';

/** Lays a view over source rows. Ends fall on whole screen pixels, so neighbours leave no seam. */
export function overRows(rows: Band, scale: number) {
  const top = PixelRatio.roundToNearestPixel(rows.top * scale);
  const height = PixelRatio.roundToNearestPixel(rows.bottom * scale) - top;
  return { position: 'absolute', left: 0, right: 0, top, height } as const;
}

interface PicturePartProps extends Pick<ImageProps, 'onLoad' | 'onError' | 'allowDownscaling'> {
  uri: string;
  rows: Band;
  scale: number;
}

/** Shows a file that holds these rows of a picture. */
export function PicturePart({ uri, rows, scale, ...props }: PicturePartProps) {
  return (
    <Image
      source={{ uri }}
      style={overRows(rows, scale)}
      // Android guards against an oversized bitmap only with this fit.
      contentFit="fill"
      // A cached copy would outlive the screen, and on disk a deleted screenshot too.
      cachePolicy="none"
      loading="eager"
      accessibilityLabel=""
      {...props}
    />
  );
}
