import { View } from 'react-native';
import { Label, PillButton, TextButton } from '@/components/ui';
import type { CandidateFilter } from '@/domain/candidates';
import { type Choice, choicesUnder } from './choices';

interface SelectionCountProps {
  count: number;
  total: number;
  onToggleAll(): void;
}

/** Takes the place of the filters in Select mode. */
export function SelectionCount({ count, total, onToggleAll }: SelectionCountProps) {
  return (
    <View className="-mr-1 flex-row items-center justify-between">
      <Label variant="strong" aria-live="polite" className="shrink">
        {count} selected
      </Label>
      <TextButton
        compact
        title={count === total ? 'Deselect all' : 'Select all'}
        onPress={onToggleAll}
      />
    </View>
  );
}

interface SelectionChoicesProps {
  filter: CandidateFilter;
  disabled: boolean;
  onChoose(decision: Choice['value']): void;
}

export function SelectionChoices({ filter, disabled, onChoose }: SelectionChoicesProps) {
  return (
    <View className="flex-row gap-2">
      {choicesUnder(filter).map(({ value, title, destructive }) => (
        <PillButton
          key={value}
          grow
          title={title}
          look={destructive ? 'danger' : 'neutral'}
          disabled={disabled}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}
