import type { PricingCard, PricingCoupon, PricingInput } from '../pricing-input';

export function buildCard(fields: Partial<PricingCard> = {}): PricingCard {
  return {
    id: 'card',
    tier: 'Gold',
    expiry: '2027-12-31',
    discountPerLitre: 60,
    remainingBenefit: 100_000,
    ...fields,
  };
}

export function buildCoupon(fields: Partial<PricingCoupon> = {}): PricingCoupon {
  return {
    id: 'coupon',
    title: '새해 쿠폰',
    type: 'perLitre',
    value: 100,
    minSpend: 0,
    validTo: '2027-01-31',
    sequenceNumber: 1,
    ...fields,
  };
}

/** A completion of 30 litres at 1,650 won on a 50,000 won authorization, without discounts. */
export function buildPricingInput(fields: Partial<PricingInput> = {}): PricingInput {
  return {
    requestedAmount: 50_000,
    volumeMillilitres: 30_000,
    isCompletion: true,
    unitPrice: 1650,
    cards: [],
    coupons: [],
    pointBalance: 0,
    pointsToRedeem: 0,
    memberDiscountPerLitre: 0,
    ...fields,
  };
}
