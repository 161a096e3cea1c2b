import { z } from 'zod';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The position used when neither a device location nor a searched place is known. */
export const SEOUL_CITY_HALL: Coordinates = { lat: 37.5663, lng: 126.9779 };

function createDegreesSchema(min: number, max: number): z.ZodNumber {
  const message = `must be decimal degrees in Korea, from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

export const koreanLatitudeSchema = createDegreesSchema(33, 39);
export const koreanLongitudeSchema = createDegreesSchema(124, 132);

const EARTH_RADIUS_METERS = 6_371_000;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle (haversine) distance, rounded to whole metres. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const longitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const centralAngle =
    2 * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeScale * longitudeTerm)));
  return Math.round(EARTH_RADIUS_METERS * centralAngle);
}
