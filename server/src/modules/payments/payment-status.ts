import type { PaymentStatus } from '@gadeuk/contracts/payments';
import { sql, type Updateable, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Payments } from '../../database/tables.generated';

const PAYMENT_TRANSITIONS = {
  authorize: { from: ['pending'], to: 'authorized' },
  decline: { from: ['pending'], to: 'declined' },
  abandon: { from: ['pending'], to: 'voidPending' },
  voidLateApproval: { from: ['voidPending', 'voided'], to: 'voidPending' },
  requestVoid: { from: ['authorized'], to: 'voidPending' },
  confirmVoid: { from: ['voidPending'], to: 'voided' },
  requestCapture: { from: ['authorized', 'captureFailed'], to: 'capturePending' },
  // A capture whose responses were all lost can turn out to have succeeded.
  confirmCapture: { from: ['capturePending', 'captureFailed', 'writtenOff'], to: 'captured' },
  failCapture: { from: ['capturePending'], to: 'captureFailed' },
  writeOff: { from: ['captureFailed'], to: 'writtenOff' },
  confirmWriteOff: { from: ['writtenOff'], to: 'writtenOff' },
  requestRefund: { from: ['captured'], to: 'captured' },
  confirmRefund: { from: ['captured'], to: 'refunded' },
} satisfies Record<string, { from: PaymentStatus[]; to: PaymentStatus }>;

export type PaymentUpdateQuery = UpdateQueryBuilder<DB, 'payments', 'payments', UpdateResult>;

/** Every change of a payment's status: an update that matches only a status it may leave. */
export function buildPaymentTransition(
  database: Database,
  transition: keyof typeof PAYMENT_TRANSITIONS,
  paymentIds: string[],
  columns: Updateable<Payments>,
): PaymentUpdateQuery {
  const { from, to } = PAYMENT_TRANSITIONS[transition];
  // With the cast, the planner uses the primary key and not a partial index on status.
  return database
    .updateTable('payments')
    .set({ ...columns, status: to })
    .where('id', 'in', paymentIds)
    .where(sql`status::text`, 'in', from);
}
