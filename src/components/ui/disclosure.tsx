import { View } from 'react-native';
import { Icon } from './icon';
import { Label } from './label';

/** Ends a row that leads somewhere, with its current value if it has one. */
export function Disclosure({ value }: { value?: string }) {
  return (
    <View className="max-w-[45%] flex-row items-center gap-1">
      {!!value && (
        <Label tone="secondary" numberOfLines={1} className="shrink">
          {value}
        </Label>
      )}
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </View>
  );
}
