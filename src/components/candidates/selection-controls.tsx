import { useWindowDimensions, View } from 'react-native';
import { IconButton, Label, PillButton, TextButton } from '@/components/ui';
import type { CandidateFilter } from '@/domain/candidates';
import type { Screenshot } from '@/domain/screenshot';
import { type Choice, choicesUnder } from './choices';

/** The screen width that the header needs, at normal text size, to spell out "Select". */
const ROOMY_HEADER = 340;

export function SelectButton({ onPress }: { onPress(): void }) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_HEADER ? (
    <IconButton icon="checkmark-circle-outline" label="Select" onPress={onPress} />
  ) : (
    <PillButton compact look="neutral" title="Select" onPress={onPress} />
  );
}

interface SelectionCountProps {
  selected: readonly Screenshot[];
  total: number;
  /** The long-press menu's button, for a keyboard or a screen reader. */
  onPreview(shot: Screenshot): void;
  onToggleAll(): void;
}

/** Takes the place of the filters in Select mode. */
export function SelectionCount({ selected, total, onPreview, onToggleAll }: SelectionCountProps) {
  const only = selected.length === 1 && selected[0];
  return (
    <View className="-mr-1 flex-row items-center">
      <Label variant="strong" aria-live="polite" className="flex-1">
        {selected.length} selected
      </Label>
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
