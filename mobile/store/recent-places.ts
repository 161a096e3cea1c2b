import type { Place } from '@gadeuk/contracts/places';
import { addRecentPlace } from '@/utils/recent-places';
import { offlineCacheChanged } from './offline-cache';
import type { AppThunk } from './root-reducer';

export function recordSearchedPlace(place: Place): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      offlineCacheChanged({
        recentPlaces: addRecentPlace(getState().offlineCache.recentPlaces, place),
        lastKnownArea: { lat: place.lat, lng: place.lng, name: place.name },
      }),
    );
  };
}
