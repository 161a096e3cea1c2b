import type { FuelType } from '@gadeuk/contracts/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StationCard } from '@/components/station/StationCard';
import { StationErrorCard, StationMessageCard } from '@/components/station/StationMessageCard';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { MapSearch } from '@/hooks/useMapSearch';
import { openStationDetail } from '@/utils/navigation';

interface NearestResultProps {
  search: MapSearch;
  fuelType: FuelType;
  onOpenFilters(): void;
}

/** The card at the bottom of the map. */
export function NearestResult({
  search: { areaName, stationsQuery },
  fuelType,
  onOpenFilters,
}: NearestResultProps): ReactNode {
  const { t } = useTranslation();
  const { data: stations, error, refetch } = stationsQuery;

  if (!stations)
    return error ? <StationErrorCard onRetry={refetch} /> : <ListSkeleton rowCount={1} />;
  const [station] = stations;
  if (!station) {
    return (
      <StationMessageCard
        icon="funnel-outline"
        title={t('map.empty.title')}
        message={t('map.empty.message')}
        action={{ label: t('map.empty.action'), onPress: onOpenFilters }}
      />
    );
  }
  const text = areaName ? t('map.nearestToArea', { areaName }) : t('map.nearestToUser');
  return (
    <StationCard
      station={station}
      fuelType={fuelType}
      reason={{ icon: 'navigate', text, tone: 'tint' }}
      onPress={() => openStationDetail(station, fuelType)}
    />
  );
}
