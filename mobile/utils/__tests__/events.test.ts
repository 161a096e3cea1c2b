import { expect, it } from 'vitest';
import { i18n } from '@/translation/i18n';
import { getEventSummary, getJoinErrorMessage, getLastEventDate, getRewardTerms } from '../events';

const t = i18n.getFixedT('en');

it.each([
  ['2027-01-18T00:00:00+09:00', '2027-01-17'],
  ['2027-01-18T06:00:00+09:00', '2027-01-18'],
])('gives an event with endAt %s the last date %s', (endAt, expectedDate) => {
  expect(getLastEventDate({ endAt })).toBe(expectedDate);
});

it.each([
  ['Until 17 Jan', null],
  ['2,000 points · until 17 Jan', { type: 'points', amount: 2_000 }],
  ['₩100/L coupon · until 17 Jan', { type: 'coupon', coupon: { type: 'perLitre', value: 100 } }],
  ['5% coupon · until 17 Jan', { type: 'coupon', coupon: { type: 'percent', value: 5 } }],
  ['₩3,000 coupon · until 17 Jan', { type: 'coupon', coupon: { type: 'fixed', value: 3_000 } }],
  ['Wash coupon · until 17 Jan', { type: 'washCoupon', coupon: {} }],
])('summarizes an event as %j', (expectedSummary, reward) => {
  expect(getEventSummary({ endAt: '2027-01-18T00:00:00+09:00', reward }, t)).toBe(expectedSummary);
});

it("states a coupon reward's minimum spend", () => {
  const reward = { type: 'coupon', coupon: { minSpend: 30_000, validTo: '2027-02-07' } };

  expect(getRewardTerms(reward, t)).toBe('Min. ₩30,000 · use by 7 Feb');
});

it.each([
  ['event_ended', 'It has just ended.'],
  ['joining_disabled', "It isn't taking new entries."],
  ['reward_already_claimed', 'Your mobile number has already received this reward.'],
  ['unknown_reason', 'Something went wrong on our side. Please try again.'],
])('explains the refusal reason %s', (reason, expectedMessage) => {
  expect(getJoinErrorMessage({ code: 'event_not_joinable', reason }, t)).toBe(expectedMessage);
});
