import type { FuelOrder } from '@gadeuk/contracts/orders';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { PulsingDrop } from '@/components/ui/PulsingDrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsPastDeadline } from '@/hooks/useIsPastDeadline';
import { useStatusAnnouncement } from '@/hooks/useStatusAnnouncement';
import { useUnconfirmedTitle } from '@/hooks/useUnconfirmedTitle';
import { getFuelingTitle, getOrderLabel } from '@/utils/order-labels';
import { CountdownBadge } from './Countdown';
import { ReservationCode } from './ReservationCode';

function CodeSummary({ order, code }: { order: FuelOrder; code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-start gap-2">
        <Text weight="semibold" color="onBrand" className="flex-1">
          {order.station.name} · {getOrderLabel(order, t)}
        </Text>
        <CountdownBadge expiresAt={order.expiresAt} />
      </View>
      <View className="flex-row items-center justify-between">
        <ReservationCode code={code} color="onBrand" maxFontSize={52} reservedWidth={60} />
        <Icon name="chevron-forward" color="onBrand" />
      </View>
      <Text size="caption" color="onBrandMuted">
        {t(`reservation.prompts.${order.station.isSelf ? 'self' : 'attended'}`)}
      </Text>
    </>
  );
}

function StatusSummary({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const unconfirmedTitle = useUnconfirmedTitle();
  const isFueling = order.status === 'fueling';
  return (
    <View className="flex-row items-center gap-3">
      {isFueling ? <PulsingDrop size={72} /> : <IconCircle name="time" tone="brand" />}
      <View className="flex-1 gap-0.5">
        <Text size="label" weight="bold" color="onInverse">
          {isFueling ? getFuelingTitle(order, t) : unconfirmedTitle}
        </Text>
        <Text size="caption" color="onInverseMuted">
          {order.station.name} · {getOrderLabel(order, t)}
        </Text>
      </View>
      <Icon name="chevron-forward" color="onInverseMuted" />
    </View>
  );
}

/** The active order on Home. */
export function ActiveOrderCard({ order }: { order: FuelOrder }): ReactNode {
  const isPastDeadline = useIsPastDeadline(Date.parse(order.expiresAt));
  const code = order.status === 'reserved' && !isPastDeadline ? order.reservationCode : null;
  useStatusAnnouncement(order.status);

  return (
    <Touchable
      className={clsx('rounded-card p-4', code ? 'bg-brand' : 'bg-inverse')}
      onPress={() => router.navigate(`/reservation/${order.id}`)}
    >
      {code ? <CodeSummary order={order} code={code} /> : <StatusSummary order={order} />}
    </Touchable>
  );
}
