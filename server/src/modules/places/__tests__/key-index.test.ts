import { expect, it } from 'vitest';
import { KeyIndex } from '../key-index';

const index = new KeyIndex(
  ['seoul', 'busanjin', 'busan', 'buyeo'].map((key) => ({ key, value: key })),
);

it('omits longer keys from an exact lookup', () => {
  expect(index.findExact('busan')).toEqual(['busan']);
});

it('returns every key with a prefix', () => {
  expect(index.findByPrefix('bus')).toEqual(['busan', 'busanjin']);
});

it.each(['zeoul', 'soul', 'seou', 'seoull', 'soeul'])('finds seoul one edit from %s', (key) => {
  expect(index.findWithinOneEdit(key)).toEqual(['seoul']);
});

it('omits a key that is two edits away', () => {
  expect(index.findWithinOneEdit('sol')).toEqual([]);
});
