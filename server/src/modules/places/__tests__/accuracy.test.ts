import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { GAZETTEER_PLACES } from '../gazetteer';
import { buildPlaceIndex } from '../place-index';
import { searchPlaces } from '../search-places';

const index = await buildPlaceIndex([], []);

function findFirstFullName(query: string) {
  const [place] = searchPlaces(index, query);
  return place ? `${place.region} ${place.name}` : '';
}

it('returns the expected place first for at least 90% of the labelled queries', () => {
  const file = readFileSync(`${import.meta.dirname}/accuracy-queries.csv`);
  const cases = parse<{ query: string; expected: string }>(file, { columns: true, comment: '#' });

  const misses = cases.filter(
    ({ query, expected }) => !` ${findFirstFullName(query)}`.endsWith(` ${expected}`),
  );

  expect(misses.length / cases.length, JSON.stringify(misses)).toBeLessThanOrEqual(0.1);
});

it('returns every gazetteer place first for its region and name', () => {
  const fullNames = GAZETTEER_PLACES.map(({ region, name }) => `${region} ${name}`);

  const misses = fullNames.filter((fullName) => findFirstFullName(fullName) !== fullName);

  expect(misses).toEqual([]);
});
