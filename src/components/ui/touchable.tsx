import { Pressable, type PressableProps } from 'react-native';
import { useFirstTaps } from './use-first-taps';

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({ className = '', disabled, onPress, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      // Android enables a view again only when told `false` outright.
      disabled={!!disabled}
      className={`active:opacity-60 ${className}`}
      onPress={useFirstTaps(onPress, props['aria-label'])}
      {...props}
    />
  );
}
