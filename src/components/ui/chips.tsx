import { View } from 'react-native';
import { PillButton } from './pill-button';

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of pills, of which one is chosen. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map(option => (
        <PillButton
          key={option.title}
          compact
          role="radio"
          aria-checked={option.value === value}
          look={option.value === value ? 'primary' : 'neutral'}
          title={option.title}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
