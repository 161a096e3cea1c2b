import type { DiscountType } from '@gadeuk/contracts/benefits';

export interface PricingCard {
  id: string;
  tier: string;
  expiry: string;
  discountPerLitre: number;
  remainingBenefit: number;
}

export interface PricingCoupon {
  id: string;
  title: string;
  type: DiscountType;
  value: number;
  minSpend: number;
  validTo: string;
  /** Lower for an older coupon. */
  sequenceNumber: number;
}

/** A user's valid discounts, less what their other active orders have reserved. */
export interface AvailableDiscounts {
  cards: PricingCard[];
  coupons: PricingCoupon[];
  pointBalance: number;
}

export interface PricingInput {
  /** The pre-authorized amount. */
  requestedAmount: number;
  /** Absent in a quote by amount, which buys what `requestedAmount` pays for. */
  volumeMillilitres?: number;
  /** True when `volumeMillilitres` is what a pump dispensed. */
  isCompletion: boolean;
  unitPrice: number;
  cards: PricingCard[];
  coupons: PricingCoupon[];
  pointBalance: number;
  pointsToRedeem: number;
  /** 0 for a basic member. */
  memberDiscountPerLitre: number;
}
