import { fuelTypeSchema } from '@gadeuk/contracts/fuel';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { usePreferredFuelType } from '@/hooks/usePreferredFuelType';
import { useStation } from '@/hooks/useStation';
import { PriceHistoryCard } from './PriceHistoryCard';
import { PriceTable } from './PriceTable';
import { StationActions } from './StationActions';
import { StationBanners } from './StationBanners';
import { StationHeading } from './StationHeading';

function StationSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-14 w-14 rounded-field" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-6 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-4/5 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="h-9 w-1/2 rounded-full" />
      <SkeletonBlock className="h-16 rounded-2xl" />
      <SkeletonBlock className="h-60 rounded-card" />
      <SkeletonBlock className="h-44 rounded-card" />
    </Skeleton>
  );
}

export function StationScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; fuelType?: string }>();
  const preferredFuelType = usePreferredFuelType();
  const fuelType = fuelTypeSchema.safeParse(params.fuelType).data ?? preferredFuelType;
  const query = useStation(params.id);

  return (
    <Screen>
      <Header title={t('station.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner />
        <QueryContent query={query} skeleton={<StationSkeleton />}>
          {(station) => (
            <>
              <StationHeading station={station} />
              <StationBanners station={station} />
              <PriceTable station={station} />
              <PriceHistoryCard station={station} preferredFuelType={fuelType} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
      {query.data && <StationActions station={query.data} />}
    </Screen>
  );
}
