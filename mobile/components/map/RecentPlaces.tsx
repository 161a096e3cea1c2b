import type { Place } from '@gadeuk/contracts/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { offlineCacheChanged } from '@/store/offline-cache';
import { getPlaceKey, removePlace } from '@/utils/recent-places';
import { PlaceRow } from './PlaceRow';

export function RecentPlaces({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const places = useAppSelector((state) => state.offlineCache.recentPlaces);

  function savePlaces(recentPlaces: Place[]): void {
    dispatch(offlineCacheChanged({ recentPlaces }));
  }

  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('map.search.hintTitle')}
        message={t('map.search.hintMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('map.search.recent')}
        trailing={<LinkButton label={t('map.search.clearRecent')} onPress={() => savePlaces([])} />}
      />
      <CardList>
        {places.map((place) => (
          <PlaceRow
            key={getPlaceKey(place)}
            place={place}
            onSelect={onSelect}
            trailing={
              <IconButton
                icon="close-outline"
                color="textMuted"
                label={t('map.search.removeRecent', { name: place.name })}
                onPress={() => savePlaces(removePlace(places, place))}
              />
            }
          />
        ))}
      </CardList>
    </>
  );
}
