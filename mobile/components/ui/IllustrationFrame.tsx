import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

/** A four-pointed star with a radius of 10, centred on the origin. */
export const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z';

/** The disc and the sparkles of an empty state's artwork, in a 160 × 160 view box. */
export function IllustrationFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={160} height={160} viewBox="0 0 160 160">
      <Circle cx={80} cy={80} r={80} fill={colors.tint} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
      <Path d={SPARKLE_PATH} transform="translate(131 42)" fill={colors.brandStrong} />
      <Path d={SPARKLE_PATH} transform="translate(26 108) scale(0.6)" fill={colors.brandStrong} />
    </Svg>
  );
}
