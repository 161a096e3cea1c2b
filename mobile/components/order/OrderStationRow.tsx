import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandBadge } from '@/components/station/BrandBadge';
import { LinkButton } from '@/components/ui/LinkButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import type { OrderStation } from '@/hooks/useOrderStation';
import type { QueryResult } from '@/store/query-result';
import { formatDistance } from '@/utils/format';
import { StationRowPlaceholder } from './FuelOrderSkeleton';
import { RetryBanner } from './RetryBanner';

export function StationSummaryRow({
  station,
  trailing,
}: {
  station: OrderStation;
  trailing: ReactNode;
}): ReactNode {
  const language = useLanguage();
  const { brand, name, address, distanceMeters } = station;
  return (
    <View className="flex-row items-center gap-3">
      <BrandBadge brand={brand} />
      <View accessible className="flex-1">
        <Text weight="semibold">{name}</Text>
        <Text size="caption" color="textMuted" numberOfLines={1}>
          {distanceMeters !== undefined && `${formatDistance(distanceMeters, language)} · `}
          {address}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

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
