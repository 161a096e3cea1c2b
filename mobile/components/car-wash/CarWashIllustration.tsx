import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO_DROP_PATH } from '@/components/ui/Logo';
import { WATER_COLOR } from '@/constants/benefit-artwork';
import { useTheme } from '@/hooks/useTheme';

const SPARKLES_PATH =
  'M126 22q2 14 16 16-14 2-16 16-2-14-16-16 14-2 16-16Zm-21-6q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8Zm41 37q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7Z';

export function CarWashIllustration({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 168 168">
      <Circle cx={84} cy={84} r={84} fill={colors.tint} />
      <Path d="M47 84l9-22q3-8 12-8h32q9 0 12 8l9 22Z" fill={colors.text} />
      <Path d="M57 79l6-15q1-3 5-3h32q4 0 5 3l6 15Z" fill={colors.tint} />
      <Rect x={35} y={72} width={14} height={8} rx={4} fill={colors.text} />
      <Rect x={119} y={72} width={14} height={8} rx={4} fill={colors.text} />
      <Rect x={39} y={80} width={90} height={35} rx={12} fill={colors.text} />
      <Rect x={45} y={106} width={17} height={18} rx={5} fill={colors.text} />
      <Rect x={106} y={106} width={17} height={18} rx={5} fill={colors.text} />
      <Circle cx={55} cy={96} r={6.5} fill={colors.brand} />
      <Circle cx={113} cy={96} r={6.5} fill={colors.brand} />
      <Path
        d="M73 100q11 7 22 0"
        fill="none"
        stroke={colors.tint}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d={SPARKLES_PATH} fill={colors.brandStrong} />
      <Path d={LOGO_DROP_PATH} transform="translate(26 36) scale(0.34)" fill={WATER_COLOR} />
      <Path d={LOGO_DROP_PATH} transform="translate(50 24) scale(0.22)" fill={WATER_COLOR} />
    </Svg>
  );
}
