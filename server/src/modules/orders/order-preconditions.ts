import type { PaymentMethodKind } from '@gadeuk/contracts/payments';
import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problem-error';
import { getStalePendingCutoff } from '../payments/authorization';
import { abandonPayments } from '../payments/gateway-requests';
import { expireOrders } from './end-reservation';
import { createRequestInProgressError } from './order-attempts';

export interface OrderPaymentMethod {
  id: string;
  kind: PaymentMethodKind;
  label: string;
  last4: string;
  token: string;
}

interface OrderPreconditions {
  isKeyUsed: boolean;
  hasFailedCapture: boolean;
  hasDefaultFuelType: boolean;
  pendingPayment: { id: string; isStale: boolean } | null;
  reservedOrder: { id: string; isExpired: boolean } | null;
  /** The requested method, or else the default. */
  paymentMethod: OrderPaymentMethod | null;
}

/** Everything about the user that a new order depends on, in one round trip. */
export async function readOrderPreconditions(
  transaction: Transaction,
  { userId, key, paymentMethodId }: { userId: string; key?: string; paymentMethodId?: string },
  now: Date,
): Promise<OrderPreconditions> {
  const { rows } = await sql<OrderPreconditions>`
    select
      exists (
        select from payments where user_id = ${userId} and idempotency_key = ${key ?? null}
      ) as is_key_used,
      exists (
        select from payments where user_id = ${userId} and status = 'captureFailed'
      ) as has_failed_capture,
      (
        select default_fuel_type is not null from user_settings where user_id = ${userId}
      ) as has_default_fuel_type,
      (
        select json_build_object('id', id, 'isStale', created_at <= ${getStalePendingCutoff(now)})
        from payments where user_id = ${userId} and status = 'pending'
      ) as pending_payment,
      (
        select json_build_object('id', id, 'isExpired', expires_at <= ${now})
        from orders where user_id = ${userId} and status = 'reserved'
      ) as reserved_order,
      (
        select json_build_object('id', id, 'kind', kind, 'label', label, 'last4', last4, 'token', token)
        from payment_methods
        where user_id = ${userId} and removed_at is null
          and coalesce(id = ${paymentMethodId ?? null}, is_default)
      ) as payment_method`.execute(transaction);
  return rows[0]!;
}

/** Throws if an earlier payment or order blocks a new one. Ends those that have timed out. */
export async function resolveEarlierOrders(
  transaction: Transaction,
  { pendingPayment, reservedOrder, hasFailedCapture }: OrderPreconditions,
  now: Date,
): Promise<void> {
  if (pendingPayment) {
    if (!pendingPayment.isStale) throw createRequestInProgressError();
    await abandonPayments(transaction, [pendingPayment.id], now);
  }
  if (reservedOrder) {
    const { id: orderId, isExpired } = reservedOrder;
    if (!isExpired) {
      throw new ProblemError('active_order_exists', `Order ${orderId} is reserved`, { orderId });
    }
    await expireOrders(transaction, [orderId], now);
  }
  if (hasFailedCapture) {
    throw new ProblemError('payment_outstanding', 'The capture of an earlier order has failed');
  }
}
