import { expect, it } from 'vitest';
import { getDeletionTime, getDormancyTime } from '../dormancy';

it.each([
  ['a common year', '2026-01-08T09:30+09:00', '2027-01-08T09:30+09:00'],
  ['a span with a leap day', '2027-03-01T00:30+09:00', '2028-03-01T00:30+09:00'],
  ['activity on 29 February in Seoul', '2028-02-29T03:00+09:00', '2029-02-28T03:00+09:00'],
])('adds 12 calendar months for %s', (_name, lastActiveAt, expectedTime) => {
  expect(getDormancyTime(new Date(lastActiveAt))).toEqual(new Date(expectedTime));
});

it('schedules deletion 30 days after dormancy', () => {
  const deletionTime = getDeletionTime(new Date('2026-01-31T12:00+09:00'));

  expect(deletionTime).toEqual(new Date('2027-03-02T12:00+09:00'));
});
