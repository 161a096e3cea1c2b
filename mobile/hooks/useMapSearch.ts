import type { NearbyStation } from '@gadeuk/contracts/stations';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stationsApi } from '@/store/endpoints/stations';
import { useAppSelector } from '@/store/hooks';
import type { QueryResult } from '@/store/query-result';
import { isLocationOff } from '@/utils/location';
import type { MapCamera } from '@/utils/map-geometry';
import {
  buildFallbackArea,
  buildStationSearch,
  calculateFittedZoom,
  DEFAULT_ZOOM,
  isPreviousPosition,
  type SearchArea,
  type StationFilters,
} from '@/utils/search-area';
import { useMapLayout } from './useMapLayout';
import type { UserLocation } from './useUserLocation';

export interface MapSearch {
  area: SearchArea;
  /** The label of `area`. Undefined for the device position. */
  areaName: string | undefined;
  stationsQuery: QueryResult<NearbyStation[]> & { isFetching: boolean };
  /** Where the camera belongs. Undefined after the user's gesture. */
  targetCamera: MapCamera | undefined;
  /** Whether the user has moved the camera since it was centred on `area`. */
  isCameraMoved: boolean;
  /** Searches `area` and moves the camera to it. */
  showArea(area: SearchArea): void;
  /** Searches at the user's location, and follows it as it improves. */
  followLocation(): void;
  /** Searches where the camera is, without moving it. */
  searchAtCamera(camera: MapCamera): void;
  /** Moves the camera and keeps the stations. */
  moveCamera(camera: MapCamera): void;
  /** Leaves the camera to the user: no later position or response moves it. */
  releaseCamera(): void;
}

interface Selection {
  area: SearchArea;
  /** `area` centres the camera on the area, and `released` leaves it where the user put it. */
  camera: MapCamera | 'area' | 'released';
}

function useLocationArea({ coordinates, source, placeName, permission }: UserLocation): SearchArea {
  const lastPlace = useAppSelector((state) => state.offlineCache.recentPlaces[0]);
  if (isLocationOff(permission)) return buildFallbackArea(lastPlace);
  return { ...coordinates, zoom: DEFAULT_ZOOM, source, placeName };
}

export function useMapSearch(location: UserLocation, filters: StationFilters): MapSearch {
  const { t } = useTranslation();
  const { size } = useMapLayout();
  const locationArea = useLocationArea(location);
  const [selection, setSelection] = useState<Selection>();
  const { area, camera }: Selection = selection ?? { area: locationArea, camera: 'area' };
  const { data, currentData, error, isFetching, refetch } = stationsApi.useGetStationsQuery(
    buildStationSearch(area, filters),
  );

  const { lat, lng } = area;
  const zoom = calculateFittedZoom(area, size, data?.[0]?.distanceMeters);
  const areaCamera = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);

  function getTargetCamera(): MapCamera | undefined {
    if (camera === 'released') return undefined;
    return camera === 'area' ? areaCamera : camera;
  }

  function getAreaName(): string | undefined {
    const source = isPreviousPosition(area, locationArea) ? 'lastKnown' : area.source;
    if (source === 'device' || source === 'place') return area.placeName;
    return area.placeName ?? t(`map.areas.${source}`);
  }

  return {
    area,
    areaName: getAreaName(),
    // The previous search's stations stay while the next one loads, but not after it fails.
    stationsQuery: { data: error ? currentData : data, error, isFetching, refetch },
    targetCamera: getTargetCamera(),
    isCameraMoved: camera !== 'area',
    showArea: (nextArea) => setSelection({ area: nextArea, camera: 'area' }),
    followLocation: () => setSelection(undefined),
    searchAtCamera: (center) =>
      setSelection({ area: { ...center, source: 'mapCenter' }, camera: 'released' }),
    moveCamera: (nextCamera) => setSelection({ area, camera: nextCamera }),
    releaseCamera: () => setSelection({ area, camera: 'released' }),
  };
}
