import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { type ColorName, usePalette } from '@/styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: whatever holds an icon carries the words. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
