import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PictureScroller } from '@/components/viewer/picture-scroller';
import { PictureView, TileFailure } from '@/components/viewer/picture-view';
import { SavedBands } from '@/components/viewer/saved-bands';
import { useRowsInView, useViewport, type Viewport } from '@/components/viewer/use-viewport';
import type { Band } from '@/domain/geometry';
import { type PictureLayout, rowsInView, spansScreens } from '@/domain/picture-layout';
import type { BandEditor } from './band-editor';
import { Dimming } from './dimming';
import { EdgeGrip } from './edge-grip';
import { OverviewStrip } from './overview-strip';
import { StageCue } from './stage-cue';
import { useBandFollowing } from './use-band-following';
import { useBandGestures } from './use-band-gestures';
import type { Slicing } from './use-slicing';

const READ_AHEAD_ROWS = 512;
/** Rows that only fly past aren't worth analysing. */
const READ_AHEAD_DELAY_MS = 150;

/** Analyses what the view comes to rest on. It draws nothing, so scrolling renders nothing else. */
function ReadAhead({ editor, viewport }: { editor: BandEditor; viewport: Viewport }) {
  const rows = useRowsInView(viewport, READ_AHEAD_ROWS);
  useEffect(() => {
    const timer = setTimeout(() => editor.prepare(rows), READ_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editor, rows]);
  return null;
}

/** Suggests a block at the start, and again after each saved slice. True once it first has. */
function useSuggestion(editor: BandEditor | undefined, viewport: Viewport, saved: readonly Band[]) {
  const [hasSuggested, setSuggested] = useState(false);
  const suggest = useEffectEvent((to: BandEditor) =>
    to.suggest(() => rowsInView(viewport.layout, viewport.offset.get()), saved),
  );
  useEffect(() => {
    if (editor) void suggest(editor).then(() => setSuggested(true));
  }, [editor, saved.length]);
  return hasSuggested;
}

interface SlicerStageProps {
  uri: string;
  layout: PictureLayout;
  /** Null while the image is shown but not yet decoded. */
  slicing: Slicing | null;
  saved: readonly Band[];
}

/** The scrolling picture with the band on it. In a `memo`, React 19.2's effect events go stale. */
export function SlicerStage({ uri, layout, slicing, saved }: SlicerStageProps) {
  const viewport = useViewport(layout);
  const gestures = useBandGestures(slicing, viewport);
  useBandFollowing(slicing, viewport);
  const hasSuggested = useSuggestion(slicing?.editor, viewport, saved);
  const [isShown, setShown] = useState(false);
  const onShown = useCallback(() => setShown(true), []);
  const isReady = isShown && hasSuggested;
  const hasOverview = spansScreens(layout.image) && layout.contentHeight > layout.frame.height;

  return (
    <>
      <PictureScroller viewport={viewport} showsVerticalScrollIndicator={!hasOverview}>
        <GestureDetector gesture={gestures} enableContextMenu={false}>
          <View collapsable={false}>
            <PictureView
              uri={uri}
              tiles={slicing?.picture.tiles}
              viewport={viewport}
              label="Screenshot"
              testID="slicer-image"
              isBusy={!isReady}
              onLoad={onShown}
            />
            {slicing && (
              <>
                <Dimming shown={slicing.shown} layout={layout} />
                <SavedBands bands={saved} layout={layout} />
                <EdgeGrip edge="top" slicing={slicing} layout={layout} />
                <EdgeGrip edge="bottom" slicing={slicing} layout={layout} />
              </>
            )}
          </View>
        </GestureDetector>
      </PictureScroller>
      {slicing && isReady && <ReadAhead editor={slicing.editor} viewport={viewport} />}
      {slicing && isReady && <StageCue slicing={slicing} viewport={viewport} />}
      {slicing && isReady && hasOverview && (
        <OverviewStrip slicing={slicing} viewport={viewport} saved={saved} />
      )}
      {slicing && <TileFailure tiles={slicing.picture.tiles} />}
    </>
  );
}
