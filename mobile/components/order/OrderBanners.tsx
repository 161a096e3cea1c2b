import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { useCandidateStations } from '@/hooks/useCandidateStations';
import { selectActiveOrder } from '@/store/active-order';
import type { ApiError } from '@/store/api-error';
import { cartChanged } from '@/store/cart';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { OrderForm } from '@/utils/order-form';
import {
  findCurrentStation,
  isStationAmbiguous,
  isStationError,
  listCloseStations,
} from '@/utils/order-station';

function ActiveOrderBanner(): ReactNode {
  const { t } = useTranslation();
  const order = useAppSelector(selectActiveOrder);
  if (order?.status !== 'reserved') return null;
  return (
    <Banner
      tone="tint"
      icon="ticket-outline"
      title={t('order.activeOrder.title')}
      action={{
        label: t('order.activeOrder.action'),
        onPress: () => router.replace(`/reservation/${order.id}`),
      }}
    />
  );
}

/** Shown when the user is at a station other than the form's, as after a late position fix. */
function CurrentStationBanner({
  form,
  onChangeStation,
}: Omit<OrderBannersProps, 'quoteError'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const context = useCandidateStations(form.fuelType).data;
  if (!context || listCloseStations(context).some(({ id }) => id === form.stationId)) return null;

  if (isStationAmbiguous(context)) {
    return (
      <Banner
        tone="tint"
        icon="location"
        title={t('order.station.ambiguousTitle')}
        action={{ label: t('order.station.chooseAnother'), onPress: onChangeStation }}
      />
    );
  }
  const station = findCurrentStation(context);
  if (!station) return null;
  return (
    <Banner
      tone="tint"
      icon="location"
      title={t('order.station.currentTitle', { name: station.name })}
      action={{
        label: t('order.station.switch'),
        onPress: () => dispatch(cartChanged({ stationId: station.id })),
      }}
    />
  );
}

interface OrderBannersProps {
  form: OrderForm;
  quoteError: ApiError | undefined;
  onChangeStation: () => void;
}

export function OrderBanners({ form, quoteError, onChangeStation }: OrderBannersProps): ReactNode {
  const { t } = useTranslation();
  const stationErrorTitle =
    form.fuelType && quoteError?.code === 'fuel_type_unavailable'
      ? t('order.station.fuelNotSoldTitle', { fuel: t(`common.fuelTypes.${form.fuelType}`) })
      : t('order.station.unavailableTitle');
  return (
    <>
      <ConnectionBanner offlineMessage={t('order.offlineMessage')} />
      <ActiveOrderBanner />
      <CurrentStationBanner form={form} onChangeStation={onChangeStation} />
      {quoteError && isStationError(quoteError) && (
        <Banner
          tone="danger"
          icon="remove-circle-outline"
          title={stationErrorTitle}
          action={{ label: t('order.station.chooseAnother'), onPress: onChangeStation }}
        />
      )}
    </>
  );
}
