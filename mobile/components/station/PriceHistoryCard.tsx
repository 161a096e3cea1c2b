import { FUEL_TYPES, type FuelType } from '@gadeuk/contracts/fuel';
import type { DailyPrice, Station } from '@gadeuk/contracts/stations';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { stationsApi } from '@/store/endpoints/stations';
import { PriceChart } from './PriceChart';

const MIN_CHART_DAY_COUNT = 2;

function PriceChangeBadge({ history }: { history: DailyPrice[] }): ReactNode {
  const { t } = useTranslation();
  if (history.length < MIN_CHART_DAY_COUNT) return null;
  const change = history.at(-1)!.price - history[0]!.price;
  if (change > 0)
    return <Badge tone="danger" label={t('station.history.up', { amount: change })} />;
  if (change < 0)
    return <Badge tone="success" label={t('station.history.down', { amount: -change })} />;
  return <Badge tone="neutral" label={t('station.history.unchanged')} />;
}

function PriceHistory({ history }: { history: DailyPrice[] }): ReactNode {
  const { t } = useTranslation();
  if (history.length < MIN_CHART_DAY_COUNT)
    return <Note icon="analytics-outline" text={t('station.history.empty')} />;
  return (
    <View className="gap-1.5">
      <PriceChart prices={history.map(({ price }) => price)} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="caption" color="textMuted">
          {t('station.history.first', history[0]!)}
        </Text>
        <Text size="caption" color="textMuted">
          {t('station.history.today', history.at(-1)!)}
        </Text>
      </View>
    </View>
  );
}

interface PriceHistoryCardProps {
  station: Station;
  /** Charted first, if the station sells it. */
  preferredFuelType: FuelType;
}

export function PriceHistoryCard({ station, preferredFuelType }: PriceHistoryCardProps): ReactNode {
  const { t } = useTranslation();
  const [selectedFuelType = preferredFuelType, setSelectedFuelType] = useState<FuelType>();
  const soldFuelTypes = FUEL_TYPES.filter((type) => station.prices[type]);
  const fuelType = station.prices[selectedFuelType] ? selectedFuelType : soldFuelTypes[0];
  const query = stationsApi.useGetPriceHistoryQuery(
    fuelType ? { stationId: station.id, fuel: fuelType } : skipToken,
  );

  if (!fuelType) return null;
  const history = query.currentData;
  const hasFailed = !history && query.isError;

  return (
    <Card className="gap-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" weight="semibold">
          {t('station.history.title', { fuel: t(`common.fuelTypes.${fuelType}`) })}
        </Text>
        {history && <PriceChangeBadge history={history} />}
        {hasFailed && <LinkButton label={t('common.retry')} onPress={query.refetch} />}
      </View>
      {history && <PriceHistory history={history} />}
      {hasFailed && <Note icon="alert-circle-outline" text={t('station.history.error')} />}
      {!history && !hasFailed && (
        <Skeleton>
          <SkeletonBlock className="h-[104px] rounded-field" />
        </Skeleton>
      )}
      {soldFuelTypes.length > 1 && (
        <SegmentedControl
          options={soldFuelTypes.map((value) => ({ value, label: t(`common.fuelTypes.${value}`) }))}
          selectedValue={fuelType}
          onSelect={setSelectedFuelType}
        />
      )}
    </Card>
  );
}
