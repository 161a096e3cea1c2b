import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { PAYMENT_CARD_COLORS } from '@/constants/payment-card-colors';
import { maskCardNumber } from '@/utils/payment-card-form';

const WIDTH = 256;
const HEIGHT = 152;
const EMPTY_NUMBER = '•••• •••• •••• ••••';

/** Decorative: it mirrors the form's fields as the user types. */
export function PaymentCardPreview({
  number,
  expiry,
}: {
  number: string;
  expiry: string;
}): ReactNode {
  const gradientId = useId();
  const maskedNumber = maskCardNumber(number);
  return (
    <View aria-hidden className="self-center overflow-hidden rounded-2xl">
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={PAYMENT_CARD_COLORS.gradientStart} />
            <Stop offset="1" stopColor={PAYMENT_CARD_COLORS.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <Circle cx={236} cy={4} r={92} fill={PAYMENT_CARD_COLORS.highlight} />
        <Circle cx={236} cy={4} r={56} fill={PAYMENT_CARD_COLORS.highlight} />
        <Rect x={20} y={20} width={36} height={27} rx={6} fill={PAYMENT_CARD_COLORS.chip} />
        <Path
          d="M20 29h12M20 38h12M44 29h12M44 38h12M32 20v27M44 20v27"
          stroke={PAYMENT_CARD_COLORS.chipLine}
        />
      </Svg>
      <View className="absolute bottom-4 left-5 gap-4">
        <Text size="label" weight="bold" color="onInverse" allowFontScaling={false} isTabular>
          {maskedNumber + EMPTY_NUMBER.slice(maskedNumber.length)}
        </Text>
        <Text size="caption" weight="semibold" color="onInverseMuted" allowFontScaling={false}>
          {expiry || 'MM/YY'}
        </Text>
      </View>
    </View>
  );
}
