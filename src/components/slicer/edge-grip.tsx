import { memo } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { onKeys } from '@/components/viewer/keys';
import type { BandEdge } from '@/domain/band';
import { GRIP } from '@/domain/band-drag';
import { type PictureLayout, yOfRow } from '@/domain/picture-layout';
import type { BandEditor } from './band-editor';
import type { Slicing } from './use-slicing';

/** Rows that an edge moves for a screen reader's swipe, and for a page key. */
const SWIPE = 10;
const PAGE = 100;

interface SliderProps {
  editor: BandEditor;
  edge: BandEdge;
}

function EdgeSlider({ editor, edge }: SliderProps) {
  const row = useStore(editor.state, state => state.band[edge]);
  const isLastTouched = useStore(editor.state, state => state.edge === edge);
  const { height } = editor.size;

  const nudge = (rows: number) => () => editor.nudge(rows, edge);
  const step = (beyond: BandEdge) => async () => {
    const block = await editor.takeBlockBeyond(beyond);
    AccessibilityInfo.announceForAccessibility(
      block ? `Block from row ${block.top} to ${block.bottom}` : 'No more blocks',
    );
  };
  const actions = [
    { name: 'increment', label: `Down ${SWIPE} rows`, run: nudge(SWIPE) },
    { name: 'decrement', label: `Up ${SWIPE} rows`, run: nudge(-SWIPE) },
    { name: 'nextBlock', label: 'Next block', run: step('bottom') },
    { name: 'previousBlock', label: 'Previous block', run: step('top') },
    { name: 'pageDown', label: `Down ${PAGE} rows`, run: nudge(PAGE) },
    { name: 'pageUp', label: `Up ${PAGE} rows`, run: nudge(-PAGE) },
  ];

  return (
    <View
      accessible
      // iOS ignores role="slider".
      accessibilityRole="adjustable"
      aria-label={edge === 'top' ? 'Top edge' : 'Bottom edge'}
      aria-orientation="vertical"
      aria-valuemin={0}
      aria-valuemax={height}
      aria-valuenow={row}
      aria-valuetext={`Row ${row} of ${height}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(action => action.name === nativeEvent.actionName)?.run()
      }
      onFocus={() => editor.touchEdge(edge)}
      {...onKeys({
        ArrowDown: nudge(1),
        ArrowUp: nudge(-1),
        PageDown: nudge(PAGE),
        PageUp: nudge(-PAGE),
        End: nudge(height),
        Home: nudge(-height),
        ArrowRight: step('bottom'),
        ArrowLeft: step('top'),
      })}
      className={`items-center rounded-xl ${edge === 'top' ? 'justify-end' : ''}`}
      style={GRIP}>
      <View
        className={`h-5 w-[72px] items-center justify-center bg-accent ${edge === 'top' ? 'rounded-t-xl' : 'rounded-b-xl'}`}>
        <View
          className={`h-[3px] rounded-full bg-on-fill ${isLastTouched ? 'w-8' : 'w-5 opacity-70'}`}
        />
      </View>
    </View>
  );
}

interface EdgeGripProps {
  edge: BandEdge;
  slicing: Slicing;
  layout: PictureLayout;
}

/** An edge's line and grip. Both lie outside the band, so all that will be saved stays in sight. */
export const EdgeGrip = memo(function EdgeGrip({
  edge,
  slicing: { editor, shown },
  layout,
}: EdgeGripProps) {
  const rise = edge === 'top' ? GRIP.height : 0;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: yOfRow(layout, shown.get()[edge]) - rise }],
  }));
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[{ position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' }, position]}>
      <View
        pointerEvents="none"
        className={`absolute inset-x-0 h-0.5 bg-accent ${edge === 'top' ? 'bottom-0' : 'top-0'}`}
      />
      <EdgeSlider editor={editor} edge={edge} />
    </Animated.View>
  );
});
