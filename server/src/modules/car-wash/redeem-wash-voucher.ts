import type { WashRedemption } from '@gadeuk/contracts/car-wash';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { lockUserIncludingDeleted } from '../accounts/users';
import { getWashVoucherStatus } from './wash-vouchers';

async function assertStationHasCarWash(database: Database, stationId: string): Promise<void> {
  const { hasCarWash } = await database
    .selectFrom('stations')
    .select('hasCarWash')
    .where('id', '=', stationId)
    .executeTakeFirstOrThrow();
  if (!hasCarWash) {
    throw new ProblemError('car_wash_unavailable', `hasCarWash is false for station ${stationId}`);
  }
}

export async function redeemWashVoucher(
  { database, clock }: Dependencies,
  stationId: string,
  code: string,
): Promise<WashRedemption> {
  await assertStationHasCarWash(database, stationId);
  const coupon = await database
    .selectFrom('washVouchers as voucher')
    .innerJoin('washCoupons as coupon', 'coupon.id', 'voucher.couponId')
    .select(['coupon.userId', 'coupon.title'])
    .where('voucher.code', '=', code)
    .executeTakeFirstOrThrow(() => createNotFoundError('Wash voucher', code));

  return database.transaction().execute(async (transaction) => {
    await lockUserIncludingDeleted(transaction, coupon.userId);
    // Read after the lock, so that a voucher cannot be redeemed once its coupon was issued again.
    const now = clock.getTime();
    const voucher = await transaction
      .selectFrom('washVouchers')
      .selectAll()
      .where('code', '=', code)
      .executeTakeFirstOrThrow(() => createNotFoundError('Wash voucher', code));

    const status = getWashVoucherStatus(voucher, now);
    if (status === 'used') throw new ProblemError('voucher_used', 'The voucher status is used');
    if (status === 'expired') {
      throw new ProblemError('voucher_expired', `validTo was ${voucher.validTo.toISOString()}`);
    }

    await transaction
      .updateTable('washVouchers')
      .set({ usedAt: now, stationId })
      .where('id', '=', voucher.id)
      .execute();
    return { title: coupon.title, usedAt: now.toISOString() };
  });
}
