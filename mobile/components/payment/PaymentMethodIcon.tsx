import type { PaymentMethodKind } from '@gadeuk/contracts/payments';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PAYMENT_CARD_COLORS } from '@/constants/payment-card-colors';

/** A miniature card or wallet. */
export function PaymentMethodIcon({ kind }: { kind: PaymentMethodKind }): ReactNode {
  if (kind === 'wallet') {
    return (
      <View className="h-8 w-12 items-center justify-center rounded-md bg-brand">
        <Icon name="wallet" size={18} color="onBrand" />
      </View>
    );
  }
  return (
    <View
      className="h-8 w-12 justify-between rounded-md p-1.5"
      style={{ backgroundColor: PAYMENT_CARD_COLORS.gradientStart }}
    >
      <View
        className="h-2 w-2.5 rounded-sm"
        style={{ backgroundColor: PAYMENT_CARD_COLORS.chip }}
      />
      <View className="h-0.5 w-6 rounded-full bg-onInverseMuted" />
    </View>
  );
}
