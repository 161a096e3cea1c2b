import {
  type FuelOrder,
  type OrderRequest,
  type Quote,
  RESERVATION_CODE_LENGTH,
  RESERVATION_DURATION_MS,
} from '@gadeuk/contracts/orders';
import { addMilliseconds } from 'date-fns';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { IdempotencyKey } from '../../http/idempotency';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { generateDigits } from '../../utils/secrets';
import { updateSettings } from '../accounts/settings';
import { lockUser, lockUserIncludingDeleted } from '../accounts/users';
import {
  confirmAuthorization,
  createPaymentTimeoutError,
  insertPendingPayment,
  requestAuthorization,
} from '../payments/authorization';
import { voidRefusedPayment } from '../payments/gateway-requests';
import { replayOrderAttempt } from './order-attempts';
import {
  type OrderPaymentMethod,
  readOrderPreconditions,
  resolveEarlierOrders,
} from './order-preconditions';
import type { OrderRow } from './order-rows';
import { calculateQuote, findQuoteProblem, getOrderTerms, type OrderTerms } from './quote';
import { serializeOrder } from './serialize-order';

interface OrderInput {
  userId: string;
  request: OrderRequest;
  idempotencyKey?: IdempotencyKey;
}

/** What the transaction before the gateway call passes to the transaction after it. */
interface PendingOrder {
  request: OrderRequest;
  terms: OrderTerms;
  paymentId: string;
  paymentMethod: OrderPaymentMethod;
  hasDefaultFuelType: boolean;
}

/** Validates the order and stores its pending payment. Returns `undefined` for a used key. */
async function beginOrder(
  transaction: Transaction,
  { userId, request, idempotencyKey }: OrderInput,
  now: Date,
): Promise<PendingOrder | undefined> {
  const user = await lockUser(transaction, userId);
  const { paymentMethodId } = request;
  const key = idempotencyKey?.key;
  const preconditions = await readOrderPreconditions(
    transaction,
    { userId, key, paymentMethodId },
    now,
  );
  const { isKeyUsed, paymentMethod, hasDefaultFuelType } = preconditions;
  if (isKeyUsed) return undefined;
  await resolveEarlierOrders(transaction, preconditions, now);

  const terms = await getOrderTerms(transaction, user, request);
  const problem = findQuoteProblem(await calculateQuote(transaction, terms, now), request);
  if (problem) throw problem;
  if (!paymentMethod) {
    if (paymentMethodId) throw createNotFoundError('Payment method', paymentMethodId);
    throw new ProblemError('payment_method_required', 'The user has no payment method');
  }

  const paymentId = await insertPendingPayment(transaction, {
    userId,
    paymentMethodId: paymentMethod.id,
    authorizedAmount: terms.requestedAmount,
    idempotencyKey: key,
    requestHash: idempotencyKey?.requestHash,
    createdAt: now,
  });
  return { request, terms, paymentId, paymentMethod, hasDefaultFuelType };
}

/** Generates codes until one is unique among the station's active orders. */
async function insertOrder(
  transaction: Transaction,
  pendingOrder: PendingOrder,
  quote: Quote,
  now: Date,
): Promise<OrderRow> {
  const { request, terms, paymentId } = pendingOrder;
  const row = await transaction
    .insertInto('orders')
    .values({
      userId: terms.userId,
      stationId: terms.station.id,
      paymentId,
      status: 'reserved',
      fuelType: request.fuelType,
      requestedAmount: terms.requestedAmount,
      requestedMillilitres: terms.requestedMillilitres ?? null,
      fullTank: request.fullTank ?? false,
      reservationCode: generateDigits(RESERVATION_CODE_LENGTH),
      quotedUnitPrice: terms.unitPrice,
      memberDiscountPerLitre: terms.memberDiscountPerLitre,
      discountLines: JSON.stringify(quote.discountLines),
      estimatedCharge: quote.estimatedCharge,
      createdAt: now,
      expiresAt: addMilliseconds(now, RESERVATION_DURATION_MS),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['stationId', 'reservationCode'])
        .where(sql<boolean>`status in ('reserved', 'fueling') and reservation_code is not null`)
        .doNothing(),
    )
    .returningAll()
    .executeTakeFirst();
  return row ?? insertOrder(transaction, pendingOrder, quote, now);
}

/** A refusal is returned, not thrown, so that the void of its authorization commits. */
async function commitOrder(
  transaction: Transaction,
  pendingOrder: PendingOrder,
  approvalNumber: string,
  now: Date,
): Promise<FuelOrder | ProblemError> {
  const { request, terms, paymentId, paymentMethod, hasDefaultFuelType } = pendingOrder;
  // An account is deleted only after its payment was abandoned, and the approval still needs a void.
  await lockUserIncludingDeleted(transaction, terms.userId);
  if (!(await confirmAuthorization(transaction, { paymentId, approvalNumber }, now))) {
    return createPaymentTimeoutError();
  }

  // A fueling order may have completed during the gateway call and used a quoted discount.
  const quote = await calculateQuote(transaction, terms, now);
  const problem = findQuoteProblem(quote, request);
  if (problem) {
    await voidRefusedPayment(transaction, { paymentId, failureReason: problem.code }, now);
    return problem;
  }

  const row = await insertOrder(transaction, pendingOrder, quote, now);
  if (!hasDefaultFuelType) {
    await updateSettings(transaction, terms.userId, { defaultFuelType: request.fuelType });
  }
  const { id: paymentMethodId, kind, label, last4 } = paymentMethod;
  return serializeOrder({
    currentStatus: row.status,
    station: terms.station,
    paymentMethodId,
    paymentMethod: { kind, label, last4 },
    paymentStatus: 'authorized',
    approvalNumber,
    settledAt: null,
    ...row,
  });
}

/** Two transactions, so that no lock or connection is held while the gateway authorizes. */
export async function createOrder(
  dependencies: Dependencies,
  input: OrderInput,
): Promise<FuelOrder> {
  const { database, clock } = dependencies;
  const pendingOrder = await database
    .transaction()
    .execute((transaction) => beginOrder(transaction, input, clock.getTime()));
  if (!pendingOrder) return replayOrderAttempt(dependencies, input.userId, input.idempotencyKey!);

  const approvalNumber = await requestAuthorization(dependencies, {
    reference: pendingOrder.paymentId,
    customerId: input.userId,
    token: pendingOrder.paymentMethod.token,
    amount: pendingOrder.terms.requestedAmount,
  });

  const outcome = await database
    .transaction()
    .execute((transaction) =>
      commitOrder(transaction, pendingOrder, approvalNumber, clock.getTime()),
    );
  if (outcome instanceof ProblemError) throw outcome;
  return outcome;
}
