import type { Coupon } from '@gadeuk/contracts/benefits';
import type { CouponTerms, GrantAudience } from '@gadeuk/contracts/grants';
import { type Selectable, sql } from 'kysely';
import { analyzeTable } from '../../database/analyze-table';
import type { Database, Transaction } from '../../database/connection';
import type { Coupons } from '../../database/tables.generated';
import { buildRecipientTable } from '../accounts/grant-recipients';

function serializeCoupon(row: Selectable<Coupons>): Coupon {
  return {
    id: row.id,
    userId: row.userId,
    source: 'coupon',
    title: row.title,
    type: row.type,
    value: row.value,
    minSpend: row.minSpend,
    validFrom: row.validFrom,
    validTo: row.validTo,
    remaining: row.remaining,
  };
}

/** Earliest `validTo` first, then oldest first. */
export async function listCouponsById(database: Database, couponIds: string[]): Promise<Coupon[]> {
  if (couponIds.length === 0) return [];
  const rows = await database
    .selectFrom('coupons')
    .selectAll()
    .where('id', 'in', couponIds)
    .orderBy('validTo')
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(serializeCoupon);
}

export async function grantCoupon(
  transaction: Transaction,
  userId: string,
  { title, type, value, minSpend, validFrom, validTo, remaining }: CouponTerms,
  now: Date,
): Promise<Coupon> {
  const row = await transaction
    .insertInto('coupons')
    .values({ userId, title, type, value, minSpend, validFrom, validTo, remaining, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return serializeCoupon(row);
}

/** Returns the number of recipients. */
export async function grantCouponToAudience(
  transaction: Transaction,
  audience: GrantAudience,
  { title, type, value, minSpend, validFrom, validTo, remaining }: CouponTerms,
  now: Date,
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into coupons
      (user_id, title, type, value, min_spend, valid_from, valid_to, remaining, created_at)
    select
      id, ${title}, ${type}, ${value}, ${minSpend}, ${validFrom}, ${validTo}, ${remaining}, ${now}
    from ${buildRecipientTable(audience)}`.execute(transaction);
  await analyzeTable(transaction, 'coupons');
  return Number(numAffectedRows);
}
