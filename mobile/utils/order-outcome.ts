import type { FuelOrder, OrderStatus } from '@gadeuk/contracts/orders';

/** An order's status, with the exceptions among completed orders told apart. */
export type OrderOutcome =
  OrderStatus | 'zeroVolume' | 'captureFailed' | 'writtenOff' | 'refundPending' | 'refunded';

export function getOrderOutcome({
  status,
  paymentStatus,
  litres,
  refundedAt,
}: Pick<FuelOrder, 'status' | 'paymentStatus' | 'litres' | 'refundedAt'>): OrderOutcome {
  if (
    paymentStatus === 'captureFailed' ||
    paymentStatus === 'writtenOff' ||
    paymentStatus === 'refunded'
  ) {
    return paymentStatus;
  }
  if (refundedAt !== null) return 'refundPending';
  return litres === 0 ? 'zeroVolume' : status;
}

/** The time that dates an order. The server's monthly totals and exports use `endedAt` too. */
export function getOrderTime({ endedAt, createdAt }: FuelOrder): string {
  return endedAt ?? createdAt;
}

/** Whether `GET /orders/export` lists the order. */
export function isOrderExported({ status, paymentStatus, refundedAt }: FuelOrder): boolean {
  return status === 'completed' && refundedAt === null && paymentStatus !== 'writtenOff';
}
