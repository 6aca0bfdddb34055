import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While a mode such as Select is active, Android's Back ends it instead of leaving the screen. */
export function useBackToEnd(end: () => void, isActive = true): void {
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        end();
        return true;
      });
      return () => subscription.remove();
    }, [end, isActive]),
  );
}
