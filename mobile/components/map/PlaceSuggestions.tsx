import type { Place } from '@gadeuk/contracts/places';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { placesApi } from '@/store/endpoints/places';
import { getPlaceKey } from '@/utils/recent-places';
import { PlaceRow } from './PlaceRow';

interface PlaceSuggestionsProps {
  text: string;
  /** Selects the best match for `text` as soon as it is known. */
  isSubmitted: boolean;
  onSelect(place: Place): void;
}

export function PlaceSuggestions({
  text,
  isSubmitted,
  onSelect,
}: PlaceSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  // `data` keeps the previous text's places while `currentData` is loading.
  const { data: places, currentData, error, refetch } = placesApi.useSearchPlacesQuery(text);
  const submittedPlace = isSubmitted ? currentData?.[0] : undefined;
  const selectPlace = useEffectEvent(onSelect);

  useEffect(() => {
    if (submittedPlace) selectPlace(submittedPlace);
  }, [submittedPlace]);

  if (error && !currentData) return <ErrorState error={error} onRetry={refetch} />;
  if (currentData?.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('map.search.noMatchTitle')}
        message={t('map.search.noMatchMessage', { text })}
      />
    );
  }
  if (!places?.length) return <ListSkeleton />;
  return (
    <CardList>
      {places.map((place) => (
        <PlaceRow key={getPlaceKey(place)} place={place} onSelect={onSelect} />
      ))}
    </CardList>
  );
}
