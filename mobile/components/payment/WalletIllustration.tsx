import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { IllustrationFrame } from '@/components/ui/IllustrationFrame';
import { PAYMENT_CARD_COLORS } from '@/constants/payment-card-colors';
import { useTheme } from '@/hooks/useTheme';

export function WalletIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <G transform="rotate(-12 76 62)">
        <Rect
          x={44}
          y={38}
          width={68}
          height={46}
          rx={7}
          fill={PAYMENT_CARD_COLORS.gradientStart}
        />
        <Rect x={53} y={46} width={13} height={10} rx={2.5} fill={PAYMENT_CARD_COLORS.chip} />
      </G>
      <Rect x={38} y={64} width={86} height={58} rx={12} fill={colors.brand} />
      <Path
        d="M128 84v18a3 3 0 0 1-3 3h-19a12 12 0 0 1 0-24h19a3 3 0 0 1 3 3Z"
        fill={colors.onBrand}
      />
      <Circle cx={107} cy={93} r={4} fill={colors.brand} />
    </IllustrationFrame>
  );
}
