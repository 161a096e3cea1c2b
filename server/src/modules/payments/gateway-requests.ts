// Each function changes a payment and enqueues its gateway call, so neither exists without the other.
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { QueuedJob } from '../../jobs/queue';
import {
  capturePaymentJob,
  closeWrittenOffPaymentJob,
  type PaymentJobPayload,
  refundPaymentJob,
  voidPaymentJob,
} from './gateway-jobs';
import { buildPaymentTransition, type PaymentUpdateQuery } from './payment-status';

/** Runs `update` and enqueues `job` for each payment that it changes, in one statement. */
async function updateAndEnqueue<Payload extends PaymentJobPayload>(
  update: PaymentUpdateQuery,
  job: QueuedJob<Payload>,
  payload: Omit<Payload, 'paymentId'>,
): Promise<void> {
  const jobId = sql`(graphile_worker.add_job(
    ${job.name},
    (${JSON.stringify(payload)}::jsonb || jsonb_build_object('paymentId', id))::json,
    max_attempts => ${job.maxAttemptCount}
  )).id`;
  await update.returning(jobId.as('jobId')).execute();
}

export function requestCapture(
  transaction: Transaction,
  { paymentId, amount }: { paymentId: string; amount: number },
  now: Date,
): Promise<void> {
  const update = buildPaymentTransition(transaction, 'requestCapture', [paymentId], {
    enqueuedAt: now,
  });
  return updateAndEnqueue(update, capturePaymentJob, { amount });
}

export async function requestVoids(
  transaction: Transaction,
  paymentIds: string[],
  now: Date,
): Promise<void> {
  if (paymentIds.length === 0) return;
  const update = buildPaymentTransition(transaction, 'requestVoid', paymentIds, {
    enqueuedAt: now,
  });
  await updateAndEnqueue(update, voidPaymentJob, {});
}

/** For an order refused after its authorization. Like any refusal, it leaves the key unused. */
export function voidRefusedPayment(
  transaction: Transaction,
  { paymentId, failureReason }: { paymentId: string; failureReason: string },
  now: Date,
): Promise<void> {
  const update = buildPaymentTransition(transaction, 'requestVoid', [paymentId], {
    failureReason,
    idempotencyKey: null,
    enqueuedAt: now,
  });
  return updateAndEnqueue(update, voidPaymentJob, {});
}

/** Ends pending payments without an order. Whatever the gateway authorized for them is voided. */
export async function abandonPayments(
  database: Database,
  paymentIds: string[],
  now: Date,
): Promise<void> {
  if (paymentIds.length === 0) return;
  const update = buildPaymentTransition(database, 'abandon', paymentIds, {
    failureReason: 'timeout',
    enqueuedAt: now,
  });
  await updateAndEnqueue(update, voidPaymentJob, {});
}

/** For an approval of an abandoned payment, whose first void may have come too early. */
export function voidLateApproval(
  transaction: Transaction,
  { paymentId, approvalNumber }: { paymentId: string; approvalNumber: string },
  now: Date,
): Promise<void> {
  const update = buildPaymentTransition(transaction, 'voidLateApproval', [paymentId], {
    approvalNumber,
    enqueuedAt: now,
  });
  return updateAndEnqueue(update, voidPaymentJob, {});
}

export function requestRefund(
  transaction: Transaction,
  { paymentId, reason }: { paymentId: string; reason: string },
  now: Date,
): Promise<void> {
  const update = buildPaymentTransition(transaction, 'requestRefund', [paymentId], {
    operatorNote: reason,
    enqueuedAt: now,
  });
  return updateAndEnqueue(update, refundPaymentJob, {});
}

export function writeOffPayment(
  transaction: Transaction,
  { paymentId, reason }: { paymentId: string; reason: string },
  now: Date,
): Promise<void> {
  const update = buildPaymentTransition(transaction, 'writeOff', [paymentId], {
    operatorNote: reason,
    enqueuedAt: now,
  });
  return updateAndEnqueue(update, closeWrittenOffPaymentJob, {});
}
