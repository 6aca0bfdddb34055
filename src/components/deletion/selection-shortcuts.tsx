import { useMemo } from 'react';
import { View } from 'react-native';
import { PillButton } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import type { SlicesOf } from './use-saved-slices';

interface SelectionShortcutsProps {
  shots: readonly Screenshot[];
  slicesOf: SlicesOf;
  hasAll: boolean;
  onSelect(assetIds: string[]): void;
}

export function SelectionShortcuts({ shots, slicesOf, hasAll, onSelect }: SelectionShortcutsProps) {
  const saved = useMemo(
    () => shots.filter(shot => slicesOf(shot)?.saved.length),
    [shots, slicesOf],
  );
  const select = (chosen: readonly Screenshot[]) => onSelect(chosen.map(shot => shot.assetId));
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4 pb-1">
      <PillButton
        compact
        look="neutral"
        title={hasAll ? 'None' : 'All'}
        onPress={() => select(hasAll ? [] : shots)}
      />
      {saved.length > 0 && (
        <PillButton
          compact
          look="neutral"
          title="All with a saved slice"
          onPress={() => select(saved)}
        />
      )}
    </View>
  );
}
