import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ToastClearanceContext } from '@/components/ui';

/** Keeps toasts above a screen's bar and footer. Gives the footer's `onLayout`. */
export function useToastClearance(barHeight: number, hasFooter: boolean) {
  const clearance = useContext(ToastClearanceContext);
  const navigation = useNavigation();
  // Not state, or each screen would render a second time as it opens.
  const footerHeight = useRef(0);

  const report = useCallback(
    () => clearance.setState(barHeight + (hasFooter ? footerHeight.current : 0)),
    [clearance, barHeight, hasFooter],
  );
  useFocusEffect(report);

  return ({ nativeEvent }: LayoutChangeEvent) => {
    footerHeight.current = nativeEvent.layout.height;
    if (navigation.isFocused()) report();
  };
}
