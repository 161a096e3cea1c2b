import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { LOGO_DROP_PATH } from '@/components/ui/Logo';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CardsIllustrationProps {
  badgeIcon: IconName;
  badgeTone?: Tone;
}

/** Two fanned cards, with a badge that tells the state. */
export function CardsIllustration({
  badgeIcon,
  badgeTone = 'onBrand',
}: CardsIllustrationProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={168} height={168} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors.tint} />
        <G transform="rotate(-16 84 84)">
          <Rect x={34} y={42} width={100} height={62} rx={10} fill={colors.text} />
        </G>
        <G transform="rotate(4 84 84)">
          <Rect x={32} y={60} width={104} height={64} rx={10} fill={colors.brand} />
          <Path d={LOGO_DROP_PATH} transform="translate(39 67) scale(0.36)" fill={colors.onBrand} />
          <Path
            d="M45 111h12m8 0h12m8 0h12"
            stroke={colors.onBrand}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      <View className="absolute bottom-3 right-1 rounded-full border-4 border-background">
        <IconCircle name={badgeIcon} tone={badgeTone} diameter={48} />
      </View>
    </View>
  );
}
