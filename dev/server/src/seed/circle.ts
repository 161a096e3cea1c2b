import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { SeededRandom } from './seeded-random';

export const MIN_STATION_SPACING_METERS = 400;
const METERS_PER_DEGREE = { lat: 111_000, lng: 88_000 };

/** A circle to fill with `stationCount` stations. */
export interface Circle extends Coordinates {
  radiusMeters: number;
  stationCount: number;
}

/** A position in the circle's bounding square. */
export function generatePositionNear(random: SeededRandom, circle: Circle): Coordinates {
  const generateCoordinate = (axis: keyof Coordinates): number => {
    const offsetMeters = random.generateInteger(-circle.radiusMeters, circle.radiusMeters);
    return Number((circle[axis] + offsetMeters / METERS_PER_DEGREE[axis]).toFixed(5));
  };
  return { lat: generateCoordinate('lat'), lng: generateCoordinate('lng') };
}
