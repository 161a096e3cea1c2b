import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { MonthlyList } from '@/components/ui/MonthlyList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { historyApi } from '@/store/endpoints/history';
import { getOrderTime, isOrderExported } from '@/utils/order-outcome';
import { ExportMonthButton } from './ExportMonthButton';
import { MonthlyChart } from './MonthlyChart';
import { OrderRow } from './OrderRow';
import { ReceiptIllustration } from './ReceiptIllustration';

function MonthlyTotals(): ReactNode {
  const { data: summary, error } = useCachedQuery('orderSummary');
  if (!summary) {
    return error ? null : (
      <Skeleton>
        <SkeletonBlock className="h-[236px] rounded-card" />
      </Skeleton>
    );
  }
  const hasOrders = summary.monthlyTotals.some(({ orderCount }) => orderCount > 0);
  return hasOrders && <MonthlyChart totals={summary.monthlyTotals} />;
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const historyQuery = historyApi.useGetOrderHistoryInfiniteQuery();
  const summaryQuery = useCachedQuery('orderSummary');

  return (
    <Screen>
      <Header title={t('receipt.history.title')} />
      <MonthlyList
        label={t('receipt.history.title')}
        query={historyQuery}
        getTime={getOrderTime}
        onRefresh={() => Promise.all([historyQuery.refetch(), summaryQuery.refetch()])}
        header={
          <>
            <ConnectionBanner />
            <MonthlyTotals />
          </>
        }
        emptyState={
          <EmptyState
            illustration={<ReceiptIllustration />}
            title={t('receipt.history.empty.title')}
            message={t('receipt.history.empty.message')}
            action={{
              label: t('receipt.history.empty.action'),
              onPress: () => router.dismissTo('/map'),
            }}
          />
        }
        renderRow={(order) => <OrderRow order={order} />}
        renderMonthAction={({ key, data }, monthName) =>
          data.some(isOrderExported) && <ExportMonthButton month={key} monthName={monthName} />
        }
      />
    </Screen>
  );
}
