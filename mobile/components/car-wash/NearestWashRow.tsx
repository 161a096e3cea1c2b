import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/hooks/useTheme';
import { useUserLocation } from '@/hooks/useUserLocation';
import { stationsApi } from '@/store/endpoints/stations';

/** iOS cannot draw a dashed border on one side of a view. */
function DashedDivider(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={colors.border} strokeWidth={2} strokeDasharray="5 4" />
    </Svg>
  );
}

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
