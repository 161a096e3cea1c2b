import { addDaysToDate, getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { type RawBuilder, sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/queue';

const LEAD_DAY_COUNT = 3;
const BATCH_SIZE = 2_000;

interface CouponSource {
  couponKind: 'fuel' | 'wash';
  tableName: string;
  /** A condition on the row `coupon`. */
  isUsable: RawBuilder<boolean>;
}

const COUPON_SOURCES: CouponSource[] = [
  {
    couponKind: 'fuel',
    tableName: 'coupons',
    isUsable: sql`coupon.remaining is null or coupon.remaining > 0`,
  },
  {
    couponKind: 'wash',
    tableName: 'wash_coupons',
    isUsable: sql`not exists (
      select from wash_vouchers where coupon_id = coupon.id and used_at is not null
    )`,
  },
];

/** Returns the cursor of the next batch, or `null` when no coupon follows `cursor`. */
async function notifyBatch(
  { database, clock }: Dependencies,
  { couponKind, tableName, isUsable }: CouponSource,
  { validTo, cursor }: { validTo: string; cursor: number },
): Promise<number | null> {
  const { rows } = await sql<{ cursor: number | null }>`
    with batch as (
      select * from ${sql.table(tableName)}
      where valid_to = ${validTo} and sequence_number > ${cursor}
      order by sequence_number
      limit ${BATCH_SIZE}
    ), inserted as (
      insert into notifications (user_id, type, deduplication_key, params, created_at)
      select user_id, 'couponExpiry', id::text, jsonb_build_object(
        'couponId', id, 'couponKind', ${couponKind}::text, 'title', title, 'validTo', valid_to
      ), ${clock.getTime()}
      from batch as coupon
      where ${isUsable}
      on conflict do nothing
    )
    select max(sequence_number) as cursor from batch`.execute(database);
  return rows[0]?.cursor ?? null;
}

/** Earlier dates are included for coupons that were granted late, and after a missed run. */
async function createCouponExpiryNotifications(dependencies: Dependencies): Promise<void> {
  const today = getSeoulDate(dependencies.clock.getTime());
  for (let dayCount = LEAD_DAY_COUNT; dayCount >= 0; dayCount--) {
    const validTo = addDaysToDate(today, dayCount);
    for (const source of COUPON_SOURCES) {
      let cursor: number | null = 0;
      while (cursor !== null) cursor = await notifyBatch(dependencies, source, { validTo, cursor });
    }
  }
}

export const createCouponExpiryNotificationsJob: ScheduledJob = {
  name: 'createCouponExpiryNotifications',
  // 09:00 in Seoul.
  schedule: '0 0 * * *',
  run: createCouponExpiryNotifications,
};
