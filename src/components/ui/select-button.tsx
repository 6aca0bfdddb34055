import { IconButton } from './icon-button';
import { PillButton } from './pill-button';
import type { Selection } from './use-selection';
import { useIsCramped } from './use-is-cramped';

/** Starts and ends Select mode. It shrinks to an icon rather than break the screen's long title. */
export function SelectButton({ selection: { ids, select, end } }: { selection: Selection }) {
  const title = ids ? 'Cancel' : 'Select';
  const onPress = ids ? end : () => select([]);
  return useIsCramped() ? (
    <IconButton icon={ids ? 'close' : 'checkmark-done-outline'} label={title} onPress={onPress} />
  ) : (
    <PillButton compact look="neutral" title={title} onPress={onPress} />
  );
}
