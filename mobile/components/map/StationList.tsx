import type { FuelType } from '@gadeuk/contracts/fuel';
import type { NearbyStation } from '@gadeuk/contracts/stations';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationPrompt } from '@/components/location/LocationPrompt';
import { StationCard, type StationReason } from '@/components/station/StationCard';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useServerTime } from '@/hooks/useServerTime';
import type { QueryResult } from '@/store/query-result';
import { openStationDetail } from '@/utils/navigation';
import { findLowestPriceStation, sortByPrice } from '@/utils/station-prices';
import { Elevated, MapOverlay } from './MapOverlay';

const SORT_ORDERS = ['distance', 'price'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

/** Lets the last card scroll clear of the "Show map" button. */
const MAP_BUTTON_CLEARANCE = 72;

interface SortHeaderProps {
  stationCount: number;
  sortOrder: SortOrder;
  onSelect(sortOrder: SortOrder): void;
}

function SortHeader({ stationCount, sortOrder, onSelect }: SortHeaderProps): ReactNode {
  const { t } = useTranslation();
  const options = SORT_ORDERS.map((value) => ({ value, label: t(`map.list.${value}`) }));
  return (
    <SectionHeader
      title={t('map.list.stationCount', { count: stationCount })}
      trailing={
        <View className="min-w-[176px] max-w-[200px] flex-1 rounded-full border border-border">
          <SegmentedControl options={options} selectedValue={sortOrder} onSelect={onSelect} />
        </View>
      }
    />
  );
}

interface StationListProps {
  /** Nearest first. */
  query: QueryResult<NearbyStation[]>;
  fuelType: FuelType;
  areaName: string | undefined;
  banner: ReactNode;
  onOpenFilters(): void;
  /** Undefined when there is no map to return to. */
  onShowMap: (() => void) | undefined;
}

export function StationList({
  query,
  fuelType,
  areaName,
  banner,
  onOpenFilters,
  onShowMap,
}: StationListProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const bottomInset = useBottomInset();
  const [sortOrder, setSortOrder] = useState<SortOrder>('distance');
  useAndroidBackButton(useIsFocused() && onShowMap !== undefined, () => onShowMap?.());

  const stations = query.data ?? [];
  const lowestStation = findLowestPriceStation(stations, fuelType, now);
  const lowestReason: StationReason = {
    icon: 'pricetag',
    text: t('map.list.lowest'),
    tone: 'success',
  };

  return (
    <View className="flex-1">
      <ScreenList
        data={sortOrder === 'price' ? sortByPrice(stations, fuelType) : stations}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        contentContainerStyle={{ paddingTop: 0, paddingBottom: bottomInset + MAP_BUTTON_CLEARANCE }}
        ListHeaderComponent={
          <View className="gap-2">
            <ConnectionBanner />
            {banner}
            <LocationPrompt />
            {stations.length > 0 && (
              <SortHeader
                stationCount={stations.length}
                sortOrder={sortOrder}
                onSelect={setSortOrder}
              />
            )}
            {stations.length > 0 && areaName !== undefined && (
              <Note icon="location-outline" text={t('map.distancesFrom', { areaName })} />
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<ListSkeleton rowCount={5} />}>
            {() => (
              <EmptyState
                icon="funnel-outline"
                title={t('map.empty.title')}
                message={t('map.empty.message')}
                action={{
                  label: t('map.empty.action'),
                  variant: 'secondary',
                  onPress: onOpenFilters,
                }}
              />
            )}
          </QueryContent>
        }
        renderItem={({ item: station }) => (
          <StationCard
            station={station}
            fuelType={fuelType}
            reason={station === lowestStation ? lowestReason : undefined}
            onPress={() => openStationDetail(station, fuelType)}
          />
        )}
      />
      {onShowMap && (
        <MapOverlay
          className="absolute inset-x-0 items-center"
          style={{ bottom: bottomInset + 12 }}
        >
          <Elevated className="rounded-full">
            <Button size="small" icon="map" label={t('map.showMap')} onPress={onShowMap} />
          </Elevated>
        </MapOverlay>
      )}
    </View>
  );
}
