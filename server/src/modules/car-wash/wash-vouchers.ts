import { WASH_VOUCHER_CODE_LENGTH, type WashVoucher } from '@gadeuk/contracts/car-wash';
import { getEndOfSeoulDate, getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { WashVouchers } from '../../database/tables.generated';
import { ProblemError } from '../../http/problem-error';
import { generateDigits } from '../../utils/secrets';
import { lockUser } from '../accounts/users';
import { listWashCoupons } from './wash-coupons';

const MAX_LISTED_VOUCHER_COUNT = 100;

type WashVoucherRow = Selectable<WashVouchers>;

export function getWashVoucherStatus(row: WashVoucherRow, now: Date): WashVoucher['status'] {
  if (row.usedAt) return 'used';
  return row.validTo < now ? 'expired' : 'issued';
}

function serializeWashVoucher(
  row: WashVoucherRow & Pick<WashVoucher, 'title' | 'stationName'>,
  now: Date,
): WashVoucher {
  return {
    id: row.id,
    couponId: row.couponId,
    title: row.title,
    code: row.code,
    status: getWashVoucherStatus(row, now),
    issuedAt: row.issuedAt.toISOString(),
    validTo: row.validTo.toISOString(),
    usedAt: row.usedAt?.toISOString() ?? null,
    stationName: row.stationName,
  };
}

export async function listWashVouchers(
  database: Database,
  userId: string,
  now: Date,
): Promise<WashVoucher[]> {
  const rows = await database
    .selectFrom('washVouchers as voucher')
    .innerJoin('washCoupons as coupon', 'coupon.id', 'voucher.couponId')
    .leftJoin('stations', 'stations.id', 'voucher.stationId')
    .selectAll('voucher')
    .select(['coupon.title', 'stations.name as stationName'])
    .where('coupon.userId', '=', userId)
    .orderBy('voucher.issuedAt', 'desc')
    .orderBy('coupon.sequenceNumber', 'desc')
    .limit(MAX_LISTED_VOUCHER_COUNT)
    .execute();
  return rows.map((row) => serializeWashVoucher(row, now));
}

/** Retries with a new code when the generated one is taken. */
async function insertWashVoucher(
  transaction: Transaction,
  couponId: string,
  now: Date,
): Promise<WashVoucherRow> {
  const row = await transaction
    .insertInto('washVouchers')
    .values({
      couponId,
      code: generateDigits(WASH_VOUCHER_CODE_LENGTH),
      issuedAt: now,
      // The validTo of an available coupon is today or later, so it never ends the voucher earlier.
      validTo: getEndOfSeoulDate(getSeoulDate(now)),
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ?? insertWashVoucher(transaction, couponId, now);
}

export async function issueWashVoucher(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<WashVoucher> {
  await lockUser(transaction, userId);
  const coupons = await listWashCoupons(transaction, userId, now);
  const coupon = coupons.find(({ status }) => status === 'available');
  if (!coupon) throw new ProblemError('no_wash_coupon', 'No wash coupon has the status available');

  const row = await insertWashVoucher(transaction, coupon.id, now);
  return serializeWashVoucher({ ...row, title: coupon.title, stationName: null }, now);
}
