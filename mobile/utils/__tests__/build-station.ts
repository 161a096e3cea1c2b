import type { Station } from '@gadeuk/contracts/stations';

export const NOW = new Date('2027-01-08T01:00:00Z');

/** A station in Gangnam that sells gasoline at 1,650 won, with no discount and a current price. */
export function buildStation(fields: Partial<Station> = {}): Station {
  return {
    id: 'yeoksam',
    name: '역삼셀프주유소',
    brand: 'sk',
    lat: 37.5,
    lng: 127.03,
    address: '서울 강남구 테헤란로 212',
    isSelf: true,
    hasCarWash: false,
    businessNumber: null,
    prices: { gasoline: 1650 },
    effectivePrices: {},
    memberDiscountPerLitre: 0,
    acceptsOrders: true,
    updatedAt: NOW.toISOString(),
    ...fields,
  };
}
