import { expect, it } from 'vitest';
import { normalizeCellText, parseBooleanCell, parseNumberCell } from '../cell-values';

it.each([
  ['1769', 1769],
  ['1,769', 1769],
  ['1769.0', 1769],
  ['１７６９', 1769],
  ['37,5006', 37.5006],
  ['', NaN],
  ['0x10', NaN],
  ['1,7,69', NaN],
])('parses the number cell %j as %d', (text, expectedNumber) => {
  expect(parseNumberCell(text)).toBe(expectedNumber);
});

it.each([
  ['Y', true],
  ['TRUE', true],
  ['없음', false],
  ['maybe', undefined],
])('parses the boolean cell %s as %s', (text, expectedValue) => {
  expect(parseBooleanCell(text)).toBe(expectedValue);
});

it('composes decomposed Hangul', () => {
  expect(normalizeCellText('강남'.normalize('NFD'))).toBe('강남');
});

it('removes NUL and zero-width spaces', () => {
  expect(normalizeCellText('강\u200b남\0')).toBe('강남');
});

it('keeps the zero-width joiner of an emoji', () => {
  expect(normalizeCellText('👩\u200d🔧')).toBe('👩\u200d🔧');
});
