import { type PressableProps, View } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'className'> {
  icon: IconName;
  label: string;
  tone?: ColorName;
  /** Without the disc behind it. */
  bare?: boolean;
}

export function IconButton({ icon, label, tone, bare, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${props.disabled ? 'opacity-40' : ''}`}
      {...props}>
      {bare ? (
        <Icon name={icon} size={24} tone={tone} />
      ) : (
        <View className="h-9 w-9 items-center justify-center rounded-full bg-chip">
          <Icon name={icon} size={20} tone={tone} />
        </View>
      )}
    </Touchable>
  );
}
