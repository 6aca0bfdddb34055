import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Label } from '@/components/ui';
import { PageFrame, type PageProps } from './page-frame';

interface TabPageProps extends PageProps {
  title: string;
  subtitle: string;
  /** Buttons before the gear. */
  actions?: ReactNode;
}

const SettingsButton = memo(function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
});

export function TabPage({ title, subtitle, actions, ...page }: TabPageProps) {
  const header = (
    <View className="pb-2 pl-4 pr-3 pt-2">
      <View className="flex-row items-center">
        <Label role="heading" variant="title" maxFontSizeMultiplier={1.3} className="flex-1">
          {title}
        </Label>
        <View className="flex-row items-center gap-0.5">
          {actions}
          <SettingsButton />
        </View>
      </View>
      <Label
        variant="small"
        tone="secondary"
        maxFontSizeMultiplier={1.5}
        className="-mt-1.5 self-start">
        {subtitle}
      </Label>
    </View>
  );
  return <PageFrame header={header} {...page} />;
}
