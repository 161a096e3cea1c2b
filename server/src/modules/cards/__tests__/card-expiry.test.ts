import { expect, it } from 'vitest';
import { calculateCardExpiry } from '../card-expiry';

it.each([
  ['2027-01-08', 12, '2028-01-07'],
  ['2027-01-01', 12, '2027-12-31'],
  ['2027-03-01', 1, '2027-03-31'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
])('ends a card issued on %s for %i months on %s', (issueDate, validityMonths, expectedExpiry) => {
  expect(calculateCardExpiry(issueDate, validityMonths)).toBe(expectedExpiry);
});
