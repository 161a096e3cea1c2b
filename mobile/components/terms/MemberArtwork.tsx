import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SPARKLE_PATH } from '@/components/ui/IllustrationFrame';
import { LOGO_DROP_PATH } from '@/components/ui/Logo';
import { useTheme } from '@/hooks/useTheme';

/** The logo's drop with a check mark. */
export function MemberArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={200} height={152} viewBox="0 0 200 152">
      <Circle cx={100} cy={76} r={74} fill={colors.tint} />
      <G transform="translate(52 24) scale(1.5)">
        <Path d={LOGO_DROP_PATH} fill={colors.brand} />
        <Path
          d="M22 40l7.5 7.5L43 33"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Path d={SPARKLE_PATH} fill={colors.brandStrong} transform="translate(166 26) scale(1.4)" />
      <Path d={SPARKLE_PATH} fill={colors.success} transform="translate(26 110)" />
      <Circle cx={28} cy={30} r={4} fill={colors.brand} />
      <Circle cx={184} cy={112} r={3} fill={colors.success} />
    </Svg>
  );
}
