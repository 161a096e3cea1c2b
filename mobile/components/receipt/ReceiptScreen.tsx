import { type FuelOrder, isActiveOrderStatus } from '@gadeuk/contracts/orders';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { FieldError } from '@/components/ui/FieldError';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { useLanguage } from '@/hooks/useLanguage';
import { useReceiptOrder } from '@/hooks/useReceiptOrder';
import { useServices } from '@/hooks/useServices';
import { navigateBack, navigateHome } from '@/utils/navigation';
import { buildReceiptRows, formatReceiptText } from '@/utils/receipt-rows';
import { PaymentTimeline } from './PaymentTimeline';
import { ReceiptBreakdown } from './ReceiptBreakdown';
import { ReceiptDetails } from './ReceiptDetails';
import { ReceiptHero } from './ReceiptHero';
import { ReceiptSkeleton } from './ReceiptSkeleton';

function Receipt({ order }: { order: FuelOrder }): ReactNode {
  const { t } = useTranslation();
  const rows = buildReceiptRows(order, t, useLanguage());
  return (
    <>
      <ReceiptHero order={order} />
      {order.paymentStatus === 'captureFailed' && (
        <Button
          variant="secondary"
          size="small"
          icon="headset-outline"
          label={t('receipt.contactSupport')}
          onPress={() => router.navigate('/support')}
        />
      )}
      {isActiveOrderStatus(order.status) && (
        <Button
          variant="secondary"
          size="small"
          label={t('receipt.viewReservation')}
          onPress={() => router.replace(`/reservation/${order.id}`)}
        />
      )}
      <ReceiptBreakdown station={order.station} rows={rows} />
      <PaymentTimeline order={order} />
      <ReceiptDetails rows={rows.details} />
    </>
  );
}

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const query = useReceiptOrder(id);
  const order = query.data;
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function shareText(text: string): void {
    setHasShareFailed(false);
    sharing.shareText(text).catch(() => setHasShareFailed(true));
  }

  return (
    <Screen>
      <Header
        title={t('receipt.title')}
        trailing={
          order && (
            <IconButton
              icon="share-outline"
              color="onBar"
              label={t('receipt.share')}
              onPress={() => shareText(formatReceiptText(order, t, language))}
            />
          )
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner />
        <QueryContent query={query} skeleton={<ReceiptSkeleton />}>
          {(loadedOrder) => <Receipt order={loadedOrder} />}
        </QueryContent>
      </ScreenScrollView>
      {order && (
        <ScreenFooter isRaised>
          {hasShareFailed && <FieldError message={t('receipt.shareFailed')} />}
          <Button
            label={t('common.done')}
            onPress={from === 'history' ? navigateBack : navigateHome}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
