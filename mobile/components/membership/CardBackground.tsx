import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LOGO_DROP_PATH } from '@/components/ui/Logo';
import type { CardPalette } from '@/constants/benefit-artwork';
import { useTheme } from '@/hooks/useTheme';

/** Fills its parent with a card's gradient and watermark. */
export function CardBackground({ palette }: { palette: CardPalette }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 350 190" preserveAspectRatio="xMaxYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={palette.gradient[0]} />
            <Stop offset={1} stopColor={palette.gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={190} fill={`url(#${gradientId})`} />
        <Path
          d={LOGO_DROP_PATH}
          transform="translate(176 36) scale(3.2)"
          fill={colors[palette.accentColor]}
          opacity={0.12}
        />
      </Svg>
    </View>
  );
}
