import { calculateDistanceMeters, type Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import { isPriceStale, type Station } from '@gadeuk/contracts/stations';
import Supercluster from 'supercluster';
import {
  type Bounds,
  calculateBounds,
  isInBounds,
  type MapCamera,
  MAX_ZOOM,
  projectOffset,
  type Size,
  TILE_SIZE,
  unprojectOffset,
} from './map-geometry';
import { findLowestPriceStation, getPayablePrice } from './station-prices';

/** Each marker is a native view, so the count is bounded whatever the number of stations. */
const MAX_PIN_COUNT = 60;
/** About the width of a price pin. */
const CLUSTER_RADIUS_POINTS = 52;
const CLUSTER_PIN_RADIUS_POINTS = 20;
/** Pins extend past the screen's sides, ready for a pan, but not beneath the map's controls. */
const OVERSCAN_POINTS = 220;

export interface StationPin extends Coordinates {
  type: 'station';
  station: Station;
  price: number;
  /** `muted` is a stale price or a station that does not accept orders. */
  variant: 'lowest' | 'nearest' | 'regular' | 'muted';
}

export interface ClusterPin extends Coordinates {
  type: 'cluster';
  stationCount: number;
  /** The camera at which the cluster splits. */
  expansionCamera: MapCamera;
}

export type MapPin = StationPin | ClusterPin;

interface PinInput {
  /** Nearest first. */
  stations: Station[];
  fuelType: FuelType;
  camera: MapCamera;
  size: Size;
  now: Date;
}

function clusterStations(
  stations: Station[],
  bounds: Bounds,
  zoom: number,
): (Station | ClusterPin)[] {
  const index = new Supercluster<{ station: Station }, object>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM - 1,
  }).load(
    stations.map((station) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
      properties: { station },
    })),
  );
  return index.getClusters(bounds, Math.round(zoom)).map(({ geometry, properties }) => {
    if ('station' in properties) return properties.station;
    const center = { lng: geometry.coordinates[0]!, lat: geometry.coordinates[1]! };
    return {
      type: 'cluster',
      ...center,
      stationCount: properties.point_count,
      expansionCamera: { ...center, zoom: index.getClusterExpansionZoom(properties.cluster_id) },
    };
  });
}

function arePinsOverlapping(first: Coordinates, second: Coordinates, zoom: number): boolean {
  const { x, y } = projectOffset({ ...first, zoom }, second);
  return Math.hypot(x, y) < CLUSTER_RADIUS_POINTS;
}

/** Moves a cluster that the pin of one of `stations` would cover to just below that pin. */
function uncoverCluster(cluster: ClusterPin, stations: Coordinates[], zoom: number): ClusterPin {
  const station = stations.find((candidate) => arePinsOverlapping(cluster, candidate, zoom));
  if (!station) return cluster;
  const { lat } = unprojectOffset({ ...station, zoom }, { x: 0, y: CLUSTER_PIN_RADIUS_POINTS });
  return { ...cluster, lat: Math.min(cluster.lat, lat) };
}

/** The lowest price in view is never clustered. Nor is the nearest station, unless the two overlap. */
export function buildMapPins({ stations, fuelType, camera, size, now }: PinInput): MapPin[] {
  const pricedStations = stations.filter((station) => getPayablePrice(station, fuelType));
  const visibleBounds = calculateBounds(camera, size);
  const visibleStations = pricedStations.filter((station) => isInBounds(station, visibleBounds));
  const lowestStation = findLowestPriceStation(visibleStations, fuelType, now);
  const [firstStation] = pricedStations;
  const isFirstCovered =
    firstStation && lowestStation && arePinsOverlapping(firstStation, lowestStation, camera.zoom);
  const nearestStation = isFirstCovered ? undefined : firstStation;

  function isHighlighted(station: Station): boolean {
    return station === lowestStation || station === nearestStation;
  }

  function selectVariant(station: Station): StationPin['variant'] {
    if (station === lowestStation) return 'lowest';
    if (station === nearestStation) return 'nearest';
    return station.acceptsOrders && !isPriceStale(station.updatedAt, now) ? 'regular' : 'muted';
  }

  function buildStationPin(station: Station): StationPin {
    const { lat, lng } = station;
    const price = getPayablePrice(station, fuelType)!;
    return { type: 'station', lat, lng, station, price, variant: selectVariant(station) };
  }

  const overscanBounds = calculateBounds(camera, {
    width: size.width + 2 * OVERSCAN_POINTS,
    height: size.height,
  });
  const highlightedPins = pricedStations.filter(isHighlighted).map(buildStationPin);
  const otherStations = pricedStations.filter((station) => !isHighlighted(station));
  const otherPins = clusterStations(otherStations, overscanBounds, camera.zoom)
    .map((item) =>
      'type' in item ? uncoverCluster(item, highlightedPins, camera.zoom) : buildStationPin(item),
    )
    .sort(
      (first, second) =>
        calculateDistanceMeters(camera, first) - calculateDistanceMeters(camera, second),
    );
  return [...highlightedPins, ...otherPins].slice(0, MAX_PIN_COUNT);
}
