import { View } from 'react-native';
import { Icon } from './icon';

/** The tick on an item in Select mode. It shows on a card and on a picture alike. */
export function SelectionMark({ selected }: { selected: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${selected ? 'border-accent bg-accent' : 'border-secondary bg-white/30'}`}>
      {selected && <Icon name="checkmark" size={16} tone="on-fill" />}
    </View>
  );
}
