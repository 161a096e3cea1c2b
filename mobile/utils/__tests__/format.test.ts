import { expect, it } from 'vitest';
import {
  formatCountdown,
  formatDate,
  formatDistance,
  formatTime,
  formatWon,
  groupDigits,
} from '../format';

it.each([
  [1_250_000, 'en', '₩1,250,000'],
  [50_000, 'ko', '50,000원'],
  [-909, 'en', '−₩909'],
] as const)('formats %i won in %s as %s', (amount, language, expectedText) => {
  expect(formatWon(amount, language)).toBe(expectedText);
});

it.each([
  [447, '450 m'],
  [996, '1.0 km'],
  [1_240, '1.2 km'],
  [325_400, '325 km'],
])('formats %i metres as %s', (meters, expectedText) => {
  expect(formatDistance(meters, 'en')).toBe(expectedText);
});

it('formats a time with its date in Seoul', () => {
  expect(formatDate('2026-12-31T15:00:00Z', 'ko')).toBe('2027년 1월 1일');
});

it('formats a calendar date without shifting it', () => {
  expect(formatDate('2027-12-31', 'en')).toBe('31 Dec 2027');
});

it('formats the time of day in Seoul', () => {
  expect(formatTime('2027-01-08T00:46:00Z')).toBe('09:46');
});

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(245)).toBe('4:05');
});

it('keeps leading zeros when it groups digits', () => {
  expect(groupDigits('002915', 3)).toBe('002 915');
});
