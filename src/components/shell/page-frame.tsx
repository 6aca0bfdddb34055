import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageBanners } from './storage-banners';
import { useToastClearance } from './use-toast-clearance';

export interface PageProps {
  /** The screen's main buttons, kept above the tab bar or the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function PageFrame({ header, footer, children }: PageProps & { header: ReactNode }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const measureFooter = useToastClearance(tabBarHeight ?? insets.bottom, !!footer);

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
      }}>
      {header}
      <StorageBanners />
      <View className="flex-1">{children}</View>
      {!!footer && (
        <View className="gap-2 px-4 pb-3 pt-2" onLayout={measureFooter}>
          {footer}
        </View>
      )}
    </View>
  );
}
