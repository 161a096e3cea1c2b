import { milliseconds, subMilliseconds } from 'date-fns';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Payments } from '../../database/tables.generated';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { abandonPayments, voidLateApproval } from './gateway-requests';
import type { AuthorizationRequest } from './payment-gateway';
import { buildPaymentTransition } from './payment-status';

const PENDING_TIMEOUT_MS = milliseconds({ seconds: 60 });

/** A payment that was created by this time and is still pending belongs to a crashed request. */
export function getStalePendingCutoff(now: Date): Date {
  return subMilliseconds(now, PENDING_TIMEOUT_MS);
}

export function createDeclinedError(reason: string, providerMessage: string): ProblemError {
  return new ProblemError('payment_declined', `The gateway declined the payment: ${reason}`, {
    reason,
    providerMessage,
  });
}

export function createPaymentTimeoutError(): ProblemError {
  return new ProblemError('payment_timeout', 'The authorization timed out; no order was created');
}

/** Returns the payment's ID. The row must be committed before `requestAuthorization`. */
export async function insertPendingPayment(
  transaction: Transaction,
  payment: Omit<Insertable<Payments>, 'status'>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('payments')
    .values({ ...payment, status: 'pending' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the approval number, or records a decline or a timeout and throws its problem. */
export async function requestAuthorization(
  { database, clock, logger, paymentGateway }: Dependencies,
  request: AuthorizationRequest,
): Promise<string> {
  const paymentId = request.reference;
  const result = await paymentGateway.authorizePayment(request).catch(async (error: unknown) => {
    logger.warn({ err: error, paymentId }, 'Authorization has an unknown outcome');
    await abandonPayments(database, [paymentId], clock.getTime());
    throw createPaymentTimeoutError();
  });
  if (result.status === 'authorized') return result.approvalNumber;

  const { numUpdatedRows } = await buildPaymentTransition(database, 'decline', [paymentId], {
    failureReason: result.reason,
    failureMessage: result.message,
  }).executeTakeFirst();
  // A payment that was abandoned meanwhile replays a timeout, so this response is one too.
  if (numUpdatedRows === 0n) throw createPaymentTimeoutError();
  throw createDeclinedError(result.reason, result.message);
}

/** Returns false, and voids the authorization, if the payment was abandoned in the meantime. */
export async function confirmAuthorization(
  transaction: Transaction,
  approval: { paymentId: string; approvalNumber: string },
  now: Date,
): Promise<boolean> {
  const { paymentId, approvalNumber } = approval;
  const { numUpdatedRows } = await buildPaymentTransition(transaction, 'authorize', [paymentId], {
    approvalNumber,
  }).executeTakeFirst();
  if (numUpdatedRows === 0n) await voidLateApproval(transaction, approval, now);
  return numUpdatedRows > 0n;
}
