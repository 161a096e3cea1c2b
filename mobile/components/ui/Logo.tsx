import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The outline of the drop, in a 64 × 64 view box. */
export const LOGO_DROP_PATH = 'M32 3C42 16 55 27 55 40a23 22 0 0 1-46 0C9 27 22 16 32 3Z';

interface LogoProps {
  size: number;
  dropColor?: ColorName;
  gaugeColor?: ColorName;
}

export function Logo({ size, dropColor = 'onBrand', gaugeColor = 'brand' }: LogoProps): ReactNode {
  const { colors } = useTheme();
  const gaugeProps = { fill: 'none', stroke: colors[gaugeColor], strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={LOGO_DROP_PATH} fill={colors[dropColor]} />
      <Path d="M18.5 43a13.5 13.5 0 0 1 27 0" strokeWidth={4} {...gaugeProps} />
      <Path d="M32 45l7-6" strokeWidth={3.4} {...gaugeProps} />
      <Circle cx={32} cy={45} r={3.6} fill={colors[gaugeColor]} />
    </Svg>
  );
}
