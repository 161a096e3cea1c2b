import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IllustrationFrame } from '@/components/ui/IllustrationFrame';
import { useTheme } from '@/hooks/useTheme';

export function PointsIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Circle cx={84} cy={85} r={40} fill={colors.onBrandMuted} />
      <Circle cx={78} cy={80} r={40} fill={colors.brand} />
      <Circle
        cx={78}
        cy={80}
        r={31}
        stroke={colors.onInverse}
        strokeOpacity={0.6}
        strokeWidth={2}
      />
      <Path d="M69 97V64h11a10 10 0 0 1 0 21H69" stroke={colors.onBrand} strokeWidth={7} />
    </IllustrationFrame>
  );
}
