import { sumDiscountLines } from '@gadeuk/contracts/orders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateOrderPrice } from '../calculate-order-price';
import type { PricingInput } from '../pricing-input';
import { buildCard, buildCoupon } from './pricing-builders';

const cardArbitrary = fc
  .record({
    id: fc.uuid(),
    expiry: fc.constantFrom('2027-03-31', '2027-12-31'),
    discountPerLitre: fc.nat(300),
    remainingBenefit: fc.nat(20_000),
  })
  .map(buildCard);

const couponArbitrary = fc
  .tuple(
    fc.record({ id: fc.uuid(), minSpend: fc.nat(100_000), sequenceNumber: fc.nat() }),
    fc.oneof(
      fc.record({ type: fc.constant('perLitre'), value: fc.integer({ min: 1, max: 500 }) }),
      fc.record({ type: fc.constant('percent'), value: fc.integer({ min: 1, max: 100 }) }),
      fc.record({ type: fc.constant('fixed'), value: fc.integer({ min: 1, max: 60_000 }) }),
    ),
  )
  .map(([fields, discount]) => buildCoupon({ ...fields, ...discount }));

const inputArbitrary: fc.Arbitrary<PricingInput> = fc.record({
  requestedAmount: fc.integer({ min: 5, max: 300 }).map((thousands) => thousands * 1_000),
  volumeMillilitres: fc.option(fc.oneof(fc.nat(80_000), fc.nat(1_000_000)), { nil: undefined }),
  isCompletion: fc.boolean(),
  unitPrice: fc.integer({ min: 100, max: 10_000 }),
  cards: fc.uniqueArray(cardArbitrary, { maxLength: 3, selector: ({ id }) => id }),
  coupons: fc.uniqueArray(couponArbitrary, {
    maxLength: 5,
    selector: ({ sequenceNumber }) => sequenceNumber,
  }),
  pointBalance: fc.nat(200_000),
  pointsToRedeem: fc.nat(200_000),
  memberDiscountPerLitre: fc.nat(200),
});

function assertForAllInputs(assertProperty: (input: PricingInput) => void) {
  fc.assert(fc.property(inputArbitrary, assertProperty), { seed: 20270108, numRuns: 1_000 });
}

function sumSourceLines(input: PricingInput, source: string) {
  const { discountLines } = calculateOrderPrice(input);
  return sumDiscountLines(discountLines.filter((line) => line.source === source));
}

it('splits the gross amount into discounts, charge and shortfall without a remainder', () => {
  assertForAllInputs((input) => {
    const { grossAmount, discountLines, charged, shortfallAmount } = calculateOrderPrice(input);

    expect(sumDiscountLines(discountLines) + charged + shortfallAmount).toBe(grossAmount);
  });
});

it('has only positive whole lines, whose sum is at most the gross amount', () => {
  assertForAllInputs((input) => {
    const { grossAmount, discountLines } = calculateOrderPrice(input);

    expect(discountLines.filter(({ amount }) => amount < 1 || !Number.isInteger(amount))).toEqual(
      [],
    );
    expect(sumDiscountLines(discountLines)).toBeLessThanOrEqual(grossAmount);
  });
});

it('charges between 0 and the authorized amount', () => {
  assertForAllInputs((input) => {
    const { charged } = calculateOrderPrice(input);

    expect(charged).toBeGreaterThanOrEqual(0);
    expect(charged).toBeLessThanOrEqual(input.requestedAmount);
  });
});

it('computes the same gross amount as BigInt arithmetic', () => {
  assertForAllInputs((input) => {
    fc.pre(input.volumeMillilitres !== undefined);
    const expected = (BigInt(input.volumeMillilitres) * BigInt(input.unitPrice) + 500n) / 1000n;

    expect(calculateOrderPrice(input).grossAmount).toBe(Number(expected));
  });
});

it('saves as much as the best coupon would alone', () => {
  assertForAllInputs((input) => {
    const amounts = input.coupons.map((coupon) =>
      sumSourceLines({ ...input, coupons: [coupon] }, 'coupon'),
    );

    expect(sumSourceLines(input, 'coupon')).toBe(Math.max(0, ...amounts));
  });
});

it('has the same lines for any order of the coupons', () => {
  assertForAllInputs((input) => {
    const reversedPrice = calculateOrderPrice({ ...input, coupons: input.coupons.toReversed() });

    expect(reversedPrice.discountLines).toEqual(calculateOrderPrice(input).discountLines);
  });
});

it('takes no more from a card than its remaining benefit', () => {
  assertForAllInputs((input) => {
    const { discountLines } = calculateOrderPrice(input);

    for (const { id, remainingBenefit } of input.cards) {
      const cardLines = discountLines.filter(
        (line) => line.source === 'membership' && line.discountId === id,
      );
      expect(sumDiscountLines(cardLines)).toBeLessThanOrEqual(remainingBenefit);
    }
  });
});

it('redeems no more points than the user has and asked for', () => {
  assertForAllInputs((input) => {
    expect(sumSourceLines(input, 'points')).toBeLessThanOrEqual(
      Math.min(input.pointBalance, input.pointsToRedeem),
    );
  });
});

it('keeps the memberOnly line whole at maxApplicablePoints', () => {
  assertForAllInputs((input) => {
    const pointsToRedeem = calculateOrderPrice(input).maxApplicablePoints;

    expect(sumSourceLines({ ...input, pointsToRedeem }, 'memberOnly')).toBe(
      sumSourceLines({ ...input, pointsToRedeem: 0 }, 'memberOnly'),
    );
  });
});
