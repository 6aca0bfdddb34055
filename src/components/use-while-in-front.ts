import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

type Subscribe = (onChange: () => void) => () => void;

/** Follows a store only while the screen is in front, so that covered screens slow nothing down. */
export function useWhileInFront<Value>(subscribe: Subscribe, read: () => Value): Value {
  const navigation = useNavigation();
  const subscribeInFront = useCallback<Subscribe>(
    onChange => {
      const stops = [
        subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeInFront, read);
}
