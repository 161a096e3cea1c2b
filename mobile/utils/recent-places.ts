import type { Place } from '@gadeuk/contracts/places';

const MAX_RECENT_PLACE_COUNT = 8;

export function getPlaceKey({ kind, region, name, stationId }: Place): string {
  return stationId ?? `${kind}/${region}/${name}`;
}

export function removePlace(places: Place[], place: Place): Place[] {
  return places.filter((other) => getPlaceKey(other) !== getPlaceKey(place));
}

/** Newest first, with each place once. */
export function addRecentPlace(places: Place[], place: Place): Place[] {
  return [place, ...removePlace(places, place)].slice(0, MAX_RECENT_PLACE_COUNT);
}
