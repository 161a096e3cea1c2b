import type { PaymentMethod } from '@gadeuk/contracts/payments';
import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { PaymentMethods } from '../../database/tables.generated';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { enqueueJob } from '../../jobs/queue';
import { lockUser } from '../accounts/users';
import { revokeTokenJob } from './gateway-jobs';

const PUBLIC_COLUMNS = ['id', 'userId', 'kind', 'label', 'last4', 'isDefault'] as const;

/** Newest first. */
export function listPaymentMethods(database: Database, userId: string): Promise<PaymentMethod[]> {
  return database
    .selectFrom('paymentMethods')
    .select(PUBLIC_COLUMNS)
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

function requirePaymentMethod(paymentMethods: PaymentMethod[], id: string): PaymentMethod {
  const paymentMethod = paymentMethods.find((candidate) => candidate.id === id.toLowerCase());
  if (!paymentMethod) throw createNotFoundError('Payment method', id);
  return paymentMethod;
}

/** Two statements, because the unique index on the default is checked row by row. */
async function replaceDefault(
  transaction: Transaction,
  paymentMethod: PaymentMethod,
): Promise<PaymentMethod> {
  await transaction
    .updateTable('paymentMethods')
    .set({ isDefault: false })
    .where('userId', '=', paymentMethod.userId)
    .where('isDefault', '=', true)
    .execute();
  await transaction
    .updateTable('paymentMethods')
    .set({ isDefault: true })
    .where('id', '=', paymentMethod.id)
    .execute();
  return { ...paymentMethod, isDefault: true };
}

/** Adds the method once per `values.id`. A user's only method is always the default. */
export function addPaymentMethod(
  database: Database,
  values: Insertable<PaymentMethods> & { id: string },
): Promise<PaymentMethod> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, values.userId);
    await transaction
      .insertInto('paymentMethods')
      .values({ ...values, isDefault: false })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    const paymentMethods = await listPaymentMethods(transaction, values.userId);
    const paymentMethod = requirePaymentMethod(paymentMethods, values.id);
    const isDefault = values.isDefault || paymentMethods.length === 1;
    return isDefault ? replaceDefault(transaction, paymentMethod) : paymentMethod;
  });
}

export function setDefaultPaymentMethod(
  database: Database,
  userId: string,
  id: string,
): Promise<PaymentMethod> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const paymentMethods = await listPaymentMethods(transaction, userId);
    return replaceDefault(transaction, requirePaymentMethod(paymentMethods, id));
  });
}

async function assertNotInUse(
  transaction: Transaction,
  { id, userId }: PaymentMethod,
): Promise<void> {
  const payment = await transaction
    .selectFrom('payments')
    .leftJoin('orders', 'orders.paymentId', 'payments.id')
    .select('payments.status')
    .where('payments.userId', '=', userId)
    .where('payments.paymentMethodId', '=', id)
    .where(({ eb, or, and }) =>
      or([
        eb('payments.status', 'in', ['pending', 'authorized', 'capturePending', 'captureFailed']),
        // The void of an attempt that timed out does not keep the user from replacing the card.
        and([eb('payments.status', '=', 'voidPending'), eb('orders.id', 'is not', null)]),
      ]),
    )
    .executeTakeFirst();
  if (payment) {
    throw new ProblemError(
      'payment_method_in_use',
      `Payment method ${id} has a payment whose status is ${payment.status}`,
    );
  }
}

/** Receipts keep the label and last4. The token remains only in the job that revokes it. */
async function revokePaymentMethod(transaction: Transaction, id: string, now: Date): Promise<void> {
  const { token } = await transaction
    .selectFrom('paymentMethods')
    .select('token')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('paymentMethods')
    .set({ token: null, isDefault: false, removedAt: now })
    .where('id', '=', id)
    .execute();
  if (token) await enqueueJob(transaction, revokeTokenJob, { token });
}

/** Returns the methods that are left. Removing the default promotes the newest of them. */
export function removePaymentMethod(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
): Promise<PaymentMethod[]> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const paymentMethods = await listPaymentMethods(transaction, userId);
    const paymentMethod = requirePaymentMethod(paymentMethods, id);
    await assertNotInUse(transaction, paymentMethod);
    await revokePaymentMethod(transaction, id, clock.getTime());

    const newestOther = paymentMethods.find((candidate) => candidate !== paymentMethod);
    if (paymentMethod.isDefault && newestOther) await replaceDefault(transaction, newestOther);
    return listPaymentMethods(transaction, userId);
  });
}

/** For account deletion. The caller holds the user's lock. */
export async function removeAllPaymentMethods(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id } of await listPaymentMethods(transaction, userId)) {
    await revokePaymentMethod(transaction, id, now);
  }
}
