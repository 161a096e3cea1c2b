import { expect, it } from 'vitest';
import { getOrderOutcome } from '../order-outcome';

const REFUNDED_AT = '2027-01-09T02:00:00.000Z';
const CAPTURED_ORDER = {
  status: 'completed',
  paymentStatus: 'captured',
  litres: 30,
  refundedAt: null,
} as const;

it.each([
  ['completed', { paymentStatus: 'capturePending' }],
  ['cancelled', { status: 'cancelled', paymentStatus: 'voided', litres: null }],
  ['zeroVolume', { paymentStatus: 'voided', litres: 0 }],
  ['captureFailed', { paymentStatus: 'captureFailed' }],
  ['writtenOff', { paymentStatus: 'writtenOff' }],
  ['refundPending', { refundedAt: REFUNDED_AT }],
  ['refunded', { paymentStatus: 'refunded', refundedAt: REFUNDED_AT }],
] as const)('returns %s for %j', (expectedOutcome, fields) => {
  expect(getOrderOutcome({ ...CAPTURED_ORDER, ...fields })).toBe(expectedOutcome);
});

it('returns completed for an order that discounts paid in full', () => {
  expect(getOrderOutcome({ ...CAPTURED_ORDER, paymentStatus: 'voided' })).toBe('completed');
});
