import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, PillButton } from '@/components/ui';
import type { BandEditor } from './band-editor';
import { BandSize } from './band-size';
import type { Slicing } from './use-slicing';

const REPEAT_MS = 50;
const REPEATS_PER_SPEED = 6;
const MOST_ROWS_PER_REPEAT = 20;

/** A press moves the last-touched edge by one row. Held down, it repeats faster and faster. */
function NudgeButton({ editor, way }: { editor: BandEditor; way: 'up' | 'down' }) {
  const edge = useStore(editor.state, state => state.edge);
  const [isHeld, setHeld] = useState(false);
  const oneRow = way === 'up' ? -1 : 1;

  useEffect(() => {
    if (!isHeld) return;
    let repeats = 0;
    const repeat = () => {
      const speed = Math.ceil(++repeats / REPEATS_PER_SPEED);
      editor.nudge(oneRow * Math.min(speed, MOST_ROWS_PER_REPEAT));
    };
    repeat();
    const timer = setInterval(repeat, REPEAT_MS);
    return () => clearInterval(timer);
  }, [editor, isHeld, oneRow]);

  return (
    <IconButton
      icon={`chevron-${way}`}
      label={`Nudge ${edge} edge ${way}`}
      onPress={() => editor.nudge(oneRow)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}

export const BandTools = memo(function BandTools({
  slicing: { editor, shown },
}: {
  slicing: Slicing;
}) {
  const snaps = useStore(editor.state, state => state.snaps);
  return (
    <View className="flex-row items-center">
      <PillButton
        compact
        role="switch"
        aria-checked={snaps}
        icon={snaps ? 'magnet' : 'magnet-outline'}
        look={snaps ? 'primary' : 'neutral'}
        title="Snap"
        onPress={editor.toggleSnap}
      />
      <BandSize editor={editor} shown={shown} />
      <View className="-mr-1 flex-row">
        <NudgeButton editor={editor} way="up" />
        <NudgeButton editor={editor} way="down" />
      </View>
    </View>
  );
});
