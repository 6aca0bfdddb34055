import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({ className = '', disabled, ...props }: PressableProps) {
  // Android enables a view again only when told `false` outright.
  return (
    <Pressable
      role="button"
      disabled={!!disabled}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}
