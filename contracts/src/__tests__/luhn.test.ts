import { expect, it } from 'vitest';
import { calculateLuhnCheckDigit, hasValidLuhnChecksum } from '../luhn';

it.each([
  ['7992739871', '3'],
  ['424242424242424', '2'],
  ['510510510510510', '0'],
])('calculates the check digit of %s as %s', (payload, expectedDigit) => {
  expect(calculateLuhnCheckDigit(payload)).toBe(expectedDigit);
});

it.each(['4242424242424242', '378282246310005'])('accepts %s', (digits) => {
  expect(hasValidLuhnChecksum(digits)).toBe(true);
});

it.each([
  ['one wrong digit', '4242424242424243'],
  ['two transposed digits', '2442424242424242'],
  ['separators', '4242 4242 4242 4242'],
  ['an empty string', ''],
])('rejects %s', (_description, digits) => {
  expect(hasValidLuhnChecksum(digits)).toBe(false);
});
