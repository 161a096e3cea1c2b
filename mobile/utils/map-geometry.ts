// Web Mercator, as in Google Maps: the world is 256 × 2^zoom points wide.
import type { Coordinates } from '@gadeuk/contracts/coordinates';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 6;
export const MAX_ZOOM = 19;

export interface MapCamera extends Coordinates {
  zoom: number;
}

/** The heights that controls cover. The camera is at the centre of the remaining area. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.atanh(Math.sin((lat * Math.PI) / 180));
  return { x: (0.5 + lng / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

/** The coordinates at `offset` points from the camera's centre. */
export function unprojectOffset(camera: MapCamera, offset: Point): Coordinates {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectCoordinates(camera, camera.zoom);
  const mercatorY = (0.5 - (center.y + offset.y) / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.asin(Math.tanh(mercatorY)) * 180) / Math.PI,
    lng: ((center.x + offset.x) / worldSize - 0.5) * 360,
  };
}

/** The offset of `coordinates` from the camera's centre, in points. */
export function projectOffset(camera: MapCamera, coordinates: Coordinates): Point {
  const center = projectCoordinates(camera, camera.zoom);
  const point = projectCoordinates(coordinates, camera.zoom);
  return { x: point.x - center.x, y: point.y - center.y };
}

export function calculateBounds(camera: MapCamera, { width, height }: Size): Bounds {
  const southWest = unprojectOffset(camera, { x: -width / 2, y: height / 2 });
  const northEast = unprojectOffset(camera, { x: width / 2, y: -height / 2 });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function isInBounds({ lat, lng }: Coordinates, [west, south, east, north]: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** The zoom at which `longitudeSpan` degrees are `width` points wide. */
export function calculateZoom(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}
