import type { RecommendationReason, Recommendations } from '@gadeuk/contracts/stations';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StationCard, type StationReason } from '@/components/station/StationCard';
import { StationMessageCard } from '@/components/station/StationMessageCard';
import { openStationDetail } from '@/utils/navigation';

/** Leaves room for the events banner on the first screen. */
export const SHOWN_STATION_COUNT = 2;

function describeReason(reason: RecommendationReason, t: TFunction): StationReason {
  switch (reason.type) {
    case 'visited': {
      const text =
        reason.orderCount === 1 ? t('home.reasons.visitedLast') : t('home.reasons.visited', reason);
      return { icon: 'heart', tone: 'tint', text };
    }
    case 'lowestPrice':
      return { icon: 'pricetag', tone: 'success', text: t('home.reasons.lowestPrice') };
    case 'belowAverage':
      return {
        icon: 'trending-down',
        tone: 'success',
        text: t('home.reasons.belowAverage', reason),
      };
    case 'nearest':
    case 'nearby':
      return { icon: 'navigate', tone: 'tint', text: t(`home.reasons.${reason.type}`) };
  }
}

export function RecommendationList({ items, fuelType }: Recommendations): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <StationMessageCard
        icon="map-outline"
        title={t('home.stations.emptyTitle')}
        message={t('home.stations.emptyMessage', { fuel: t(`common.fuelTypes.${fuelType}`) })}
      />
    );
  }
  return items
    .slice(0, SHOWN_STATION_COUNT)
    .map((station) => (
      <StationCard
        key={station.id}
        station={station}
        fuelType={fuelType}
        reason={station.reason && describeReason(station.reason, t)}
        onPress={() => openStationDetail(station, fuelType)}
      />
    ));
}
