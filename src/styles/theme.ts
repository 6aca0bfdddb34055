import { useColorScheme } from 'react-native';
import palettes from '@/config/palette.json';

export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

export const GUTTER = 16;
/** Lets a list's last row scroll clear of a toast. */
export const LIST_FOOT = { paddingBottom: 72 };

/** For components that can't take a class: icons, animated views and other libraries' views. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
