import type { FuelOrder } from '@gadeuk/contracts/orders';

export type PaymentStepType =
  | 'authorized'
  | 'capturePending'
  | 'captured'
  | 'captureFailed'
  | 'writtenOff'
  | 'voidScheduled'
  | 'voidPending'
  | 'voided'
  | 'refundPending'
  | 'refunded';

export interface PaymentStep {
  type: PaymentStepType;
  amount: number;
  /** Only a step that has happened has a time. */
  time?: string | null;
}

export type OrderPayment = Pick<
  FuelOrder,
  'paymentStatus' | 'requestedAmount' | 'charged' | 'createdAt' | 'settledAt' | 'refundedAt'
>;

function buildSettlementSteps(order: OrderPayment): PaymentStep[] {
  const { paymentStatus, requestedAmount, settledAt } = order;
  const charged = order.charged ?? 0;
  switch (paymentStatus) {
    case 'pending':
    case 'declined':
    case 'authorized':
      return [];
    case 'capturePending':
      return [
        { type: 'capturePending', amount: charged },
        { type: 'voidScheduled', amount: requestedAmount - charged },
      ];
    case 'captured':
    case 'refunded':
      return [
        { type: 'captured', amount: charged, time: settledAt },
        { type: 'voided', amount: requestedAmount - charged, time: settledAt },
      ];
    case 'captureFailed':
      return [{ type: 'captureFailed', amount: charged }];
    case 'writtenOff':
      return [
        { type: 'writtenOff', amount: charged },
        { type: settledAt ? 'voided' : 'voidPending', amount: requestedAmount, time: settledAt },
      ];
    case 'voidPending':
      return [{ type: 'voidPending', amount: requestedAmount }];
    case 'voided':
      return [{ type: 'voided', amount: requestedAmount, time: settledAt }];
  }
}

/** `refundedAt` is set at once, and `paymentStatus` follows when the gateway confirms. */
function buildRefundSteps({ paymentStatus, charged, refundedAt }: OrderPayment): PaymentStep[] {
  if (refundedAt === null || charged === null) return [];
  return paymentStatus === 'refunded'
    ? [{ type: 'refunded', amount: charged, time: refundedAt }]
    : [{ type: 'refundPending', amount: charged }];
}

/** What has happened to the order's money, and what is still to come. */
export function buildPaymentTimeline(order: OrderPayment): PaymentStep[] {
  const steps: PaymentStep[] = [
    { type: 'authorized', amount: order.requestedAmount, time: order.createdAt },
    ...buildSettlementSteps(order),
    ...buildRefundSteps(order),
  ];
  return steps.filter(({ amount }) => amount > 0);
}

/** False while the pump, the gateway or the operator has still to act. */
export function isPaymentSettled(order: OrderPayment): boolean {
  const lastStep = buildPaymentTimeline(order).at(-1)!;
  return ['captured', 'voided', 'refunded'].includes(lastStep.type);
}
