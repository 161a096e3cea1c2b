import { describe, expect, it } from 'vitest';
import { i18n } from '@/translation/i18n';
import {
  appendAdvertisementFooter,
  buildInboxNotification,
  canPresentInboxItem,
} from '../inbox-notifications';

const baseItem = { id: 'item-1', createdAt: '2027-01-07T00:00:00.000Z', readAt: null };
const eventItem = {
  ...baseItem,
  type: 'event',
  params: { eventId: 'fill-up-week', title: '새해 가득 주간', endAt: '2027-01-10T09:00:00.000Z' },
} as const;
const couponItem = {
  ...baseItem,
  type: 'couponExpiry',
  params: { couponId: 'coupon-1', couponKind: 'fuel', title: '새해 쿠폰', validTo: '2027-01-10' },
} as const;
const dormancyItem = {
  ...baseItem,
  type: 'dormancy',
  params: { dormantAt: '2027-01-07T00:00:00.000Z', deletionAt: '2027-02-06T00:00:00.000Z' },
} as const;

function buildConditions(seoulTime: string, hasMarketingConsent = true) {
  return { now: new Date(`${seoulTime}+09:00`), hasMarketingConsent };
}

describe('canPresentInboxItem', () => {
  it.each([
    ['07:59:59', false],
    ['08:00:00', true],
    ['20:59:59', true],
    ['21:00:00', false],
  ])('for an event at %s in Seoul returns %s', (timeOfDay, expected) => {
    expect(canPresentInboxItem(eventItem, buildConditions(`2027-01-08T${timeOfDay}`))).toBe(
      expected,
    );
  });

  it('refuses an event without marketing consent', () => {
    expect(canPresentInboxItem(eventItem, buildConditions('2027-01-08T12:00', false))).toBe(false);
  });

  it('refuses an event at endAt', () => {
    expect(canPresentInboxItem(eventItem, buildConditions('2027-01-10T18:00'))).toBe(false);
  });

  it('accepts a coupon at night without marketing consent', () => {
    expect(canPresentInboxItem(couponItem, buildConditions('2027-01-10T23:00', false))).toBe(true);
  });

  it('refuses a coupon after validTo', () => {
    expect(canPresentInboxItem(couponItem, buildConditions('2027-01-11T00:00'))).toBe(false);
  });

  it('refuses an item older than 7 days', () => {
    expect(canPresentInboxItem(dormancyItem, buildConditions('2027-01-14T09:01'))).toBe(false);
  });
});

it('marks an event as an advertisement, with the sender, the contact and the opt-out', () => {
  const t = i18n.getFixedT('ko');

  const notification = appendAdvertisementFooter(
    buildInboxNotification(eventItem, t),
    '1588-0000',
    t,
  );

  expect(notification).toMatchObject({
    title: '(광고) 새해 가득 주간',
    body: '1월 10일까지 진행해요.\n가득 1588-0000 · 무료 수신거부: 더보기 > 알림',
  });
});
