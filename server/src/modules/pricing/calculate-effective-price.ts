import { calculateOrderPrice } from './calculate-order-price';
import type { PricingInput } from './pricing-input';

const REFERENCE_AMOUNT = 50_000;

/** "Your price": won per litre on a 50,000 won order, after every discount except points. */
export function calculateEffectivePrice({
  unitPrice,
  cards,
  coupons,
  memberDiscountPerLitre,
}: Pick<PricingInput, 'unitPrice' | 'cards' | 'coupons' | 'memberDiscountPerLitre'>): number {
  const { charged, volumeMillilitres } = calculateOrderPrice({
    requestedAmount: REFERENCE_AMOUNT,
    isCompletion: false,
    unitPrice,
    cards,
    coupons,
    pointBalance: 0,
    pointsToRedeem: 0,
    memberDiscountPerLitre,
  });
  return Math.round((charged * 1000) / volumeMillilitres);
}
