import type { WashCoupon } from '@gadeuk/contracts/car-wash';
import type { GrantAudience, WashCouponTerms } from '@gadeuk/contracts/grants';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { sql } from 'kysely';
import { analyzeTable } from '../../database/analyze-table';
import type { Database, Transaction } from '../../database/connection';
import { buildRecipientTable } from '../accounts/grant-recipients';

interface WashCouponUsage {
  validTo: string;
  isUsed: boolean;
  hasValidVoucher: boolean;
}

/** The status is derived, never stored, so a voucher expires at midnight without a job. */
function getWashCouponStatus(usage: WashCouponUsage, now: Date): WashCoupon['status'] {
  if (usage.isUsed) return 'used';
  if (usage.hasValidVoucher) return 'issued';
  return usage.validTo < getSeoulDate(now) ? 'expired' : 'available';
}

/** Earliest `validTo` first, then oldest first: the order in which vouchers use them. */
export async function listWashCoupons(
  database: Database,
  userId: string,
  now: Date,
): Promise<WashCoupon[]> {
  const rows = await database
    .selectFrom('washCoupons as coupon')
    .leftJoin('washVouchers as voucher', 'voucher.couponId', 'coupon.id')
    .select([
      'coupon.id',
      'coupon.title',
      'coupon.validTo',
      sql<boolean>`count(voucher.used_at) > 0`.as('isUsed'),
      sql<boolean>`count(*) filter (where voucher.valid_to >= ${now}) > 0`.as('hasValidVoucher'),
    ])
    .where('coupon.userId', '=', userId)
    .groupBy('coupon.id')
    .orderBy('coupon.validTo')
    .orderBy('coupon.createdAt')
    .orderBy('coupon.sequenceNumber')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    userId,
    title: row.title,
    validTo: row.validTo,
    status: getWashCouponStatus(row, now),
  }));
}

export async function grantWashCoupon(
  transaction: Transaction,
  userId: string,
  { title, validTo }: WashCouponTerms,
  now: Date,
): Promise<WashCoupon> {
  const { id } = await transaction
    .insertInto('washCoupons')
    .values({ userId, title, validTo, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const status = getWashCouponStatus({ validTo, isUsed: false, hasValidVoucher: false }, now);
  return { id, userId, title, validTo, status };
}

/** Returns the number of recipients. */
export async function grantWashCouponToAudience(
  transaction: Transaction,
  audience: GrantAudience,
  { title, validTo }: WashCouponTerms,
  now: Date,
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into wash_coupons (user_id, title, valid_to, created_at)
    select id, ${title}, ${validTo}, ${now}
    from ${buildRecipientTable(audience)}`.execute(transaction);
  await analyzeTable(transaction, 'washCoupons');
  return Number(numAffectedRows);
}
