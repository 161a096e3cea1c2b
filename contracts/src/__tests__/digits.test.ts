import { expect, it } from 'vitest';
import { createDigitsSchema } from '../digits';

const schema = createDigitsSchema(6);

it.each([
  ['spaces', ' 012 345\n'],
  ['a hyphen', '012-345'],
  ['an en dash', '012–345'],
  ['a no-break space', '012\u00a0345'],
  ['a zero-width space', '012\u200b345'],
  ['full-width digits', '０１２３４５'],
])('reads digits with %s', (_description, text) => {
  expect(schema.parse(text)).toBe('012345');
});

it.each(['01234', '0123456', '01234a', ''])('rejects "%s"', (text) => {
  expect(schema.safeParse(text).error?.issues).toMatchObject([{ message: 'must have 6 digits' }]);
});
