import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationPrompt } from '@/components/location/LocationPrompt';
import { StationErrorCard } from '@/components/station/StationMessageCard';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreferredFuelType } from '@/hooks/usePreferredFuelType';
import { useUserLocation } from '@/hooks/useUserLocation';
import { stationsApi } from '@/store/endpoints/stations';
import { RecommendationList, SHOWN_STATION_COUNT } from './RecommendationList';

function MapLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('home.stations.mapLabel')}
      hitSlop={13}
      onPress={() => router.navigate('/map')}
      className="flex-row items-center"
    >
      <Text size="caption" color="textMuted">
        {t('home.stations.map')}
      </Text>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

export function RecommendationsSection(): ReactNode {
  const { t } = useTranslation();
  const { coordinates, source, areaName, isLocating } = useUserLocation();
  const search = { ...coordinates, fuel: usePreferredFuelType() };
  // Seoul City Hall's stations would show for a moment before the first position arrives.
  const isAreaPending = isLocating && source === 'default';
  const query = stationsApi.useGetRecommendationsQuery(search, { skip: isAreaPending });
  // The offline cache stores this response for the home-screen widget.
  stationsApi.endpoints.getNearestStation.useQuerySubscription(search, { skip: isAreaPending });
  const recommendations = query.error ? query.currentData : query.data;

  return (
    <>
      <View>
        <SectionHeader
          title={t(`home.stations.${recommendations?.mode ?? 'pending'}`)}
          trailing={<MapLink />}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {areaName !== undefined && (
            <Text size="caption" color="textMuted">
              {isAreaPending ? t('map.locating') : t('map.distancesFrom', { areaName })}
            </Text>
          )}
          {recommendations?.mode === 'nearest' && (
            <Text size="caption" color="textMuted">
              {t('home.stations.fuelPrices', {
                fuel: t(`common.fuelTypes.${recommendations.fuelType}`),
              })}
            </Text>
          )}
        </View>
      </View>
      <LocationPrompt />
      {recommendations && <RecommendationList {...recommendations} />}
      {!recommendations && query.isError && <StationErrorCard onRetry={query.refetch} />}
      {!recommendations && !query.isError && <ListSkeleton rowCount={SHOWN_STATION_COUNT} />}
    </>
  );
}
