import { useRef } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useFirstTaps } from './use-first-taps';

/** A browser turns the end of a long press into a click, on the menu that has opened under it. */
function useLongPress(onLongPress: PressableProps['onLongPress']): PressableProps {
  const hasFired = useRef(false);
  if (!onLongPress) return {};
  return {
    onTouchStart: () => (hasFired.current = false),
    onLongPress(event) {
      hasFired.current = true;
      onLongPress(event);
    },
    onTouchEnd: event => hasFired.current && event.preventDefault(),
  };
}

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable(props: PressableProps) {
  const { className = '', disabled, onPress, onLongPress, ...rest } = props;
  return (
    <Pressable
      role="button"
      // Android enables a view again only when told `false` outright.
      disabled={!!disabled}
      className={`active:opacity-60 ${className}`}
      onPress={useFirstTaps(onPress, props['aria-label'])}
      {...useLongPress(onLongPress)}
      {...rest}
    />
  );
}
