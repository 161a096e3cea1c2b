import { expect, it } from 'vitest';
import {
  addDaysToDate,
  countDaysBetween,
  getEndOfSeoulDate,
  getSeoulDate,
  getSeoulTimeOfDay,
  getStartOfSeoulDate,
} from '../seoul-time';

it('changes the Seoul date at 15:00 UTC', () => {
  expect(getSeoulDate(new Date('2026-12-31T14:59:59.999Z'))).toBe('2026-12-31');
  expect(getSeoulDate(new Date('2026-12-31T15:00:00.000Z'))).toBe('2027-01-01');
});

it('formats the Seoul time of day', () => {
  expect(getSeoulTimeOfDay(new Date('2027-01-08T15:05:00Z'))).toBe('00:05');
});

it('returns the first and last millisecond of a Seoul date', () => {
  expect(getStartOfSeoulDate('2027-01-08').toISOString()).toBe('2027-01-07T15:00:00.000Z');
  expect(getEndOfSeoulDate('2027-01-08').toISOString()).toBe('2027-01-08T14:59:59.999Z');
});

it('adds days across a leap day', () => {
  expect(addDaysToDate('2028-02-27', 3)).toBe('2028-03-01');
});

it('counts days as negative when toDate is before fromDate', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});
