import { expect, it } from 'vitest';
import { formatPhone, getCodeStatus } from '../verification';

it.each([
  ['010-', '010'],
  ['0101', '010-1'],
  ['010-12345', '010-1234-5'],
  ['01012345678', '010-1234-5678'],
  ['0111234567', '011-123-4567'],
  ['+82 10 1234 5678', '010-1234-5678'],
  ['０１０１２３４５６７８', '010-1234-5678'],
  ['+82 10', '+82 10'],
  ['02-123-4567', '02-123-4567'],
  ['010-1234-56789', '010-1234-56789'],
])('formats the typed phone %s as %s', (text, expectedText) => {
  expect(formatPhone(text)).toBe(expectedText);
});

it.each([
  [undefined, 'active'],
  [{ code: 'network_error' }, 'active'],
  [{ code: 'code_invalid', remainingAttemptCount: 1 }, 'invalid'],
  [{ code: 'code_invalid', remainingAttemptCount: 0 }, 'locked'],
  [{ code: 'code_locked' }, 'locked'],
  [{ code: 'code_expired' }, 'expired'],
])('maps the confirmation error %j to the status %s', (error, expectedStatus) => {
  expect(getCodeStatus(error, 120)).toBe(expectedStatus);
});

it('expires a code when its countdown reaches 0', () => {
  expect(getCodeStatus(undefined, 0)).toBe('expired');
});
