import { expect, it } from 'vitest';
import { CARD_PALETTES } from '@/constants/benefit-artwork';
import {
  getCardStatus,
  getTierPalette,
  selectProductsOnSale,
  sortCardsByStatus,
} from '../membership-cards';

it.each([
  { today: '2027-12-31', remainingBenefit: 1, expectedStatus: 'active' },
  { today: '2027-12-31', remainingBenefit: 0, expectedStatus: 'usedUp' },
  { today: '2028-01-01', remainingBenefit: 1, expectedStatus: 'expired' },
])(
  'reports a card that ends in 2027 with $remainingBenefit won as $expectedStatus on $today',
  ({ today, remainingBenefit, expectedStatus }) => {
    expect(getCardStatus({ expiry: '2027-12-31', remainingBenefit }, today)).toBe(expectedStatus);
  },
);

it('sorts active cards before used-up and expired ones', () => {
  const cards = [
    { id: 'expired', expiry: '2026-12-31', remainingBenefit: 500 },
    { id: 'usedUp', expiry: '2027-06-30', remainingBenefit: 0 },
    { id: 'active', expiry: '2027-12-31', remainingBenefit: 500 },
  ];

  const sortedIds = sortCardsByStatus(cards, '2027-01-08').map(({ id }) => id);

  expect(sortedIds).toEqual(['active', 'usedUp', 'expired']);
});

it('selects the palette by a word of the tier, in any case', () => {
  expect(getTierPalette('GOLD Plus')).toBe(CARD_PALETTES.gold);
});

it('selects the standard palette for an unknown tier', () => {
  expect(getTierPalette('패밀리')).toBe(CARD_PALETTES.standard);
});

it("replaces a product's price with the store's", () => {
  const products = selectProductsOnSale(
    [{ id: 'gold', price: 39_000 }],
    [{ productId: 'gold', price: 39_900 }],
  );

  expect(products).toEqual([{ id: 'gold', price: 39_900 }]);
});

it('omits a product that the store does not sell', () => {
  const products = selectProductsOnSale(
    [{ id: 'gold', price: 39_000 }],
    [{ productId: 'silver', price: 14_900 }],
  );

  expect(products).toEqual([]);
});
