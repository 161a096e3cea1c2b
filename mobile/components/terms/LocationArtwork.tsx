import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LOGO_DROP_PATH } from '@/components/ui/Logo';
import { useTheme } from '@/hooks/useTheme';

const STATION_POSITIONS = [
  { x: 42, y: 58 },
  { x: 158, y: 62 },
  { x: 132, y: 164 },
];

/** The user's position, with stations around it. */
export function LocationArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={200} height={200} viewBox="0 0 200 200">
      <Circle cx={100} cy={100} r={92} fill={colors.tint} />
      <Circle cx={100} cy={100} r={58} fill={colors.brandSoft} />
      <Circle cx={100} cy={100} r={30} fill={colors.brand} />
      <Path
        d="M112 88l-9 25-4-12-12-4Z"
        fill={colors.onBrand}
        stroke={colors.onBrand}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {STATION_POSITIONS.map(({ x, y }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Circle r={19} fill={colors.surface} stroke={colors.border} />
          <Path
            d={LOGO_DROP_PATH}
            fill={colors.brandStrong}
            transform="scale(0.34) translate(-32 -34)"
          />
        </G>
      ))}
    </Svg>
  );
}
