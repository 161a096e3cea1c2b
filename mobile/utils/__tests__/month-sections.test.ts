import { expect, it } from 'vitest';
import { groupByMonth } from '../month-sections';

it('starts a month at midnight in Seoul', () => {
  const times = ['2026-12-31T15:00:00Z', '2026-12-31T14:59:59Z'];

  expect(groupByMonth(times, String)).toEqual([
    { key: '2027-01', data: ['2026-12-31T15:00:00Z'] },
    { key: '2026-12', data: ['2026-12-31T14:59:59Z'] },
  ]);
});

it('returns one section a month when the months are interleaved', () => {
  expect(groupByMonth(['2026-12-31', '2027-01-01', '2026-12-20'], String)).toEqual([
    { key: '2027-01', data: ['2027-01-01'] },
    { key: '2026-12', data: ['2026-12-31', '2026-12-20'] },
  ]);
});
