import { describe, expect, it } from 'vitest';
import { calculateEffectivePrice } from '../calculate-effective-price';
import { calculateOrderPrice } from '../calculate-order-price';
import type { PricingInput } from '../pricing-input';
import { buildCard, buildCoupon, buildPricingInput } from './pricing-builders';

const ALL_DISCOUNTS = {
  cards: [buildCard()],
  coupons: [buildCoupon()],
  pointBalance: 1_000,
  pointsToRedeem: 1_000,
  memberDiscountPerLitre: 30,
};

function calculatePrice(fields: Partial<PricingInput>) {
  return calculateOrderPrice(buildPricingInput(fields));
}

describe('with a card, a coupon, points and the member discount', () => {
  it('quotes 43,243 won for 50,000 won', () => {
    const price = calculatePrice({
      ...ALL_DISCOUNTS,
      volumeMillilitres: undefined,
      isCompletion: false,
    });

    expect(price).toMatchObject({
      volumeMillilitres: 30_303,
      grossAmount: 50_000,
      discountLines: [{ amount: 1_818 }, { amount: 3_030 }, { amount: 1_000 }, { amount: 909 }],
      charged: 43_243,
    });
  });

  it('charges 42,800 won for 30 litres', () => {
    expect(calculatePrice(ALL_DISCOUNTS)).toMatchObject({
      grossAmount: 49_500,
      discountLines: [
        { source: 'membership', amount: 1_800 },
        { source: 'coupon', amount: 3_000 },
        { source: 'points', amount: 1_000 },
        { source: 'memberOnly', amount: 900 },
      ],
      charged: 42_800,
      pointsEarned: 214,
    });
  });

  it('has an effective price of 1,460 won, which ignores points', () => {
    expect(calculateEffectivePrice({ ...ALL_DISCOUNTS, unitPrice: 1650 })).toBe(1460);
  });
});

describe('amounts', () => {
  it.each([
    [10_010, 16_517],
    [10_002, 16_503],
  ])('rounds the gross amount of %i ml half up to %i won', (volumeMillilitres, expected) => {
    expect(calculatePrice({ volumeMillilitres }).grossAmount).toBe(expected);
  });

  it('reports the amount above the authorization as a shortfall', () => {
    expect(calculatePrice({ volumeMillilitres: 31_000 })).toMatchObject({
      charged: 50_000,
      shortfallAmount: 1_150,
    });
  });

  it('rounds the earned points down', () => {
    expect(calculatePrice({})).toMatchObject({ charged: 49_500, pointsEarned: 247 });
  });

  it('has no lines for zero litres', () => {
    expect(calculatePrice({ ...ALL_DISCOUNTS, volumeMillilitres: 0 })).toMatchObject({
      discountLines: [],
      charged: 0,
    });
  });
});

describe('membership lines', () => {
  it('caps a line at the remaining card benefit', () => {
    const price = calculatePrice({ cards: [buildCard({ remainingBenefit: 700 })] });

    expect(price.discountLines).toMatchObject([{ amount: 700 }]);
  });

  it('applies every card, earliest expiry first', () => {
    const cards = [buildCard({ id: 'later' }), buildCard({ id: 'earlier', expiry: '2027-02-01' })];

    expect(calculatePrice({ cards }).discountLines).toMatchObject([
      { discountId: 'earlier' },
      { discountId: 'later' },
    ]);
  });
});

describe('the coupon line', () => {
  it('selects the coupon that saves most and explains the others', () => {
    const coupons = [
      buildCoupon({ id: 'smaller' }),
      buildCoupon({ id: 'best', type: 'fixed', value: 3_001 }),
      buildCoupon({ id: 'ineligible', type: 'fixed', value: 9_000, minSpend: 70_000 }),
    ];

    expect(calculatePrice({ coupons })).toMatchObject({
      discountLines: [{ discountId: 'best', amount: 3_001 }],
      unusedCoupons: [
        { couponId: 'smaller', reason: 'otherCouponApplied' },
        { couponId: 'ineligible', reason: 'belowMinSpend' },
      ],
    });
  });

  it('breaks a tie by the earliest validTo', () => {
    const coupons = [
      buildCoupon(),
      buildCoupon({ id: 'expiring', validTo: '2027-01-10', sequenceNumber: 2 }),
    ];

    expect(calculatePrice({ coupons }).discountLines).toMatchObject([{ discountId: 'expiring' }]);
  });

  it('breaks a tie on validTo by the oldest coupon', () => {
    const coupons = [buildCoupon({ sequenceNumber: 2 }), buildCoupon({ id: 'oldest' })];

    expect(calculatePrice({ coupons }).discountLines).toMatchObject([{ discountId: 'oldest' }]);
  });

  it('applies a percentage to the amount left after membership', () => {
    const price = calculatePrice({
      cards: [buildCard()],
      coupons: [buildCoupon({ type: 'percent', value: 10 })],
    });

    expect(price.discountLines).toMatchObject([{ amount: 1_800 }, { amount: 4_770 }]);
  });

  it('rounds 3% of 49,530 won down to 1,485', () => {
    const price = calculatePrice({
      unitPrice: 1651,
      coupons: [buildCoupon({ type: 'percent', value: 3 })],
    });

    expect(price.discountLines).toMatchObject([{ amount: 1_485 }]);
  });

  it('applies no minSpend tolerance to a quote of 49,962 won', () => {
    const price = calculatePrice({
      isCompletion: false,
      volumeMillilitres: 30_280,
      coupons: [buildCoupon({ minSpend: 50_000 })],
    });

    expect(price.discountLines).toEqual([]);
  });

  it('compares minSpend with the gross amount', () => {
    const price = calculatePrice({
      cards: [buildCard()],
      coupons: [buildCoupon({ minSpend: 49_500 })],
    });

    expect(price.discountLines).toMatchObject([{ source: 'membership' }, { source: 'coupon' }]);
  });

  it.each([
    [49_901, 1],
    [49_900, 0],
  ])(
    'gives a pump that stops at %i won of 50,000 %i lines for that minSpend',
    (grossAmount, lineCount) => {
      const coupons = [buildCoupon({ minSpend: 50_000 })];

      const price = calculatePrice({ coupons, volumeMillilitres: grossAmount, unitPrice: 1000 });

      expect(price.discountLines).toHaveLength(lineCount);
    },
  );
});

describe('the points line', () => {
  it('is capped at the amount still payable', () => {
    const price = calculatePrice({
      pointBalance: 90_000,
      pointsToRedeem: 90_000,
      memberDiscountPerLitre: 30,
    });

    expect(price).toMatchObject({
      discountLines: [{ source: 'points', amount: 49_500 }],
      charged: 0,
    });
  });

  it('has a maxApplicablePoints that leaves the memberOnly line whole', () => {
    expect(
      calculatePrice({ pointBalance: 90_000, memberDiscountPerLitre: 30 }).maxApplicablePoints,
    ).toBe(48_600);
  });
});
