import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StationSummaryRow } from '@/components/station/StationSummaryRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { Skeleton } from '@/components/ui/Skeleton';
import type { OrderStation } from '@/hooks/useOrderStation';
import type { QueryResult } from '@/store/query-result';
import { StationRowPlaceholder } from './FuelOrderSkeleton';
import { RetryBanner } from './RetryBanner';

export function OrderStationRow({
  query,
  onChange,
}: {
  query: QueryResult<OrderStation>;
  onChange: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <StationSummaryRow
        station={query.data}
        trailing={
          <LinkButton
            label={t('common.change')}
            accessibilityLabel={t('order.station.change')}
            onPress={onChange}
          />
        }
      />
    );
  }
  if (query.error)
    return <RetryBanner title={t('order.station.errorTitle')} onRetry={query.refetch} />;
  return (
    <Skeleton>
      <StationRowPlaceholder />
    </Skeleton>
  );
}
