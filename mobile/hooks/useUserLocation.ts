import type { Coordinates } from '@gadeuk/contracts/coordinates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationPermission } from '@/services/location';
import { locationApi } from '@/store/endpoints/location';
import { useAppSelector } from '@/store/hooks';
import { type LocationSource, resolveLocation } from '@/utils/location';
import { useLocationPermission } from './useLocationPermission';

export interface UserLocation {
  coordinates: Coordinates;
  source: LocationSource;
  /** The label of a fallback area. Undefined when `source` is `device`. */
  areaName?: string;
  /** Present when the fallback area is a searched place. */
  placeName?: string;
  /** Whether a better position may still arrive. */
  isLocating: boolean;
  permission: LocationPermission | undefined;
}

/** The best position known now. It never opens the permission dialog by itself. */
export function useUserLocation(): UserLocation {
  const { t } = useTranslation();
  const { permission, hasConsent } = useLocationPermission();
  const queryOptions = { skip: permission !== 'granted' };
  const lastKnownQuery = locationApi.useGetLastKnownPositionQuery(undefined, queryOptions);
  const currentQuery = locationApi.useGetCurrentPositionQuery(undefined, queryOptions);
  const lastKnownArea = useAppSelector((state) => state.offlineCache.lastKnownArea);

  const { lat, lng, source, name } = resolveLocation({
    currentPosition: currentQuery.currentData,
    lastKnownPosition: lastKnownQuery.currentData,
    // An area without a name is a device position, which a withdrawn consent also covers.
    lastKnownArea: hasConsent || lastKnownArea?.name ? lastKnownArea : undefined,
  });
  const coordinates = useMemo(() => ({ lat, lng }), [lat, lng]);

  return {
    coordinates,
    source,
    areaName: source === 'device' ? undefined : (name ?? t(`map.areas.${source}`)),
    placeName: name,
    isLocating: permission === undefined || currentQuery.isFetching,
    permission,
  };
}
