import type { FuelOrder } from '@gadeuk/contracts/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useIsPastDeadline } from '@/hooks/useIsPastDeadline';
import { useUnconfirmedTitle } from '@/hooks/useUnconfirmedTitle';
import { type ApiError, getErrorMessageKey } from '@/store/api-error';
import { CancelActions } from './CancelActions';
import { FuelingContent } from './FuelingContent';
import { HiddenCodeIllustration } from './HiddenCodeIllustration';
import { OrderDetailsCard } from './OrderDetailsCard';
import { ReservedContent } from './ReservedContent';

function UnconfirmedReservation({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const title = useUnconfirmedTitle();
  return (
    <ScreenScrollView>
      <ConnectionBanner />
      <EmptyState
        illustration={<HiddenCodeIllustration icon="help" />}
        title={title}
        message={t('reservation.unconfirmed.message')}
      />
      <OrderDetailsCard order={order} />
    </ScreenScrollView>
  );
}

export function ActiveReservation({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const isPastDeadline = useIsPastDeadline(Date.parse(order.expiresAt));
  const [cancelError, setCancelError] = useState<ApiError>();

  if (order.status === 'fueling') {
    return (
      <ScreenScrollView>
        <ConnectionBanner />
        {cancelError?.code === 'invalid_order_status' && (
          <Banner
            tone="tint"
            icon="information-circle"
            title={t('reservation.cancel.lostTitle')}
            message={t('reservation.cancel.lostMessage')}
          />
        )}
        <FuelingContent order={order} />
      </ScreenScrollView>
    );
  }
  if (isPastDeadline || order.reservationCode === null)
    return <UnconfirmedReservation order={order} />;
  return (
    <>
      <ScreenScrollView>
        <ConnectionBanner offlineMessage={t('reservation.offlineMessage')} />
        {cancelError && cancelError.code !== 'invalid_order_status' && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('reservation.cancel.failedTitle')}
            message={t(getErrorMessageKey(cancelError))}
          />
        )}
        <ReservedContent order={order} code={order.reservationCode} />
      </ScreenScrollView>
      <CancelActions order={order} onError={setCancelError} />
    </>
  );
}
