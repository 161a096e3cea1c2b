import { describe, expect, it } from 'vitest';
import { nameSchema, phoneSchema, verificationConfirmRequestSchema } from '../verification';

describe('phoneSchema', () => {
  it.each([
    '01012345678',
    '010-1234-5678',
    ' 010 1234 5678 ',
    '010.1234.5678',
    '(010) 1234–5678',
    '+82 10-1234-5678',
    '+82 (0)10 1234 5678',
    '821012345678',
    '0082-10-1234-5678',
    '＋８２　１０－１２３４－５６７８',
    '\u202d010\u20111234\u20115678\u202c',
  ])('parses %j to digits', (phone) => {
    expect(phoneSchema.parse(phone)).toBe('01012345678');
  });

  it('accepts a 10-digit number with a legacy prefix', () => {
    expect(phoneSchema.parse('011-234-5678')).toBe('0112345678');
  });

  it.each([
    '',
    '02-1234-5678',
    '070-1234-5678',
    '010-123-4567',
    '010-1234-56789',
    '+1 415 555 0100',
    '010-1234-567a',
  ])('rejects %j', (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });
});

describe('nameSchema', () => {
  it('trims a name and composes its Hangul', () => {
    expect(nameSchema.parse(' 김가득 '.normalize('NFD'))).toBe('김가득');
  });

  it.each(["Siobhán O'Neil-Park", 'Nguyễn Văn An', '金佳得'])('accepts %j', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it.each(['  ', '01012345678', '김\n가득', '김\0', '가'.repeat(51)])('rejects %j', (name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });
});

describe('verificationConfirmRequestSchema', () => {
  it.each(['012345', ' 012 345 ', '０１２３４５'])('parses the code %j to digits', (code) => {
    expect(verificationConfirmRequestSchema.parse({ code })).toEqual({ code: '012345' });
  });

  it.each(['12345', '1234567', '12345a', 123456])('rejects the code %j', (code) => {
    expect(verificationConfirmRequestSchema.safeParse({ code }).success).toBe(false);
  });
});
