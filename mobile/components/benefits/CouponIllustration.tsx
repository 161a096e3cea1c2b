import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { IllustrationFrame } from '@/components/ui/IllustrationFrame';
import { useTheme } from '@/hooks/useTheme';

export function CouponIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <G transform="rotate(-10 80 84)">
        <Path
          d="M40 56h80a8 8 0 0 1 8 8v11a9 9 0 0 0 0 18v11a8 8 0 0 1-8 8H40a8 8 0 0 1-8-8V93a9 9 0 0 0 0-18V64a8 8 0 0 1 8-8Z"
          fill={colors.brand}
        />
        <Path d="M104 64v42" stroke={colors.onBrandMuted} strokeWidth={2} strokeDasharray="3 6" />
        <G stroke={colors.onBrand} strokeWidth={4}>
          <Path d="M83 71 61 97" />
          <Circle cx={62} cy={75} r={4.5} />
          <Circle cx={82} cy={93} r={4.5} />
        </G>
      </G>
    </IllustrationFrame>
  );
}
