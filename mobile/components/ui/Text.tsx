import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, FONT_FAMILIES, TEXT_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Body text scales to 200%. Large text stops at this size, as the platforms' own titles do. */
const MAX_SCALED_FONT_SIZE = 40;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  /** Equal digit widths, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxScale = Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / TEXT_SIZES[size].fontSize));
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[
        TEXT_SIZES[size],
        { fontFamily: FONT_FAMILIES[weight], color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
