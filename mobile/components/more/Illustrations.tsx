// The artwork of the pages that More leads to. Each is drawn in a 160 × 160 view box.
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PAYMENT_CARD_COLORS } from '@/constants/payment-card-colors';
import { useTheme } from '@/hooks/useTheme';

const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z';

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

export function ReceiptIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <G transform="rotate(-6 80 80)">
        <Path
          d="M48 40a8 8 0 0 1 8-8h48a8 8 0 0 1 8 8v88l-8-6-8 6-8-6-8 6-8-6-8 6-8-6-8 6Z"
          fill={colors.onInverse}
        />
        <Path d="M60 51h24" stroke={colors.onBrand} strokeWidth={6} />
        <Path
          d="M60 68h20m12 0h8M60 81h14m18 0h8M60 94h18"
          stroke={colors.onInverseMuted}
          strokeWidth={4}
        />
      </G>
      <Circle cx={112} cy={108} r={18} fill={colors.brand} />
      <Path d="M104 108l6 6 10-12" stroke={colors.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}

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
