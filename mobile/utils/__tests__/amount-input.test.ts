import { expect, it } from 'vitest';
import {
  AMOUNT_STEP_RANGES,
  groupThousands,
  normalizeAmountText,
  stepValue,
} from '../amount-input';

it.each([
  ['₩50,000', 'won', '50000'],
  [' 50,000원', 'won', '50000'],
  ['５００００', 'won', '50000'],
  ['50,000.00', 'won', '50000'],
  ['50000000', 'won', '5000000'],
  ['abc', 'won', ''],
  ['30,5 L', 'litres', '30.5'],
  ['30.', 'litres', '30.'],
  ['30.12345', 'litres', '30.123'],
  ['30.5.1', 'litres', '30.5'],
] as const)('normalizes %j in %s to %j', (text, unit, expectedText) => {
  expect(normalizeAmountText(text, unit)).toBe(expectedText);
});

it('keeps leading zeros when it groups thousands', () => {
  expect(groupThousands('0000')).toBe('0,000');
});

it.each([
  [50_000, 1, 55_000],
  [52_000, 1, 55_000],
  [52_000, -1, 50_000],
  [0, 1, 5_000],
  [1_000_000, -1, 300_000],
] as const)('steps %i won in direction %i to %i', (amount, direction, expectedAmount) => {
  expect(stepValue(amount, direction, AMOUNT_STEP_RANGES.won)).toBe(expectedAmount);
});
