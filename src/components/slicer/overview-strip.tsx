import { memo, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { PicturePart } from '@/components/viewer/picture-part';
import type { Viewport } from '@/components/viewer/use-viewport';
import { clamp, heightOf, wholeOf } from '@/domain/band';
import type { Band, Size } from '@/domain/geometry';
import { rowsInView, yOfRow } from '@/domain/picture-layout';
import { rowsOfTile, tilesOver } from '@/domain/tiles';
import { GUTTER, usePalette } from '@/styles/theme';
import type { Slicing } from './use-slicing';

const TALLEST = 300;
const THINNEST_MARK = 3;
const ACROSS = { position: 'absolute', left: 0, right: 0 } as const;

/** Where rows lie on the strip. A band can be under a point there, so marks are thickened. */
function markOver(rows: Band, scale: number) {
  'worklet';
  const height = Math.max(heightOf(rows) * scale, THINNEST_MARK);
  return { top: ((rows.top + rows.bottom) * scale - height) / 2, height };
}

const RoughTile = memo(function RoughTile(props: {
  uri: string;
  image: Size;
  tile: number;
  scale: number;
}) {
  const { uri, image, tile, scale } = props;
  return <PicturePart uri={uri} rows={rowsOfTile(image, tile)} scale={scale} />;
});

/** It fills in from the top, and waits while a drag needs every frame. */
function Miniature({ slicing: { picture, editor }, scale }: { slicing: Slicing; scale: number }) {
  const { tiles, size: image } = picture;
  const isDragging = useStore(editor.state, state => state.isDragging);
  const rough = useStore(tiles.made, state => state.rough);
  useEffect(() => {
    tiles.want('rough', isDragging ? [] : tilesOver(image, wholeOf(image)));
  }, [tiles, image, isDragging]);
  return Object.entries(rough).map(([tile, uri]) => (
    <RoughTile key={uri} uri={uri} image={image} tile={Number(tile)} scale={scale} />
  ));
}

interface OverviewStripProps {
  viewport: Viewport;
  slicing: Slicing;
  saved: readonly Band[];
}

/**
 * All of a long picture in small, with the view, the band and earlier slices. Dragging it scrolls.
 * Screen readers skip it, as they scroll the picture itself.
 */
export function OverviewStrip({ viewport, slicing, saved }: OverviewStripProps) {
  const { shown } = slicing;
  const { layout, offset, jumpTo } = viewport;
  const { accent } = usePalette();
  const height = clamp(layout.frame.height - 4 * GUTTER, GUTTER, TALLEST);
  const scale = height / layout.image.height;

  const bandMark = useAnimatedStyle(() => markOver(shown.get(), scale));
  const viewMark = useAnimatedStyle(() => markOver(rowsInView(layout, offset.get()), scale));

  /** How far down the frame the row under the finger is kept. */
  const heldAt = useSharedValue(0);
  const scrub = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(touch => {
          const y = yOfRow(layout, touch.y / scale);
          const inFrame = y - offset.get();
          const isOnView = inFrame >= 0 && inFrame <= layout.frame.height;
          heldAt.set(isOnView ? inFrame : layout.frame.height / 2);
          jumpTo(y - heldAt.get());
        })
        .onUpdate(touch => jumpTo(yOfRow(layout, touch.y / scale) - heldAt.get())),
    [layout, offset, jumpTo, scale, heldAt],
  );

  return (
    <GestureDetector gesture={scrub}>
      <View
        aria-hidden
        collapsable={false}
        testID="slicer-overview"
        className="absolute right-0 w-11 px-2"
        style={{ height, top: (layout.frame.height - height) / 2 }}>
        <View pointerEvents="none" className="flex-1">
          <View className="absolute -inset-0.5 rounded-md border border-secondary bg-background" />
          <View className="flex-1 overflow-hidden rounded bg-chip">
            <Miniature slicing={slicing} scale={scale} />
            {saved.map((band, index) => (
              <View
                key={index}
                testID="overview-saved"
                className="absolute inset-x-0 bg-success opacity-80"
                style={markOver(band, scale)}
              />
            ))}
            <Animated.View
              testID="overview-band"
              style={[ACROSS, { backgroundColor: accent, opacity: 0.85 }, bandMark]}
            />
          </View>
          <Animated.View testID="overview-view" style={[ACROSS, viewMark]}>
            <View className="absolute -inset-1 rounded-md border border-background">
              <View className="flex-1 rounded-[5px] border-2 border-ink" />
            </View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
