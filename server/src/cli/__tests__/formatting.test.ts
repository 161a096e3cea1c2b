import { expect, it } from 'vitest';
import { formatRecord, formatRows, formatRowsAsCsv } from '../formatting';

it('aligns Korean text and numbers in a table', () => {
  const table = formatRows([
    { name: '역삼', amount: 49_500 },
    { name: 'A', amount: 900 },
  ]);

  expect(table).toContain('│ 역삼 │ 49,500 │\n│ A    │    900 │');
});

it('does not round a coordinate', () => {
  expect(formatRecord({ lng: 127.0364 })).toContain('127.0364');
});

it('shows a time in Seoul', () => {
  expect(formatRecord({ createdAt: '2027-01-08T15:30:00.000Z' })).toContain('2027-01-09 00:30 KST');
});

it('removes terminal control characters from a cell', () => {
  expect(formatRecord({ name: 'a\u001b[2Jb' })).toContain('a [2Jb');
});

it('escapes CSV text that a spreadsheet would run as a formula', () => {
  expect(formatRowsAsCsv([{ stationName: '=1+1' }], ['stationName'])).toContain("'=1+1");
});
