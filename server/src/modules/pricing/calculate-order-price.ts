import type { DiscountLine, UnusedCoupon } from '@gadeuk/contracts/orders';
import {
  calculateGrossAmount,
  calculatePerLitreDiscount,
  calculateVolumeMillilitres,
} from './arithmetic';
import type { PricingInput } from './pricing-input';
import { selectCoupon } from './select-coupon';

/** A pump that stops at 50,000 won can report 30.120 L at 1,660 won, which is 49,999. */
const PUMP_STOP_TOLERANCE = 100;
/** 0.5% of the charge. */
const WON_PER_POINT_EARNED = 200;

export interface OrderPrice {
  volumeMillilitres: number;
  grossAmount: number;
  discountLines: DiscountLine[];
  charged: number;
  /** The payable amount above the pre-authorization. It is reported and never charged. */
  shortfallAmount: number;
  pointsEarned: number;
  /** The most points that leave the `memberOnly` line whole. */
  maxApplicablePoints: number;
  unusedCoupons: UnusedCoupon[];
}

function getSpendAmount(
  { requestedAmount, isCompletion }: PricingInput,
  grossAmount: number,
): number {
  const isWithinTolerance = isCompletion && requestedAmount - grossAmount < PUMP_STOP_TOLERANCE;
  return isWithinTolerance ? Math.max(grossAmount, requestedAmount) : grossAmount;
}

/** The one pricing function: quotes, new orders, completions and effective prices all call it. */
export function calculateOrderPrice(input: PricingInput): OrderPrice {
  const { requestedAmount, unitPrice, pointBalance, memberDiscountPerLitre } = input;
  const volumeMillilitres =
    input.volumeMillilitres ?? calculateVolumeMillilitres(requestedAmount, unitPrice);
  const grossAmount =
    input.volumeMillilitres === undefined
      ? requestedAmount
      : calculateGrossAmount(volumeMillilitres, unitPrice);

  const discountLines: DiscountLine[] = [];
  let payableAmount = grossAmount;
  function addCappedLine(line: DiscountLine): void {
    const amount = Math.min(line.amount, payableAmount);
    if (amount === 0) return;
    discountLines.push({ ...line, amount });
    payableAmount -= amount;
  }

  for (const card of input.cards.toSorted((first, second) =>
    first.expiry.localeCompare(second.expiry),
  )) {
    const uncappedAmount = calculatePerLitreDiscount(volumeMillilitres, card.discountPerLitre);
    addCappedLine({
      discountId: card.id,
      source: 'membership',
      title: card.tier,
      type: 'perLitre',
      value: card.discountPerLitre,
      amount: Math.min(uncappedAmount, card.remainingBenefit),
    });
  }

  const spendAmount = getSpendAmount(input, grossAmount);
  const { best, unusedCoupons } = selectCoupon(input.coupons, {
    volumeMillilitres,
    spendAmount,
    payableAmount,
  });
  if (best) {
    const { id, title, type, value } = best.coupon;
    addCappedLine({ discountId: id, source: 'coupon', title, type, value, amount: best.amount });
  }

  const memberOnlyAmount = calculatePerLitreDiscount(volumeMillilitres, memberDiscountPerLitre);
  const maxApplicablePoints = Math.min(pointBalance, Math.max(0, payableAmount - memberOnlyAmount));
  const pointCount = Math.min(input.pointsToRedeem, pointBalance, payableAmount);
  addCappedLine({
    discountId: 'points',
    source: 'points',
    title: '포인트',
    type: 'fixed',
    value: pointCount,
    amount: pointCount,
  });
  addCappedLine({
    discountId: 'memberOnly',
    source: 'memberOnly',
    title: '정회원 할인',
    type: 'perLitre',
    value: memberDiscountPerLitre,
    amount: memberOnlyAmount,
  });

  const charged = Math.min(payableAmount, requestedAmount);
  return {
    volumeMillilitres,
    grossAmount,
    discountLines,
    charged,
    shortfallAmount: payableAmount - charged,
    pointsEarned: Math.floor(charged / WON_PER_POINT_EARNED),
    maxApplicablePoints,
    unusedCoupons,
  };
}
