import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the figure that it illustrates is always beside it as text. */
export function ProgressBar({
  fraction,
  color = 'brand',
  trackColor = 'border',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: colors[trackColor] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
