import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { ListRow } from '@/components/ui/ListRow';
import { useUserLocation } from '@/hooks/useUserLocation';
import { stationsApi } from '@/store/endpoints/stations';

/** The last row of a ticket. It renders nothing until a station is known. */
export function NearestWashRow({ hasDivider }: { hasDivider?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { coordinates, areaName } = useUserLocation();
  const { data: stations } = stationsApi.useGetStationsQuery({
    ...coordinates,
    wash: true,
    limit: 1,
  });
  const station = stations?.[0];
  if (!station) return null;

  return (
    <>
      {hasDivider && <DashedDivider />}
      <ListRow
        icon="location-outline"
        title={station.name}
        subtitle={
          areaName
            ? t('carWash.nearestWashInArea', { areaName })
            : t('carWash.nearestWashAtDistance', { meters: station.distanceMeters })
        }
        onPress={() => router.push(`/station/${station.id}`)}
      />
    </>
  );
}
