import type { NearbyStation } from '@gadeuk/contracts/stations';
import { expect, it } from 'vitest';
import { suggestStation } from '../order-station';

const PREVIOUS_STATION = { id: 'previous' } as NearbyStation;

function buildContext(distancesMeters: number[], isDevicePosition = true) {
  const stations = distancesMeters.map(
    (distanceMeters) => ({ id: `at-${distanceMeters}`, distanceMeters }) as NearbyStation,
  );
  return { stations, isDevicePosition };
}

it('suggests the previous station when no other is within 200 m', () => {
  expect(suggestStation(buildContext([201, 900]), PREVIOUS_STATION)?.id).toBe('previous');
});

it('prefers a station within 200 m to the previous one', () => {
  expect(suggestStation(buildContext([200, 301]), PREVIOUS_STATION)?.id).toBe('at-200');
});

it('suggests no station when two are within 300 m', () => {
  expect(suggestStation(buildContext([40, 300]), PREVIOUS_STATION)).toBeUndefined();
});

it('ignores distances from a fallback area', () => {
  expect(suggestStation(buildContext([40, 120], false), PREVIOUS_STATION)?.id).toBe('previous');
});

it('suggests the nearest station for a first order', () => {
  expect(suggestStation(buildContext([450, 1_200]), undefined)?.id).toBe('at-450');
});
