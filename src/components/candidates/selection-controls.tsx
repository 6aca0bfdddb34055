import { View } from 'react-native';
import { Label, PillButton, Spoken, TextButton } from '@/components/ui';
import type { CandidateFilter } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';
import { type Choice, choicesUnder } from './choices';

interface SelectionCountProps {
  selected: readonly Screenshot[];
  total: number;
  /** The long-press menu's button, for a keyboard or a screen reader. */
  onPreview(shot: Screenshot): void;
  onToggleAll(): void;
}

/** Takes the place of the filters in Select mode. */
export function SelectionCount({ selected, total, onPreview, onToggleAll }: SelectionCountProps) {
  const count = `${selected.length} selected`;
  const only = selected.length === 1 && selected[0];
  return (
    <View className="-mr-1 flex-row flex-wrap items-center justify-end">
      <Spoken text={count} className="grow">
        <Label variant="strong" maxFontSizeMultiplier={1.3}>
          {count}
        </Label>
      </Spoken>
      {only && <TextButton compact title="Preview" onPress={() => onPreview(only)} />}
      <TextButton
        compact
        title={selected.length === total ? 'Deselect all' : 'Select all'}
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
