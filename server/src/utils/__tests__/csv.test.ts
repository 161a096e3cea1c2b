import { expect, it } from 'vitest';
import { formatCsv } from '../csv';

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['주유소', 1650, null]])).toBe('\ufeff"주유소",1650,\r\n');
});

it('keeps commas, quotes and line breaks inside one cell', () => {
  expect(formatCsv([['a,"b"\nc']])).toBe('\ufeff"a,""b""\nc"\r\n');
});

it.each(['=1+1', '+1', '-1', '@A1', '\t=1', '\r=1'])(
  'prefixes the text %j with a quote',
  (text) => {
    expect(formatCsv([[text]])).toBe(`\ufeff"'${text}"\r\n`);
  },
);
