import type { FuelOrder } from '@gadeuk/contracts/orders';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenQueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useChangeEffect } from '@/hooks/useChangeEffect';
import { useReservation } from '@/hooks/useReservation';
import { useStatusAnnouncement } from '@/hooks/useStatusAnnouncement';
import { playHaptic } from '@/utils/haptics';
import { ActiveReservation } from './ActiveReservation';
import { EndedReservation } from './EndedReservation';

function ReservationSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row gap-1.5 pb-5">
        <SkeletonBlock className="h-1.5 flex-1 rounded-full" />
        <SkeletonBlock className="h-1.5 flex-1 rounded-full" />
        <SkeletonBlock className="h-1.5 flex-1 rounded-full" />
      </View>
      <SkeletonBlock className="h-60 rounded-panel" />
      <SkeletonBlock className="h-[70px] rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
    </Skeleton>
  );
}

function ReservationContent({ order }: { order: FuelOrder }): ReactNode {
  const { status } = order;
  useStatusAnnouncement(status);
  useChangeEffect(status, () => {
    if (status === 'completed') playHaptic('success');
  });

  if (status === 'completed') return <Redirect href={`/receipt/${order.id}`} />;
  if (status === 'cancelled' || status === 'expired')
    return <EndedReservation order={order} status={status} />;
  return <ActiveReservation order={order} />;
}

export function ReservationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useReservation(id);

  return (
    <Screen>
      <Header
        title={t('reservation.title')}
        trailing={
          <IconButton
            icon="help-circle-outline"
            label={t('reservation.help')}
            color="onBar"
            onPress={() => router.navigate('/support')}
          />
        }
      />
      <ScreenQueryContent query={orderQuery} skeleton={<ReservationSkeleton />}>
        {(order) => <ReservationContent order={order} />}
      </ScreenQueryContent>
    </Screen>
  );
}
