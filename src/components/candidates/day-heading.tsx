import { View } from 'react-native';
import { Label, type Selection, TextButton } from '@/components/ui';
import type { Day } from '@/domain/candidates';
import { TILE_GAP } from './candidate-tile';
import { useDayName } from './use-day-name';

interface DayHeadingProps {
  day: Day;
  selectedIds: Selection['ids'];
  onToggle: Selection['toggle'];
}

export function DayHeading({ day, selectedIds, onToggle }: DayHeadingProps) {
  const name = useDayName(day.startsAt);
  const verb = day.assetIds.every(id => selectedIds?.has(id)) ? 'Deselect' : 'Select';
  return (
    <View
      className="min-h-11 flex-row items-center justify-between"
      style={{ paddingLeft: TILE_GAP / 2 }}>
      <Label role="heading" variant="smallStrong" tone="secondary" className="shrink">
        {name}
      </Label>
      {selectedIds && (
        <TextButton
          compact
          title={`${verb} day`}
          aria-label={`${verb} day, ${name}`}
          onPress={() => onToggle(day.assetIds)}
        />
      )}
    </View>
  );
}
