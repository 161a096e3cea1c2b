import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { IllustrationFrame } from '@/components/ui/IllustrationFrame';
import { useTheme } from '@/hooks/useTheme';

export function BellIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <G transform="rotate(10 80 80)">
        <Circle cx={80} cy={113} r={12} fill={colors.text} />
        <Circle cx={80} cy={38} r={6} fill={colors.brand} />
        <Path
          d="M80 40c17 0 28 13 28 30 0 19 4 26 10 32 3 4 1 9-4 9H46c-5 0-7-5-4-9 6-6 10-13 10-32 0-17 11-30 28-30Z"
          fill={colors.brand}
        />
        <Path
          d="M63 72c0-9 4-16 11-19"
          stroke={colors.onInverse}
          strokeOpacity={0.7}
          strokeWidth={4}
        />
      </G>
    </IllustrationFrame>
  );
}
