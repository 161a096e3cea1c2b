import { expect, it } from 'vitest';
import { getSupportStatus } from '../support-hours';

it.each([
  ['at 09:00 on a weekday', '2027-01-07T09:00+09:00', '2027-01-07T18:00+09:00'],
  ['at 17:59 on a weekday', '2027-01-07T17:59+09:00', '2027-01-07T18:00+09:00'],
  [
    'on a weekday of a year without holiday data',
    '2060-01-02T10:00+09:00',
    '2060-01-02T18:00+09:00',
  ],
])('is open %s', (_name, now, expectedClosingTime) => {
  expect(getSupportStatus(new Date(now))).toEqual({
    isOpen: true,
    nextChangeAt: new Date(expectedClosingTime).toISOString(),
  });
});

it.each([
  ['at 08:59 on a weekday', '2027-01-07T08:59+09:00', '2027-01-07T09:00+09:00'],
  ['at 18:00 on a weekday', '2027-01-07T18:00+09:00', '2027-01-08T09:00+09:00'],
  ['on a weekend', '2027-01-09T10:00+09:00', '2027-01-11T09:00+09:00'],
  ['on Seollal and its substitute holiday', '2027-02-08T10:00+09:00', '2027-02-10T09:00+09:00'],
  ['from the last evening of a year', '2027-12-31T18:00+09:00', '2028-01-03T09:00+09:00'],
  [
    'on 1 January of a year without holiday data',
    '2060-01-01T10:00+09:00',
    '2060-01-02T09:00+09:00',
  ],
])('is closed %s', (_name, now, expectedOpeningTime) => {
  expect(getSupportStatus(new Date(now))).toEqual({
    isOpen: false,
    nextChangeAt: new Date(expectedOpeningTime).toISOString(),
  });
});
