import { createContext, use } from 'react';
import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a colour value. Views use classes, such as `bg-surface`. */
export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
