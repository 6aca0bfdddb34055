import { memo, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { wholeOf } from '@/domain/band';
import { needsTiles, rowsOfTile, TILE_ROWS, tilesNear } from '@/domain/tiles';
import type { TileMaker } from '@/services/tile-maker';
import { PicturePart } from './picture-part';
import { useRowsInView, type Viewport } from './use-viewport';

interface ShowingProps {
  viewport: Viewport;
  /** False keeps every source pixel, for zooming into. */
  allowDownscaling?: boolean;
  onLoad?(): void;
}

function NearbyTiles({ tiles, viewport, ...image }: ShowingProps & { tiles: TileMaker }) {
  const { image: size, scale } = viewport.layout;
  const inView = useRowsInView(viewport, TILE_ROWS);
  const nearby = useMemo(() => tilesNear(size, inView), [size, inView]);
  const made = useStore(tiles.made);
  useEffect(() => tiles.want('sharp', nearby), [tiles, nearby]);

  const fromTheTop = [...nearby].sort((one, other) => one - other);
  return (['rough', 'sharp'] as const).flatMap(grade =>
    fromTheTop.map(tile => {
      const uri = made[grade][tile];
      const rows = rowsOfTile(size, tile);
      return uri ? <PicturePart key={uri} uri={uri} rows={rows} scale={scale} {...image} /> : null;
    }),
  );
}

interface PictureViewProps extends ShowingProps {
  uri: string;
  /** Missing until the image is decoded. */
  tiles: TileMaker | undefined;
  label: string;
  isBusy?: boolean;
  testID?: string;
}

/** A picture at its whole height. A tall one holds only the tiles near the view. */
export const PictureView = memo(function PictureView(props: PictureViewProps) {
  const { uri, tiles, label, isBusy, testID, viewport, ...image } = props;
  const { image: size, scale, margin } = viewport.layout;
  const [hasFileFailed, setFileFailed] = useState(false);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={isBusy}
      accessibilityIgnoresInvertColors
      testID={testID}
      className="self-center"
      style={{ width: size.width * scale, height: size.height * scale, marginVertical: margin }}>
      <View pointerEvents="none" className="flex-1 bg-chip">
        {needsTiles(size) || hasFileFailed ? (
          tiles && <NearbyTiles tiles={tiles} viewport={viewport} {...image} />
        ) : (
          <PicturePart
            uri={uri}
            rows={wholeOf(size)}
            scale={scale}
            onError={() => setFileFailed(true)}
            {...image}
          />
        )}
      </View>
    </View>
  );
});

/** Floats over the frame when a tile couldn't be made. */
export function TileFailure({ tiles }: { tiles: TileMaker }) {
  const failure = useStore(tiles.made, state => state.failure);
  if (!failure) return null;
  return (
    <View className="absolute inset-x-0 top-2">
      <Banner
        tone="danger"
        message={`Couldn't show all of this image. ${failure}`}
        actions={[{ title: 'Retry', onPress: tiles.retry }]}
      />
    </View>
  );
}
