import type { Place } from '@gadeuk/contracts/places';
import { expect, it } from 'vitest';
import { addRecentPlace } from '../recent-places';

function buildPlace(name: string, region = '서울'): Place {
  return { name, region, kind: 'district', lat: 37.5, lng: 127 };
}

it('moves a repeated place to the front', () => {
  const places = addRecentPlace([buildPlace('강남구'), buildPlace('중구')], buildPlace('중구'));

  expect(places.map(({ name }) => name)).toEqual(['중구', '강남구']);
});

it('keeps places with one name in different regions', () => {
  const places = addRecentPlace([buildPlace('중구', '서울')], buildPlace('중구', '부산'));

  expect(places.map(({ region }) => region)).toEqual(['부산', '서울']);
});

it('drops the oldest of 9 places', () => {
  const places = [...'87654321'].map((name) => buildPlace(name));

  const names = addRecentPlace(places, buildPlace('9')).map(({ name }) => name);

  expect(names.join('')).toBe('98765432');
});
