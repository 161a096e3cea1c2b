import {
  calculateDistanceMeters,
  type Coordinates,
  SEOUL_CITY_HALL,
} from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import type { Place, PlaceKind } from '@gadeuk/contracts/places';
import { type Brand, MAX_STATION_LIMIT } from '@gadeuk/contracts/stations';
import type { StationSearch } from '@/store/endpoints/stations';
import type { LocationSource } from './location';
import {
  type Bounds,
  calculateZoom,
  isInBounds,
  type MapCamera,
  MIN_ZOOM,
  projectOffset,
  type Size,
} from './map-geometry';

export const DEFAULT_ZOOM = 14;
const PLACE_ZOOMS: Partial<Record<PlaceKind, number>> = { province: 11, district: 13, town: 13 };
/** Below this zoom, a view of a city contains more stations than `CLOSE_STATION_LIMIT`. */
const MIN_CLOSE_ZOOM = 12.5;
const CLOSE_STATION_LIMIT = 100;
const MIN_LISTED_STATION_COUNT = 10;
const MIN_MOVE_POINTS = 80;
const MAX_POSITION_ERROR_METERS = 100;
/** Of the visible map's shorter side. */
const MAX_NEAREST_PIN_OFFSET_FRACTION = 0.3;
/** At Korea's latitudes. */
const METERS_PER_LONGITUDE_DEGREE = 89_000;

/** Where the map searches for stations. Distances are measured from its centre. */
export interface SearchArea extends MapCamera {
  source: LocationSource | 'mapCenter' | 'place';
  /** Present when the centre is a searched place. */
  placeName?: string;
}

export interface StationFilters {
  fuelType: FuelType;
  /** Empty matches every brand. */
  brands: Brand[];
  isSelf: boolean;
  hasCarWash: boolean;
}

export function buildPlaceArea({ lat, lng, name, kind }: Place): SearchArea {
  return { lat, lng, zoom: PLACE_ZOOMS[kind] ?? DEFAULT_ZOOM, source: 'place', placeName: name };
}

/** The map's area without a device position. */
export function buildFallbackArea(lastPlace: Place | undefined): SearchArea {
  if (lastPlace) return buildPlaceArea(lastPlace);
  return { ...SEOUL_CITY_HALL, zoom: DEFAULT_ZOOM, source: 'default' };
}

/** Whether `area` is a device position that the user has left since. */
export function isPreviousPosition(area: SearchArea, position: Coordinates): boolean {
  return (
    area.source === 'device' && calculateDistanceMeters(area, position) > MAX_POSITION_ERROR_METERS
  );
}

function getStationLimit(zoom: number): number {
  return zoom < MIN_CLOSE_ZOOM ? MAX_STATION_LIMIT : CLOSE_STATION_LIMIT;
}

export function buildStationSearch(area: SearchArea, filters: StationFilters): StationSearch {
  return {
    lat: area.lat,
    lng: area.lng,
    fuel: filters.fuelType,
    brand: filters.brands.join(',') || undefined,
    self: filters.isSelf || undefined,
    wash: filters.hasCarWash || undefined,
    limit: getStationLimit(area.zoom),
  };
}

/** The area's zoom, reduced where stations are sparse so that the nearest one is in view. */
export function calculateFittedZoom(
  area: MapCamera,
  size: Size,
  nearestDistanceMeters = 0,
): number {
  const longitudeSpan = nearestDistanceMeters / METERS_PER_LONGITUDE_DEGREE;
  const maxOffset = MAX_NEAREST_PIN_OFFSET_FRACTION * Math.min(size.width, size.height);
  const fittedZoom = calculateZoom(longitudeSpan, maxOffset);
  return Math.max(MIN_ZOOM, Math.min(area.zoom, fittedZoom));
}

/** Whether a search at `camera` would give other stations than the search of `area`. */
export function hasLeftSearchArea(camera: MapCamera, area: MapCamera): boolean {
  const { x, y } = projectOffset(camera, area);
  const hasZoomedOut = getStationLimit(camera.zoom) > getStationLimit(area.zoom);
  return Math.hypot(x, y) >= MIN_MOVE_POINTS || hasZoomedOut;
}

/** The stations in view, and never fewer than the 10 nearest. `stations` is nearest first. */
export function selectListedStations<Item extends Coordinates>(
  stations: Item[],
  bounds: Bounds,
): Item[] {
  return stations.filter(
    (station, index) => index < MIN_LISTED_STATION_COUNT || isInBounds(station, bounds),
  );
}
