// A payment row has the Idempotency-Key of its POST /orders, and the response is derived from the
// row. No stored response can be missing after a crash, or disagree with the payment.
import type { FuelOrder, OrderAttempt } from '@gadeuk/contracts/orders';
import type { Selectable } from 'kysely';
import type { Payments } from '../../database/tables.generated';
import type { Dependencies } from '../../dependencies';
import { assertSameRequest, type IdempotencyKey } from '../../http/idempotency';
import { ProblemError } from '../../http/problem-error';
import {
  createDeclinedError,
  createPaymentTimeoutError,
  getStalePendingCutoff,
} from '../payments/authorization';
import { abandonPayments } from '../payments/gateway-requests';
import { getOrder } from './get-order';
import { serializeOrder } from './serialize-order';

interface Attempt {
  payment: Selectable<Payments>;
  order: FuelOrder | null;
}

export function createRequestInProgressError(): ProblemError {
  return new ProblemError('request_in_progress', 'A payment of this user is being authorized');
}

async function findAttempt(
  dependencies: Dependencies,
  userId: string,
  key: string,
): Promise<Attempt | undefined> {
  const { database, clock } = dependencies;
  const now = clock.getTime();
  const payment = await database
    .selectFrom('payments')
    .leftJoin('orders', 'orders.paymentId', 'payments.id')
    .selectAll('payments')
    .select('orders.id as orderId')
    .where('payments.userId', '=', userId)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();
  if (!payment) return undefined;

  if (payment.status === 'pending' && payment.createdAt <= getStalePendingCutoff(now)) {
    // The failure is stored before it is reported, so that no order can follow it.
    await abandonPayments(database, [payment.id], now);
    return findAttempt(dependencies, userId, key);
  }
  if (!payment.orderId) return { payment, order: null };
  return { payment, order: serializeOrder(await getOrder(database, { id: payment.orderId }, now)) };
}

export async function getOrderAttempt(
  dependencies: Dependencies,
  userId: string,
  key: string,
): Promise<OrderAttempt> {
  const attempt = await findAttempt(dependencies, userId, key);
  if (!attempt) throw new ProblemError('not_found', 'No payment has this idempotencyKey');
  if (attempt.order) return { status: 'created', order: attempt.order };
  return { status: attempt.payment.status === 'pending' ? 'pending' : 'failed', order: null };
}

/** Returns the order of a repeated request, or throws the problem that it ended with. */
export async function replayOrderAttempt(
  dependencies: Dependencies,
  userId: string,
  idempotencyKey: IdempotencyKey,
): Promise<FuelOrder> {
  const attempt = await findAttempt(dependencies, userId, idempotencyKey.key);
  // The first request has just been refused and has released the key.
  if (!attempt) throw createRequestInProgressError();

  const { status, requestHash, failureReason, failureMessage } = attempt.payment;
  assertSameRequest(idempotencyKey, requestHash);
  if (attempt.order) return attempt.order;
  if (status === 'pending') throw createRequestInProgressError();
  if (status === 'declined') throw createDeclinedError(failureReason!, failureMessage!);
  throw createPaymentTimeoutError();
}
