import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, TEXT_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { TextProps } from './Text';

interface ThemedTextInputProps
  extends TextInputProps, Pick<TextProps, 'size' | 'weight' | 'color'> {
  ref?: Ref<NativeTextInput>;
}

/** It has no `lineHeight`, with which iOS draws a single line below the centre. */
export function TextInput({
  size = 'body',
  weight = 'regular',
  color = 'text',
  style,
  ...props
}: ThemedTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={1.5}
      style={[
        {
          fontFamily: FONT_FAMILIES[weight],
          fontSize: TEXT_SIZES[size].fontSize,
          color: colors[color],
        },
        style,
      ]}
      {...props}
    />
  );
}
