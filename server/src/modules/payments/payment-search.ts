import type {
  OperatorPayment,
  OperatorPaymentDetail,
  PaymentSearchQuery,
} from '@gadeuk/contracts/finance';
import type { List } from '@gadeuk/contracts/primitives';
import { getEndOfSeoulDate, getStartOfSeoulDate } from '@gadeuk/contracts/seoul-time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/problem-error';
import { buildPage } from '../../utils/build-page';
import { requireGatewayResponse } from './gateway-availability';

const PAGE_SIZE = 100;

/** Newest first, with the attempts that were declined or timed out. */
export async function searchPayments(
  database: Database,
  { id, phone, last4, date, cursor }: PaymentSearchQuery & { id?: string },
): Promise<List<OperatorPayment>> {
  let query = database
    .selectFrom('payments')
    .innerJoin('paymentMethods', 'paymentMethods.id', 'payments.paymentMethodId')
    .leftJoin('orders', 'orders.paymentId', 'payments.id')
    .leftJoin('stations', 'stations.id', 'orders.stationId')
    .selectAll('payments')
    .select(['label', 'last4', 'orders.id as orderId', 'stations.name as stationName']);
  if (id) query = query.where('payments.id', '=', id);
  if (last4) {
    // The second condition lets the search use the index on the payment's user.
    query = query
      .where('last4', '=', last4)
      .whereRef('paymentMethods.userId', '=', 'payments.userId');
  }
  if (phone) {
    const userId = database.selectFrom('users').select('id').where('phone', '=', phone);
    query = query.where('payments.userId', '=', userId);
  }
  if (date) {
    query = query
      .where('payments.createdAt', '>=', getStartOfSeoulDate(date))
      .where('payments.createdAt', '<=', getEndOfSeoulDate(date));
  }
  if (cursor) {
    query = query.where(sql<boolean>`
      (payments.created_at, payments.id) < (select created_at, id from payments where id = ${cursor})`);
  }
  const rows = await query
    .orderBy('payments.createdAt', 'desc')
    .orderBy('payments.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getCursor: (row) => row.id,
    serializeRow: (row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      settledAt: row.settledAt?.toISOString() ?? null,
    }),
  });
}

export async function getPaymentDetail(
  { database, logger, paymentGateway }: Dependencies,
  id: string,
): Promise<OperatorPaymentDetail> {
  const [payment] = (await searchPayments(database, { id })).items;
  if (!payment) throw createNotFoundError('Payment', id);
  const gatewayPayment = await requireGatewayResponse(
    logger,
    paymentGateway.getPayment(payment.id),
  );
  return { ...payment, gatewayPayment };
}
