import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import type { Band, Size } from '@/domain/geometry';
import { offsetCentring, type PictureLayout } from '@/domain/picture-layout';
import { onKeys } from './keys';
import { NextBandButton } from './next-band-button';
import { PictureFrame } from './picture-frame';
import { PictureScroller } from './picture-scroller';
import { PictureView, TileFailure } from './picture-view';
import { SavedBands } from './saved-bands';
import { type PictureState, usePicture } from './use-picture';
import { useViewport } from './use-viewport';
import { useZoom } from './use-zoom';

const KEY_SHIFT = 24;

interface ViewerOptions {
  /** What a screen reader calls the picture. */
  label: string;
  /** Saved slices to draw on it. The view starts at the first. */
  bands?: readonly Band[];
  testID?: string;
}

function LaidOutViewer(props: ViewerOptions & { state: PictureState; layout: PictureLayout }) {
  const { state, layout, label, bands = [], testID } = props;
  const [startOffset] = useState(bands[0] ? offsetCentring(layout, bands[0]) : 0);
  const viewport = useViewport(layout, startOffset);
  const { gesture, scrollHeight, zoomIn, zoomOut } = useZoom(viewport);
  const shift = (points: number) => () => viewport.shiftTo(viewport.left.get() + points);

  return (
    <>
      <PictureScroller
        viewport={viewport}
        gesture={gesture}
        showsVerticalScrollIndicator={!zoomOut}
        {...onKeys({ ArrowLeft: shift(-KEY_SHIFT), ArrowRight: shift(KEY_SHIFT) })}>
        <View className="touch-none" style={{ height: scrollHeight }}>
          <PictureView
            uri={state.uri}
            tiles={state.picture?.tiles}
            viewport={viewport}
            label={label}
            allowDownscaling={false}
            testID={testID}
          />
          <SavedBands bands={bands} layout={layout} />
        </View>
      </PictureScroller>
      {bands.length > 1 && !zoomOut && <NextBandButton bands={bands} viewport={viewport} />}
      <View className="absolute bottom-3 right-4 flex-row rounded-full border border-line bg-card">
        <IconButton bare icon="remove" label="Zoom out" disabled={!zoomOut} onPress={zoomOut} />
        <IconButton bare icon="add" label="Zoom in" disabled={!zoomIn} onPress={zoomIn} />
      </View>
      {state.picture && <TileFailure tiles={state.picture.tiles} />}
    </>
  );
}

interface TallImageViewerProps extends ViewerOptions {
  uri: string;
  /** As far as it is known. It lets a small image show at once, and a huge one be refused. */
  size?: Size;
}

/** Fills its parent with an image of any height. Covered by another screen, it lets it go. */
export function TallImageViewer({ uri, size, ...options }: TallImageViewerProps) {
  const state = usePicture(uri, size, useIsFocused());
  return (
    <PictureFrame state={state}>
      {layout => <LaidOutViewer key={uri} state={state} layout={layout} {...options} />}
    </PictureFrame>
  );
}
