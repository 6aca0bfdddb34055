import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The platforms' own switches are under 44 high, and their touch area can't be enlarged. */
export const Toggle = memo(function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`h-11 justify-center ${disabled ? 'opacity-40' : ''}`}>
      <View
        className={`h-7 w-12 flex-row rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-secondary'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-on-fill" />
        </Animated.View>
      </View>
    </Touchable>
  );
});
