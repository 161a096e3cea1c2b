import { calculateDistanceMeters } from '@gadeuk/contracts/coordinates';
import { stationInputSchema } from '@gadeuk/contracts/operator-stations';
import { describe, expect, it } from 'vitest';
import { PREVIEW_LOCATION } from '../featured-stations';
import { generateStations } from '../generate-stations';

describe('generateStations', () => {
  const stations = generateStations();

  it('returns the same stations at every call', () => {
    expect(generateStations()).toEqual(stations);
  });

  it('returns only stations that the operator API would accept', () => {
    const invalidStations = stations.filter(
      (station) => !stationInputSchema.safeParse(station).success,
    );

    expect(invalidStations).toEqual([]);
  });

  it('keeps the stations within 5 km of the preview over 300 m apart', () => {
    const nearbyStations = stations.filter(
      (station) => calculateDistanceMeters(station, PREVIEW_LOCATION) < 5_000,
    );

    const distances = nearbyStations.flatMap((station, index) =>
      nearbyStations.slice(index + 1).map((other) => calculateDistanceMeters(station, other)),
    );

    expect(nearbyStations.length).toBeGreaterThan(50);
    expect(Math.min(...distances)).toBeGreaterThan(300);
  });
});
