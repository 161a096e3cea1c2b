import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  isTabular?: boolean;
}

export function Badge({ label, tone = 'tint', isTabular }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View className="rounded-full px-2.5 py-1" style={{ backgroundColor: colors[background] }}>
      <Text
        size="footnote"
        weight="semibold"
        color={foreground}
        isTabular={isTabular}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  );
}
