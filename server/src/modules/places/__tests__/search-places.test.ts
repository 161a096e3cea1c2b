import type { Place } from '@gadeuk/contracts/places';
import { describe, expect, it } from 'vitest';
import { buildPlaceIndex } from '../place-index';
import { searchPlaces } from '../search-places';

describe('the gazetteer', async () => {
  const index = await buildPlaceIndex([], []);

  it.each([
    ['a short region name', '경기 성남', '성남시'],
    ['missing spaces', '경기도성남시분당구', '분당구'],
    ['extra spaces', '강 남 역', '강남역'],
    ['an omitted suffix', '청담', '청담동'],
    ['a numbered 동', '역삼1동', '역삼동'],
    ['initial consonants', 'ㄱㄴㅇ', '강남역'],
    ['a syllable followed by initial consonants', '강ㄴㅇ', '강남역'],
    ['a half-composed last syllable', '여읟', '여의도'],
    ['romanization with an English term', 'Incheon airport', '인천국제공항'],
    ['mixed scripts', '강남 station', '강남역'],
    ['full-width letters', 'ＣＯＥＸ', '코엑스'],
    ['a wrong keystroke', '해운데', '해운대구'],
    ['a missing syllable', '가산디지단지', '가산디지털단지역'],
    ['the English keyboard layout', 'rkdskadur', '강남역'],
    ['words that name no place', '강남역 3번 출구', '강남역'],
    ['a former province name', '전라남도 여수', '여수시'],
    ['a former district name', '인천 서구', '서해구'],
  ])('accepts %s: %s', (_description, query, expectedName) => {
    expect(searchPlaces(index, query)[0]?.name).toBe(expectedName);
  });

  it('lists places with one name under their regions', () => {
    const regions = searchPlaces(index, '고성군').map((place) => place.region);

    expect(regions.sort()).toEqual(['강원', '경남']);
  });

  it('omits a place with the same name in another region', () => {
    expect(searchPlaces(index, '강원 고성군')).toMatchObject([{ region: '강원' }]);
  });

  it.each(['%', '😀', 'zzzzqq'])('returns nothing for %s', (query) => {
    expect(searchPlaces(index, query)).toEqual([]);
  });
});

describe('stations', async () => {
  const index = await buildPlaceIndex(
    [
      {
        id: 'west',
        name: '㈜한빛에너지 솔뫼셀프주유소',
        address: '경기도 이천시 마장면 덕평로 21',
        lat: 37.23,
        lng: 127.35,
      },
      {
        id: 'middle',
        name: '새터주유소',
        address: '경기 이천시 마장면 덕평로 212',
        lat: 37.24,
        lng: 127.36,
      },
      {
        id: 'east',
        name: '들녘주유소',
        address: '경기 이천시 덕평로 900 (관고동)',
        lat: 37.23,
        lng: 127.38,
      },
    ],
    [],
  );

  it.each([
    ['its name without the company and 셀프', '솔뫼주유소', 'west'],
    ['its region and the start of its name', '이천 새터주', 'middle'],
    ['its road address', '경기도 이천시 마장면 덕평로 21', 'west'],
    ['its address with the locality in parentheses', '경기 이천시 덕평로 900 (관고동)', 'east'],
    ['its address in English order', '212 Deokpyeong-ro, Icheon-si', 'middle'],
  ])('finds a station by %s', (_description, query, expectedId) => {
    expect(searchPlaces(index, query)[0]?.stationId).toBe(expectedId);
  });

  it('returns the road for a building number that has no station', () => {
    expect(searchPlaces(index, '덕평로 2')[0]).toMatchObject({ name: '덕평로', kind: 'road' });
  });

  it('locates a road at its most central station', () => {
    expect(searchPlaces(index, '덕평로')).toMatchObject([{ lat: 37.24, lng: 127.36 }]);
  });

  it('finds a locality that occurs in an address', () => {
    expect(searchPlaces(index, '마장면')).toMatchObject([{ region: '경기 이천시', kind: 'town' }]);
  });
});

describe('imported places', async () => {
  const importedPlaces: Place[] = [
    { name: '선릉역', region: '', kind: 'railStation', lat: 37.505, lng: 127.048 },
    { name: '한티역', region: '', kind: 'railStation', lat: 37.496, lng: 127.053 },
  ];
  const index = await buildPlaceIndex([], importedPlaces);

  it('replaces the point of the same place in the gazetteer', () => {
    expect(searchPlaces(index, '선릉역')).toMatchObject([{ region: '서울 강남구', lat: 37.505 }]);
  });

  it('infers a missing region from the nearest places', () => {
    expect(searchPlaces(index, '한티역')).toMatchObject([{ region: '서울 강남구' }]);
  });
});
