import { expect, it } from 'vitest';
import { listOrderWarnings } from '../order-warnings';

it('warns about a fuel type other than the default', () => {
  expect(listOrderWarnings({ fuelType: 'diesel', defaultFuelType: 'gasoline' })).toMatchObject([
    { type: 'fuel' },
  ]);
});

it('accepts any fuel type on a first order', () => {
  expect(listOrderWarnings({ fuelType: 'diesel', defaultFuelType: null })).toEqual([]);
});

it.each([
  [30_000, []],
  [30_001, [{ type: 'distance' }]],
  [undefined, []],
])('lists for a distance of %s m the warnings %j', (distanceMeters, expectedWarnings) => {
  const station = { name: '역삼셀프주유소', distanceMeters };

  expect(listOrderWarnings({ station })).toMatchObject(expectedWarnings);
});
