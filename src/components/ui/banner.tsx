import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Spoken } from './spoken';
import { TextButton } from './text-button';

const ICONS = {
  'accent-ink': 'information-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  tone?: keyof typeof ICONS;
  message: string;
  actions?: { title: string; onPress(): void }[];
}

/** A lasting notice above a screen's content. It brings its own gutters. */
export function Banner({ tone = 'accent-ink', message, actions = [] }: BannerProps) {
  return (
    <Spoken alert text={message} className="mx-4 mb-2 rounded-card bg-card px-4 pt-3">
      <View className="flex-row gap-2.5">
        <Icon name={ICONS[tone]} size={20} tone={tone} />
        <Label variant="small" className="flex-1">
          {message}
        </Label>
      </View>
      <View className="-mr-2 min-h-3 flex-row flex-wrap justify-end gap-x-2">
        {actions.map(action => (
          <TextButton key={action.title} compact {...action} />
        ))}
      </View>
    </Spoken>
  );
}
