import type { UnusedCoupon } from '@gadeuk/contracts/orders';
import { calculatePerLitreDiscount } from './arithmetic';
import type { PricingCoupon } from './pricing-input';

interface CouponBasis {
  volumeMillilitres: number;
  /** The amount compared with `minSpend`. */
  spendAmount: number;
  /** The amount left after the membership lines. */
  payableAmount: number;
}

interface CouponSelection {
  best?: { coupon: PricingCoupon; amount: number };
  unusedCoupons: UnusedCoupon[];
}

function calculateCouponAmount({ type, value }: PricingCoupon, basis: CouponBasis): number {
  switch (type) {
    case 'perLitre':
      return calculatePerLitreDiscount(basis.volumeMillilitres, value);
    case 'percent':
      return Math.floor((basis.payableAmount * value) / 100);
    case 'fixed':
      return value;
  }
}

/** Selects the coupon that saves most. Ties go to the earliest `validTo`, then to the oldest. */
export function selectCoupon(coupons: PricingCoupon[], basis: CouponBasis): CouponSelection {
  const [best] = coupons
    .filter((coupon) => coupon.minSpend <= basis.spendAmount)
    .map((coupon) => ({
      coupon,
      amount: Math.min(calculateCouponAmount(coupon, basis), basis.payableAmount),
    }))
    .filter(({ amount }) => amount > 0)
    .sort(
      (first, second) =>
        second.amount - first.amount ||
        first.coupon.validTo.localeCompare(second.coupon.validTo) ||
        first.coupon.sequenceNumber - second.coupon.sequenceNumber,
    );

  const reasonIfEligible = best ? 'otherCouponApplied' : 'nothingPayable';
  const unusedCoupons = coupons
    .filter((coupon) => coupon !== best?.coupon)
    .map(({ id, title, minSpend }): UnusedCoupon => ({
      couponId: id,
      title,
      minSpend,
      reason: minSpend > basis.spendAmount ? 'belowMinSpend' : reasonIfEligible,
    }));
  return { best, unusedCoupons };
}
