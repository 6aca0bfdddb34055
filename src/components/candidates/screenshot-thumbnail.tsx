import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { useApp } from '@/components/app-context';
import { Icon } from '@/components/ui';
import type { Size } from '@/domain/geometry';
import type { LibraryAsset } from '@/domain/screenshot';

/** The tallest bitmap that every phone can draw. */
const MAX_BITMAP_HEIGHT = 4096;

/**
 * The whole image at the thumbnail's width. An image is decoded at the size of its box, so a very
 * long one gets a smaller box, which is then enlarged.
 */
function imageBox(width: number, heightPerWidth: number) {
  const height = width * heightPerWidth;
  const scale = (height * PixelRatio.get()) / MAX_BITMAP_HEIGHT;
  if (scale <= 1) return { width, height };
  return {
    width: width / scale,
    height: height / scale,
    transformOrigin: 'left top',
    transform: [{ scale }],
  };
}

/** The top of a screenshot at its full width. No copy is written, so none outlives the original. */
export function ScreenshotThumbnail({ shot, width, height }: Size & { shot: LibraryAsset }) {
  const { device, library } = useApp();
  // A list reuses this view, so what it learns is tied to one version of one file.
  const version = [shot.assetId, shot.fileName, shot.createdAt, shot.width, shot.height].join('/');
  const [failedVersion, setFailedVersion] = useState<string | null>(null);
  const [measured, setMeasured] = useState<(Size & { version: string }) | null>(null);

  const hasFailed = failedVersion === version;
  const size = measured?.version === version ? measured : shot;
  const hasSize = size.width > 0 && size.height > 0;

  // It may have been in the cloud or half written, so it is tried again whenever the app looks again.
  useEffect(
    () => (hasFailed ? library.subscribe(() => setFailedVersion(null)) : undefined),
    [hasFailed, library],
  );

  return (
    <View aria-hidden className="overflow-hidden bg-chip" style={{ width, height }}>
      {hasFailed ? (
        <View testID="thumbnail-placeholder" className="flex-1 items-center justify-center">
          <Icon name="image-outline" size={28} tone="secondary" />
        </View>
      ) : (
        <Image
          accessibilityLabel=""
          source={{ uri: device.photos.uriOf(shot.assetId), cacheKey: version }}
          recyclingKey={version}
          cachePolicy="memory"
          enforceEarlyResizing
          draggable={false}
          contentFit="contain"
          contentPosition="top"
          style={hasSize ? imageBox(width, size.height / size.width) : { width, height }}
          onLoad={hasSize ? undefined : ({ source }) => setMeasured({ ...source, version })}
          onError={() => setFailedVersion(version)}
        />
      )}
    </View>
  );
}
