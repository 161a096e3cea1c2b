import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { IllustrationFrame } from '@/components/ui/IllustrationFrame';
import { useTheme } from '@/hooks/useTheme';

export function ReceiptIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <G transform="rotate(-6 80 80)">
        <Path
          d="M48 40a8 8 0 0 1 8-8h48a8 8 0 0 1 8 8v88l-8-6-8 6-8-6-8 6-8-6-8 6-8-6-8 6Z"
          fill={colors.onInverse}
        />
        <Path d="M60 51h24" stroke={colors.onBrand} strokeWidth={6} />
        <Path
          d="M60 68h20m12 0h8M60 81h14m18 0h8M60 94h18"
          stroke={colors.onInverseMuted}
          strokeWidth={4}
        />
      </G>
      <Circle cx={112} cy={108} r={18} fill={colors.brand} />
      <Path d="M104 108l6 6 10-12" stroke={colors.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
