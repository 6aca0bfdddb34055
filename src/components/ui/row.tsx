import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Touchable } from './touchable';

interface RowProps extends Omit<PressableProps, 'children' | 'className'> {
  icon?: IconName;
  title: string;
  /** A second line. */
  detail?: string;
  destructive?: boolean;
  /** Sits at the row's end. A row with `onPress` holds no other control. */
  children?: ReactNode;
}

const LAYOUT = 'min-h-[52px] flex-row items-center gap-3 px-4';

export function Row({ icon, title, detail, destructive, children, ...pressable }: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={20} tone={destructive ? 'danger' : 'accent-ink'} />}
      <View className="flex-1 py-2.5">
        <Label tone={destructive ? 'danger' : pressable.disabled ? 'secondary' : 'ink'}>
          {title}
        </Label>
        {!!detail && (
          <Label variant="small" tone="secondary">
            {detail}
          </Label>
        )}
      </View>
      {children}
    </>
  );
  return pressable.onPress ? (
    <Touchable className={LAYOUT} {...pressable}>
      {content}
    </Touchable>
  ) : (
    <View className={LAYOUT} testID={pressable.testID}>
      {content}
    </View>
  );
}
