import type { PaymentStatus } from '@gadeuk/contracts/payments';
import { differenceInMilliseconds, milliseconds } from 'date-fns';
import type { Dependencies } from '../../dependencies';
import type { QueuedJob } from '../../jobs/queue';
import { type OperationResult, UNKNOWN_REFERENCE } from './payment-gateway';
import { buildPaymentTransition, type PaymentUpdateQuery } from './payment-status';

const CAPTURE_RETRY_PERIOD_MS = milliseconds({ days: 3 });
/** An authorization that timed out may still be in transit to the gateway for this long. */
const UNKNOWN_REFERENCE_RETRY_PERIOD_MS = milliseconds({ hours: 1 });
/** About 30 days of backoff. */
const MAX_ATTEMPT_COUNT = 130;

export interface PaymentJobPayload {
  paymentId: string;
}

/** `undefined` when the payment no longer has `status`, so that a repeated job does nothing. */
async function getEnqueuedDurationMs(
  { database, clock }: Dependencies,
  paymentId: string,
  status: PaymentStatus,
): Promise<number | undefined> {
  const payment = await database
    .selectFrom('payments')
    .select('enqueuedAt')
    .where('id', '=', paymentId)
    .where('status', '=', status)
    .executeTakeFirst();
  if (!payment?.enqueuedAt) return undefined;
  return differenceInMilliseconds(clock.getTime(), payment.enqueuedAt);
}

async function confirmCapture(
  { database, clock }: Dependencies,
  paymentId: string,
  capturedAmount: number,
): Promise<void> {
  await buildPaymentTransition(database, 'confirmCapture', [paymentId], {
    capturedAmount,
    failureReason: null,
    enqueuedAt: null,
    settledAt: clock.getTime(),
  }).execute();
}

export const capturePaymentJob: QueuedJob<PaymentJobPayload & { amount: number }> = {
  name: 'capturePayment',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(dependencies, { paymentId, amount }) {
    const durationMs = await getEnqueuedDurationMs(dependencies, paymentId, 'capturePending');
    if (durationMs === undefined) return;

    const result = await dependencies.paymentGateway
      .capturePayment(paymentId, amount)
      .catch((error: unknown): OperationResult => {
        if (durationMs < CAPTURE_RETRY_PERIOD_MS) throw error;
        return { status: 'refused', reason: 'timeout' };
      });
    if (result.status === 'succeeded') return confirmCapture(dependencies, paymentId, amount);
    await buildPaymentTransition(dependencies.database, 'failCapture', [paymentId], {
      failureReason: result.reason,
      enqueuedAt: null,
    }).execute();
  },
};

function buildVoidConfirmation(
  { database, clock }: Dependencies,
  paymentId: string,
): PaymentUpdateQuery {
  return buildPaymentTransition(database, 'confirmVoid', [paymentId], {
    enqueuedAt: null,
    settledAt: clock.getTime(),
  });
}

export const voidPaymentJob: QueuedJob<PaymentJobPayload> = {
  name: 'voidPayment',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(dependencies, { paymentId }) {
    const durationMs = await getEnqueuedDurationMs(dependencies, paymentId, 'voidPending');
    if (durationMs === undefined) return;

    const result = await dependencies.paymentGateway.voidPayment(paymentId);
    if (result.status === 'succeeded') {
      await buildVoidConfirmation(dependencies, paymentId).execute();
      return;
    }
    if (result.reason !== UNKNOWN_REFERENCE || durationMs < UNKNOWN_REFERENCE_RETRY_PERIOD_MS) {
      throw new Error(`The gateway refused to void payment ${paymentId}: ${result.reason}`);
    }
    // An approval that arrived during this call has enqueued another void, which must still run.
    await buildVoidConfirmation(dependencies, paymentId)
      .where('approvalNumber', 'is', null)
      .execute();
  },
};

export const refundPaymentJob: QueuedJob<PaymentJobPayload> = {
  name: 'refundPayment',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run({ database, paymentGateway }, { paymentId }) {
    const result = await paymentGateway.refundPayment(paymentId);
    if (result.status === 'refused') {
      throw new Error(`The gateway refused to refund payment ${paymentId}: ${result.reason}`);
    }
    await buildPaymentTransition(database, 'confirmRefund', [paymentId], {
      enqueuedAt: null,
    }).execute();
  },
};

/** Leaves no authorization open for a payment that will never be captured. */
export const closeWrittenOffPaymentJob: QueuedJob<PaymentJobPayload> = {
  name: 'closeWrittenOffPayment',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(dependencies, { paymentId }) {
    const { database, clock, paymentGateway } = dependencies;
    const gatewayPayment = await paymentGateway.getPayment(paymentId);
    if (gatewayPayment?.status === 'captured') {
      return confirmCapture(dependencies, paymentId, gatewayPayment.capturedAmount);
    }
    if (gatewayPayment?.status === 'authorized') {
      const result = await paymentGateway.voidPayment(paymentId);
      if (result.status === 'refused') {
        throw new Error(`The gateway refused to void payment ${paymentId}: ${result.reason}`);
      }
    }
    await buildPaymentTransition(database, 'confirmWriteOff', [paymentId], {
      enqueuedAt: null,
      settledAt: clock.getTime(),
    }).execute();
  },
};

export const revokeTokenJob: QueuedJob<{ token: string }> = {
  name: 'revokePaymentToken',
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  run: ({ paymentGateway }, { token }) => paymentGateway.revokeToken(token),
};

export const GATEWAY_JOBS = [
  capturePaymentJob,
  voidPaymentJob,
  refundPaymentJob,
  closeWrittenOffPaymentJob,
  revokeTokenJob,
];
