import type { Benefits } from '@gadeuk/contracts/benefits';
import type { Database } from '../../database/connection';
import { listWashCoupons } from '../car-wash/wash-coupons';
import { getAvailableDiscounts } from './available-discounts';
import { listCouponsById } from './coupons';

/** What the user can spend now, without what an active order or an issued voucher has reserved. */
export async function getBenefits(
  database: Database,
  userId: string,
  now: Date,
): Promise<Benefits> {
  const { pointBalance, coupons, cards } = await getAvailableDiscounts(database, { userId, now });
  const couponIds = coupons.map(({ id }) => id);
  const washCoupons = await listWashCoupons(database, userId, now);
  return {
    pointBalance,
    coupons: await listCouponsById(database, couponIds),
    remainingCardBenefit: cards.reduce((total, card) => total + card.remainingBenefit, 0),
    washCouponCount: washCoupons.filter(({ status }) => status === 'available').length,
  };
}
