// The stations next to the preview's location. Between them they show every state of a station.
import type { Coordinates } from '@gadeuk/contracts/coordinates';
import { minutesInDay } from 'date-fns/constants';
import type { SeedStation } from './seed-station';

export const PREVIEW_LOCATION: Coordinates = { lat: 37.4979, lng: 127.0325 };

const DEFAULTS = {
  isSelf: true,
  hasCarWash: false,
  hasPosKey: true,
  memberDiscountPerLitre: 20,
  priceAgeMinutes: 12,
  priceChanges: [
    { daysAgo: 190, priceOffset: 45 },
    { daysAgo: 22, priceOffset: 30 },
    { daysAgo: 15, priceOffset: 10 },
    { daysAgo: 8, priceOffset: 0 },
  ],
};

export const YEOKSAM_STATION: SeedStation = {
  ...DEFAULTS,
  id: 'yeoksam-self',
  name: '역삼셀프주유소',
  brand: 'sk',
  lat: 37.5005,
  lng: 127.0364,
  address: '서울 강남구 테헤란로 212',
  businessNumber: '220-81-40517',
  hasCarWash: true,
  prices: { gasoline: 1650, premium: 1920, diesel: 1540 },
  memberDiscountPerLitre: 30,
  priceChanges: [
    { daysAgo: 190, priceOffset: 18 },
    { daysAgo: 130, priceOffset: 39 },
    { daysAgo: 80, priceOffset: 65 },
    { daysAgo: 35, priceOffset: 52 },
    { daysAgo: 24, priceOffset: 42 },
    { daysAgo: 18, priceOffset: 47 },
    { daysAgo: 14, priceOffset: 24 },
    { daysAgo: 9, priceOffset: 12 },
    { daysAgo: 4, priceOffset: 0 },
  ],
};

export const SEOLLEUNG_STATION: SeedStation = {
  ...DEFAULTS,
  id: 'seolleung',
  name: '선릉주유소',
  brand: 'gs',
  lat: 37.5031,
  lng: 127.0445,
  address: '서울 강남구 테헤란로 318',
  businessNumber: '220-81-62934',
  prices: { gasoline: 1629, diesel: 1519 },
};

export const ATTENDED_STATION: SeedStation = {
  ...DEFAULTS,
  id: 'attended',
  name: 'HD현대오일뱅크㈜직영 국기원사거리주유소',
  brand: 'hyundai',
  lat: 37.5034,
  lng: 127.0302,
  address: '서울 강남구 테헤란로7길 48',
  businessNumber: '214-85-17706',
  isSelf: false,
  hasCarWash: true,
  prices: { gasoline: 1784, premium: 2045, diesel: 1669 },
};

export const FEATURED_STATIONS: SeedStation[] = [
  YEOKSAM_STATION,
  SEOLLEUNG_STATION,
  ATTENDED_STATION,
  {
    ...DEFAULTS,
    id: 'no-orders',
    name: '우성알뜰주유소',
    brand: 'altteul',
    lat: 37.4917,
    lng: 127.0334,
    address: '서울 강남구 도곡로3길 19',
    businessNumber: '220-12-58841',
    prices: { gasoline: 1638, diesel: 1525 },
    memberDiscountPerLitre: 0,
    hasPosKey: false,
  },
  {
    ...DEFAULTS,
    id: 'stale-prices',
    name: '진흥셀프주유소',
    brand: 'soil',
    lat: 37.4967,
    lng: 127.0236,
    address: '서울 서초구 서초대로 371',
    businessNumber: '214-09-73325',
    prices: { gasoline: 1615, diesel: 1505 },
    priceAgeMinutes: 6 * minutesInDay,
  },
  {
    ...DEFAULTS,
    id: 'lpg-only',
    name: '신논현LPG충전소',
    brand: 'e1',
    lat: 37.5052,
    lng: 127.0262,
    address: '서울 강남구 봉은사로 115',
    businessNumber: '211-86-30492',
    isSelf: false,
    prices: { lpg: 1049 },
  },
];
