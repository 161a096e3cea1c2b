import type { DiscountLine } from '@gadeuk/contracts/orders';
import type { Transaction } from '../../database/connection';
import { addUsedCardBenefit } from '../cards/card-benefit';
import { getAvailableDiscounts } from './available-discounts';
import { addPointEntry } from './points';

/** What a completed order used and earned. */
interface DiscountUsage {
  userId: string;
  stationName: string;
  discountLines: DiscountLine[];
  pointsEarned: number;
}

/** An unlimited coupon's `remaining` is null and stays null. */
async function addCouponUses(
  transaction: Transaction,
  couponId: string,
  useCount: number,
): Promise<void> {
  await transaction
    .updateTable('coupons')
    .set((builder) => ({ remaining: builder('remaining', '+', useCount) }))
    .where('id', '=', couponId)
    .execute();
}

/** The caller holds the user's lock. */
export async function consumeDiscounts(
  transaction: Transaction,
  { userId, stationName, discountLines, pointsEarned }: DiscountUsage,
  now: Date,
): Promise<void> {
  const entry = { userId, description: stationName, createdAt: now };
  for (const { source, discountId, amount } of discountLines) {
    if (source === 'membership') await addUsedCardBenefit(transaction, discountId, amount);
    if (source === 'coupon') await addCouponUses(transaction, discountId, -1);
    if (source === 'points') {
      await addPointEntry(transaction, { ...entry, type: 'redeemed', amount: -amount });
    }
  }
  await addPointEntry(transaction, { ...entry, type: 'earned', amount: pointsEarned });
}

/** Undoes `consumeDiscounts`. The caller holds the user's lock. */
export async function restoreDiscounts(
  transaction: Transaction,
  { userId, stationName, discountLines, pointsEarned }: DiscountUsage,
  now: Date,
): Promise<void> {
  const entry = { userId, description: stationName, createdAt: now };
  for (const { source, discountId, amount } of discountLines) {
    if (source === 'membership') await addUsedCardBenefit(transaction, discountId, -amount);
    if (source === 'coupon') await addCouponUses(transaction, discountId, 1);
    if (source === 'points') {
      await addPointEntry(transaction, { ...entry, type: 'restored', amount });
    }
  }

  // Points that are spent, or reserved by an active order, are not taken back.
  const { pointBalance } = await getAvailableDiscounts(transaction, { userId, now });
  const reversedAmount = Math.min(pointsEarned, pointBalance);
  await addPointEntry(transaction, { ...entry, type: 'reversed', amount: -reversedAmount });
}
