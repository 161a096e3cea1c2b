import { describe, expect, it } from 'vitest';
import { buildPaymentTimeline, isPaymentSettled, type OrderPayment } from '../payment-timeline';

const CREATED_AT = '2027-01-08T00:38:00.000Z';
const SETTLED_AT = '2027-01-08T00:46:00.000Z';
const REFUNDED_AT = '2027-01-09T02:00:00.000Z';

function buildPayment(fields: Partial<OrderPayment>): OrderPayment {
  return {
    paymentStatus: 'captured',
    requestedAmount: 50_000,
    charged: 42_800,
    createdAt: CREATED_AT,
    settledAt: null,
    refundedAt: null,
    ...fields,
  };
}

function listSteps(fields: Partial<OrderPayment>) {
  return buildPaymentTimeline(buildPayment(fields)).map(({ type, amount }) => `${type} ${amount}`);
}

describe('buildPaymentTimeline', () => {
  it.each([
    ['authorized', ['authorized 50000']],
    ['capturePending', ['authorized 50000', 'capturePending 42800', 'voidScheduled 7200']],
    ['captured', ['authorized 50000', 'captured 42800', 'voided 7200']],
    ['captureFailed', ['authorized 50000', 'captureFailed 42800']],
    ['writtenOff', ['authorized 50000', 'writtenOff 42800', 'voidPending 50000']],
    ['voidPending', ['authorized 50000', 'voidPending 50000']],
    ['voided', ['authorized 50000', 'voided 50000']],
  ] as const)('lists the steps of a payment that is %s', (paymentStatus, expectedSteps) => {
    expect(listSteps({ paymentStatus })).toEqual(expectedSteps);
  });

  it('omits the void when the whole authorization was captured', () => {
    expect(listSteps({ charged: 50_000 })).toEqual(['authorized 50000', 'captured 50000']);
  });

  it('shows a refund as pending until the gateway confirms it', () => {
    expect(listSteps({ refundedAt: REFUNDED_AT }).at(-1)).toBe('refundPending 42800');
  });

  it('dates each step of a refunded payment', () => {
    const payment = buildPayment({
      paymentStatus: 'refunded',
      settledAt: SETTLED_AT,
      refundedAt: REFUNDED_AT,
    });

    expect(buildPaymentTimeline(payment)).toEqual([
      { type: 'authorized', amount: 50_000, time: CREATED_AT },
      { type: 'captured', amount: 42_800, time: SETTLED_AT },
      { type: 'voided', amount: 7_200, time: SETTLED_AT },
      { type: 'refunded', amount: 42_800, time: REFUNDED_AT },
    ]);
  });
});

describe('isPaymentSettled', () => {
  it.each<Partial<OrderPayment>>([
    { paymentStatus: 'captured' },
    { paymentStatus: 'voided' },
    { paymentStatus: 'refunded', refundedAt: REFUNDED_AT },
    { paymentStatus: 'writtenOff', settledAt: SETTLED_AT },
  ])('returns true for %j', (fields) => {
    expect(isPaymentSettled(buildPayment(fields))).toBe(true);
  });

  it.each<Partial<OrderPayment>>([
    { paymentStatus: 'authorized' },
    { paymentStatus: 'capturePending' },
    { paymentStatus: 'captureFailed' },
    { paymentStatus: 'voidPending' },
    { paymentStatus: 'captured', refundedAt: REFUNDED_AT },
    { paymentStatus: 'writtenOff', settledAt: null },
  ])('returns false for %j', (fields) => {
    expect(isPaymentSettled(buildPayment(fields))).toBe(false);
  });
});
