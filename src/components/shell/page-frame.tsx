import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastClearanceContext } from '@/components/ui';
import { StorageBanners } from './storage-banners';

export interface PageProps {
  /** The screen's main buttons, kept above the tab bar or the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function PageFrame({ header, footer, children }: PageProps & { header: ReactNode }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const setToastClearance = useContext(ToastClearanceContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const clearance = (tabBarHeight ?? insets.bottom) + (footer ? footerHeight : 0);
  useFocusEffect(useCallback(() => setToastClearance(clearance), [clearance, setToastClearance]));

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
        <View
          className="gap-2 px-4 pb-3 pt-2"
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      )}
    </View>
  );
}
