import { memo } from 'react';
import { View } from 'react-native';
import { PillButton, SelectionMark, Touchable, useIsCramped } from '@/components/ui';
import type { Screenshot } from '@/domain/screenshot';
import { BandedThumbnail } from './banded-thumbnail';
import { SavedStatus } from './saved-status';
import type { SlicesOf } from './use-saved-slices';

const THUMBNAIL = { width: 60, height: 104 };
const SMALL_THUMBNAIL = { width: 40, height: 70 };

interface PendingRowProps {
  shot: Screenshot;
  slicesOf: SlicesOf;
  /** Undefined outside Select mode. */
  selected: boolean | undefined;
  onPress(shot: Screenshot): void;
  onLongPress(shot: Screenshot): void;
  onRestore(shots: Screenshot[]): void;
}

export const PendingRow = memo(function PendingRow(props: PendingRowProps) {
  const { shot, slicesOf, selected, onPress, onLongPress, onRestore } = props;
  const size = useIsCramped() ? SMALL_THUMBNAIL : THUMBNAIL;
  const slices = slicesOf(shot);
  const isSelecting = selected !== undefined;

  return (
    <View
      testID={`pending-${shot.assetId}`}
      className="mx-4 mb-2 flex-row items-center rounded-card bg-card pr-2.5">
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        accessibilityHint={isSelecting ? undefined : 'Shows the whole original'}
        className="flex-1 flex-row items-center gap-3 rounded-card py-2 pl-2 pr-1"
        onPress={() => onPress(shot)}
        onLongPress={() => onLongPress(shot)}>
        <BandedThumbnail shot={shot} slices={slices} {...size} />
        <SavedStatus shot={shot} slices={slices} />
        {isSelecting && <SelectionMark selected={selected} />}
      </Touchable>
      {!isSelecting && (
        <PillButton compact look="neutral" title="Restore" onPress={() => onRestore([shot])} />
      )}
    </View>
  );
});
