import { expect, it } from 'vitest';
import { findBrand } from '../operator-stations';
import { isPriceStale } from '../stations';

it('treats a price of exactly 3 days as current', () => {
  expect(isPriceStale('2027-01-05T00:00:00Z', new Date('2027-01-08T00:00:00Z'))).toBe(false);
});

it('treats a price older than 3 days as stale', () => {
  expect(isPriceStale('2027-01-05T00:00:00Z', new Date('2027-01-08T00:00:01Z'))).toBe(true);
});

it.each([
  ['SK에너지', 'sk'],
  ['GS Caltex', 'gs'],
  ['현대', 'hyundai'],
  ['HD현대오일뱅크', 'hyundai'],
  ['S-Oil', 'soil'],
  ['NH-OIL', 'nh'],
  ['알뜰(ex)', 'altteul'],
  ['E1', 'e1'],
  ['SK가스', 'skgas'],
  ['자가상표', 'other'],
  ['Shell', undefined],
])('maps the brand spelling %s to %s', (spelling, expectedBrand) => {
  expect(findBrand(spelling)).toBe(expectedBrand);
});
