import type { NativeSyntheticEvent } from 'react-native';

/** Props for a view that answers a hardware keyboard. Other keys keep their usual job. */
export function onKeys(actions: Record<string, () => void>) {
  return {
    tabIndex: 0 as const,
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const action = actions[event.nativeEvent.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
