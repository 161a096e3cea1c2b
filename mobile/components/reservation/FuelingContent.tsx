import { type FuelOrder, sumDiscountLines } from '@gadeuk/contracts/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '@/components/ui/AmountRow';
import { Entrance } from '@/components/ui/Entrance';
import { Note } from '@/components/ui/Note';
import { PulsingDrop } from '@/components/ui/PulsingDrop';
import { Text } from '@/components/ui/Text';
import { groupDigits } from '@/utils/format';
import { getFuelingTitle } from '@/utils/order-labels';
import { OrderDetailsCard } from './OrderDetailsCard';
import { ReservationSteps } from './ReservationSteps';

function CodeRow({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('reservation.codeLabel', { digits: groupDigits(code, 1) })}>
      <View aria-hidden>
        <AmountRow label={t('reservation.details.code')} value={groupDigits(code, 3)} />
      </View>
    </View>
  );
}

export function FuelingContent({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const discountAmount = sumDiscountLines(order.discountLines);
  return (
    <>
      <ReservationSteps status="fueling" />
      <View className="items-center gap-1 rounded-panel bg-inverse px-4 py-7">
        <Entrance initialScale={0.7}>
          <PulsingDrop size={196} />
        </Entrance>
        <Text
          role="heading"
          size="title"
          weight="bold"
          color="onInverse"
          className="mt-3 text-center"
        >
          {getFuelingTitle(order, t)}
        </Text>
        <Text color="onInverseMuted" className="text-center">
          {t('reservation.fueling.message')}
        </Text>
      </View>
      <OrderDetailsCard order={order}>
        {order.reservationCode !== null && <CodeRow code={order.reservationCode} />}
        {discountAmount > 0 && (
          <AmountRow
            label={t(`reservation.details.${order.fullTank ? 'maxDiscount' : 'discount'}`)}
            value={t('order.won', { amount: -discountAmount })}
            valueColor="success"
          />
        )}
      </OrderDetailsCard>
      <Note icon="shield-checkmark-outline" text={t('reservation.fueling.note')} />
    </>
  );
}
