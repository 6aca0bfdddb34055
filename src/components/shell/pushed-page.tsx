import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Label } from '@/components/ui';
import { PageFrame, type PageProps } from './page-frame';

interface PushedPageProps extends PageProps {
  title: string;
  /** Takes the place of the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function PushedPage({ title, leading, actions, ...page }: PushedPageProps) {
  const navigation = useNavigation();
  const header = (
    <View className="min-h-[52px] flex-row items-center px-2">
      <View className="flex-1 flex-row">
        {leading ?? (
          <IconButton bare icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      <Label role="heading" variant="heading" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {title}
      </Label>
      <View className="flex-1 flex-row justify-end">{actions}</View>
    </View>
  );
  return <PageFrame header={header} {...page} />;
}
