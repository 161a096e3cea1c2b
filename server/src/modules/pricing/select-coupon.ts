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

interface CouponSaving {
  coupon: PricingCoupon;
  amount: number;
}

interface CouponSelection {
  best?: CouponSaving;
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

/** Ties go to the earliest `validTo`, then to the oldest. */
function isBetterSaving(first: CouponSaving, second: CouponSaving): boolean {
  const order =
    second.amount - first.amount ||
    first.coupon.validTo.localeCompare(second.coupon.validTo) ||
    first.coupon.sequenceNumber - second.coupon.sequenceNumber;
  return order < 0;
}

/** Selects the coupon that saves most. */
export function selectCoupon(coupons: PricingCoupon[], basis: CouponBasis): CouponSelection {
  let best: CouponSaving | undefined;
  for (const coupon of coupons) {
    if (coupon.minSpend > basis.spendAmount) continue;
    const amount = Math.min(calculateCouponAmount(coupon, basis), basis.payableAmount);
    const saving = { coupon, amount };
    if (amount > 0 && (!best || isBetterSaving(saving, best))) best = saving;
  }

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
