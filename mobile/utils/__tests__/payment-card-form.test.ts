import { describe, expect, it } from 'vitest';
import {
  createCardFormSchema,
  formatCardExpiry,
  formatCardNumber,
  getNextCardField,
  maskCardNumber,
} from '../payment-card-form';

const VALID_CARD = {
  number: '4242 4242 4242 4242',
  expiry: '09/29',
  passwordPrefix: '12',
  birthDateOrBusinessNumber: '900101',
};

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  [' 4242-4242-4242-4242\n', '4242 4242 4242 4242'],
  ['４２４２４２４２', '4242 4242'],
])('formats the card number %j as %j', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

it.each([
  ['9410 1234 5678 4821', '9410 12•• •••• 4821'],
  ['9410 123', '9410 12•'],
  ['', ''],
])('masks the card number %j as %j', (text, expectedText) => {
  expect(maskCardNumber(text)).toBe(expectedText);
});

it.each([
  ['1', '1'],
  ['9', '09'],
  ['122', '12/2'],
  ['09/', '09'],
  ['929', '09/29'],
  ['1/29', '01/29'],
  ['09/291', '09/29'],
  ['09 / 2029', '09/29'],
])('formats the expiry %j as %j', (text, expectedText) => {
  expect(formatCardExpiry(text)).toBe(expectedText);
});

describe('createCardFormSchema', () => {
  const schema = createCardFormSchema('2027-01-31');

  it('removes the spaces from the number', () => {
    expect(schema.parse(VALID_CARD).number).toBe('4242424242424242');
  });

  it.each([
    ['number', '3782 8224 6310 005'],
    ['expiry', '01/27'],
    ['birthDateOrBusinessNumber', '1234567890'],
  ])('accepts the %s %j', (field, value) => {
    expect(schema.safeParse({ ...VALID_CARD, [field]: value }).success).toBe(true);
  });

  it.each([
    ['number', '4242 4242 4242 4241'],
    ['expiry', '12/26'],
    ['expiry', '13/29'],
    ['passwordPrefix', '1'],
    ['birthDateOrBusinessNumber', '19900101'],
  ])('rejects the %s %j', (field, value) => {
    const { error } = schema.safeParse({ ...VALID_CARD, [field]: value });

    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('getNextCardField', () => {
  it('advances from a complete number to the expiry', () => {
    expect(getNextCardField('number', VALID_CARD)).toBe('expiry');
  });

  it('stays on a number whose first 14 digits pass the checksum', () => {
    expect(
      getNextCardField('number', { ...VALID_CARD, number: '4242 4242 4242 42' }),
    ).toBeUndefined();
  });
});
