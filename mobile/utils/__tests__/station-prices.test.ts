import { describe, expect, it } from 'vitest';
import {
  calculatePriceAge,
  findLowestPriceStation,
  getPayablePrice,
  sortByPrice,
} from '../station-prices';
import { buildStation, NOW } from './build-station';

describe('getPayablePrice', () => {
  it('returns the effective price', () => {
    expect(getPayablePrice(buildStation({ effectivePrices: { gasoline: 1460 } }), 'gasoline')).toBe(
      1460,
    );
  });

  it('returns the pump price when there is no effective price', () => {
    expect(getPayablePrice(buildStation(), 'gasoline')).toBe(1650);
  });

  it('treats a zero price as not sold', () => {
    expect(getPayablePrice(buildStation({ prices: { gasoline: 0 } }), 'gasoline')).toBeUndefined();
  });
});

it('sorts by the effective price rather than the pump price', () => {
  const stations = [
    buildStation({ id: 'low-pump-price', prices: { gasoline: 1600 } }),
    buildStation({ id: 'discounted', effectivePrices: { gasoline: 1460 } }),
  ];

  expect(sortByPrice(stations, 'gasoline').map(({ id }) => id)).toEqual([
    'discounted',
    'low-pump-price',
  ]);
});

describe('findLowestPriceStation', () => {
  it('skips a price that is older than 3 days', () => {
    const stations = [
      buildStation({ id: 'stale', prices: { gasoline: 1500 }, updatedAt: '2027-01-04T01:00:00Z' }),
      buildStation({ id: 'current', prices: { gasoline: 1600 } }),
      buildStation({ id: 'highest', prices: { gasoline: 1700 } }),
    ];

    expect(findLowestPriceStation(stations, 'gasoline', NOW)?.id).toBe('current');
  });

  it('finds none when there is only one price', () => {
    expect(findLowestPriceStation([buildStation()], 'gasoline', NOW)).toBeUndefined();
  });
});

it.each([
  ['2027-01-08T01:00:05Z', 0, 'now'],
  ['2027-01-08T00:01:00Z', 59, 'minutes'],
  ['2027-01-08T00:00:00Z', 1, 'hours'],
  ['2027-01-02T00:00:00Z', 6, 'days'],
])('calculates the age of a price from %s as %i (%s)', (updatedAt, count, unit) => {
  expect(calculatePriceAge(updatedAt, NOW)).toEqual({ unit, count });
});
