import type { GatewayPayment } from '@gadeuk/contracts/finance';
import { sumDiscountLines } from '@gadeuk/contracts/orders';
import type { DevDependencies } from '@gadeuk/dev-server/dev-dependencies';
import type { Database } from '@gadeuk/server/database/connection';
import type { OrderRow } from '@gadeuk/server/modules/orders/order-rows';
import { COUPON_TERMS, INITIAL_POINT_BALANCE } from './create-population';

/** The gateway's statuses that agree with each final status of ours. `undefined` is no record. */
const LEDGER_STATUSES: Record<string, (GatewayPayment['status'] | undefined)[]> = {
  declined: ['declined'],
  voided: ['voided', 'declined', undefined],
  writtenOff: ['voided'],
  captured: ['captured'],
  refunded: ['captured'],
};

class Audit {
  readonly violations: string[] = [];
  differenceWon = 0;

  check(isValid: boolean | undefined, violation: string) {
    if (!isValid) this.violations.push(violation);
  }

  compareWon(subject: string, actual: number, expected: number) {
    this.differenceWon += Math.abs(actual - expected);
    this.check(actual === expected, `${subject} is ${actual}, expected ${expected}`);
  }
}

function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

function findConsumedLines(orders: OrderRow[], discountId: string) {
  return orders
    .filter((order) => !order.refundedAt)
    .flatMap((order) => order.discountLines.filter((line) => line.discountId === discountId));
}

async function auditPayments(audit: Audit, { database, paymentGateway }: DevDependencies) {
  const payments = await database
    .selectFrom('payments')
    .leftJoin('orders', 'orders.paymentId', 'payments.id')
    .select([
      'payments.id',
      'payments.status',
      'capturedAmount',
      'requestedAmount',
      'charged',
      'refundedAt',
    ])
    .execute();
  const ledger = new Map(
    (await paymentGateway.listPayments()).map((entry) => [entry.reference, entry]),
  );

  for (const { id, status, capturedAmount, requestedAmount, charged, refundedAt } of payments) {
    const entry = ledger.get(id);
    ledger.delete(id);
    const expectedCapture = status === 'writtenOff' ? 0 : (charged ?? 0);
    const openAmount = entry?.status === 'authorized' ? entry.authorizedAmount : 0;

    audit.compareWon(`The open authorization of ${id}`, openAmount, 0);
    audit.check(
      LEDGER_STATUSES[status]?.includes(entry?.status),
      `Payment ${id} is ${status}, and ${entry?.status ?? 'unknown'} at the gateway`,
    );
    audit.compareWon(`The gateway's capture of ${id}`, entry?.capturedAmount ?? 0, expectedCapture);
    audit.compareWon(`capturedAmount of ${id}`, capturedAmount ?? 0, expectedCapture);
    audit.compareWon(`The refund of ${id}`, entry?.refundedAmount ?? 0, refundedAt ? charged! : 0);
    if (requestedAmount !== null) {
      audit.compareWon(`The authorization of ${id}`, entry?.authorizedAmount ?? 0, requestedAmount);
    }
  }
  audit.check(ledger.size === 0, `The gateway has ${ledger.size} references without a payment`);
}

function auditReceipt(audit: Audit, order: OrderRow) {
  const { id, discountLines, charged, shortfallAmount, volumeMillilitres, unitPrice } = order;
  const total = sumDiscountLines(discountLines) + charged! + shortfallAmount!;
  audit.compareWon(
    `The total of order ${id}`,
    total,
    Math.round((volumeMillilitres! * unitPrice!) / 1000),
  );
}

async function auditDiscounts(audit: Audit, database: Database, orders: OrderRow[]) {
  const findUserOrders = (userId: string | null) =>
    orders.filter((order) => order.userId === userId);

  for (const card of await database.selectFrom('membershipCards').selectAll().execute()) {
    const expected = sumDiscountLines(findConsumedLines(findUserOrders(card.userId), card.id));
    audit.compareWon(`usedBenefit of card ${card.id}`, card.usedBenefit, expected);
  }

  for (const { id, userId, title, remaining } of await database
    .selectFrom('coupons')
    .selectAll()
    .execute()) {
    const initialCount = COUPON_TERMS.find((terms) => terms.title === title)!.remaining;
    const useCount = findConsumedLines(findUserOrders(userId), id).length;
    const expected = initialCount === null ? null : initialCount - useCount;
    audit.check(
      remaining === expected,
      `remaining of coupon ${id} is ${remaining}, expected ${expected}`,
    );
  }

  const reversals = await database
    .selectFrom('pointEntries')
    .selectAll()
    .where('type', '=', 'reversed')
    .execute();
  for (const { userId, balance } of await database
    .selectFrom('pointBalances')
    .selectAll()
    .execute()) {
    const userOrders = findUserOrders(userId);
    const redeemed = sumDiscountLines(findConsumedLines(userOrders, 'points'));
    const earned = sumValues(userOrders.map((order) => order.pointsEarned ?? 0));
    const reversible = sumValues(
      userOrders.map((order) => (order.refundedAt ? order.pointsEarned! : 0)),
    );
    const reversed = -sumValues(
      reversals.filter((entry) => entry.userId === userId).map((entry) => entry.amount),
    );

    audit.check(
      reversed <= reversible,
      `User ${userId} had ${reversed} of ${reversible} points reversed`,
    );
    audit.compareWon(
      `The point balance of user ${userId}`,
      balance,
      INITIAL_POINT_BALANCE + earned - redeemed - reversed,
    );
  }
}

/** Compares the tables with each other and with the gateway's ledger, once every job has run. */
export async function auditMoney(server: DevDependencies) {
  const audit = new Audit();
  const orders = await server.database
    .selectFrom('orders')
    .selectAll()
    .where('status', '=', 'completed')
    .execute();
  await auditPayments(audit, server);
  for (const order of orders) auditReceipt(audit, order);
  await auditDiscounts(audit, server.database, orders);
  return { violations: audit.violations, differenceWon: audit.differenceWon };
}
