import type { Place } from '@gadeuk/contracts/places';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { useMapLayout } from '@/hooks/useMapLayout';
import { useMapSearch } from '@/hooks/useMapSearch';
import { useMapStatus } from '@/hooks/useMapStatus';
import { useStationFilters } from '@/hooks/useStationFilters';
import { useUserLocation } from '@/hooks/useUserLocation';
import { useAppDispatch } from '@/store/hooks';
import { recordSearchedPlace } from '@/store/recent-places';
import { calculateBounds, type MapCamera } from '@/utils/map-geometry';
import { openStationDetail } from '@/utils/navigation';
import { buildPlaceArea, selectListedStations } from '@/utils/search-area';
import { FilterSheet } from './FilterSheet';
import { MapControls } from './MapControls';
import { MapFailureBanner } from './MapFailureBanner';
import { MapToolbar } from './MapToolbar';
import { PlaceSearchPanel } from './PlaceSearchPanel';
import { StationList } from './StationList';
import { StationMap } from './StationMap';

export function MapScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const location = useUserLocation();
  const { size } = useMapLayout();
  const { filters, updateFilters, resetFilters } = useStationFilters();
  const search = useMapSearch(location, filters);
  const [isListOpen, setIsListOpen] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const [idleCamera, setIdleCamera] = useState<MapCamera>();
  // The list stays open when tiles arrive after the timeout, because the user may be reading it.
  const { status, retryCount, markLoaded, retryLoading } = useMapStatus(() => setIsListOpen(true));

  const { area, stationsQuery } = search;
  const { fuelType } = filters;
  const hasMapFailed = status === 'timedOut' || status === 'unavailable';
  const showsList = isListOpen || hasMapFailed;
  const camera = idleCamera && !hasMapFailed ? idleCamera : area;
  const listedStations =
    stationsQuery.data && selectListedStations(stationsQuery.data, calculateBounds(camera, size));

  function openFilters(): void {
    setAreFiltersOpen(true);
  }

  function selectPlace(place: Place): void {
    dispatch(recordSearchedPlace(place));
    search.showArea(buildPlaceArea(place));
    setIsSearchOpen(false);
    if (place.stationId) openStationDetail({ id: place.stationId }, fuelType);
  }

  function retryMap(): void {
    retryLoading();
    setIsListOpen(false);
  }

  const toolbar = (
    <MapToolbar
      placeName={area.placeName}
      filters={filters}
      onChangeFilters={updateFilters}
      onOpenFilters={openFilters}
      onOpenSearch={() => setIsSearchOpen(true)}
    />
  );

  return (
    <Screen>
      {/* The map stays mounted beneath the list and the search, so that it keeps its camera. */}
      <View
        // A change of `aria-hidden` on a collapsable view detaches its children, which resets the map.
        collapsable={false}
        aria-hidden={showsList || isSearchOpen}
        className="absolute inset-0"
      >
        {status !== 'unavailable' && (
          <StationMap
            key={retryCount}
            search={search}
            fuelType={fuelType}
            camera={camera}
            userPosition={location.source === 'device' ? location.coordinates : undefined}
            onCameraIdle={setIdleCamera}
            onTilesLoaded={markLoaded}
          />
        )}
      </View>
      {isSearchOpen && (
        <PlaceSearchPanel onSelect={selectPlace} onClose={() => setIsSearchOpen(false)} />
      )}
      {!isSearchOpen && showsList && (
        <Screen>
          {toolbar}
          <StationList
            query={{ ...stationsQuery, data: listedStations }}
            fuelType={fuelType}
            areaName={search.areaName}
            banner={
              hasMapFailed && (
                <MapFailureBanner onRetry={status === 'timedOut' ? retryMap : undefined} />
              )
            }
            onOpenFilters={openFilters}
            onShowMap={hasMapFailed ? undefined : () => setIsListOpen(false)}
          />
        </Screen>
      )}
      {!isSearchOpen && !showsList && (
        <>
          {toolbar}
          <MapControls
            search={search}
            camera={camera}
            fuelType={fuelType}
            stationCount={listedStations?.length}
            onShowList={() => setIsListOpen(true)}
            onOpenFilters={openFilters}
          />
        </>
      )}
      <FilterSheet
        isOpen={areFiltersOpen}
        onClose={() => setAreFiltersOpen(false)}
        filters={filters}
        onChange={updateFilters}
        onReset={resetFilters}
      />
    </Screen>
  );
}
