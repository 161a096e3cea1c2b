import { expect, it } from 'vitest';
import { buildWidgetLayout } from '../widget-layout';
import { buildTestContent, RESERVED_ORDER, WIDGET_SOURCES } from './widget-fixtures';

const { code, fueling, benefits, nearest } = WIDGET_SOURCES;

it('shows the code 1 ms before expiresAt', () => {
  expect(buildTestContent(code, { time: '2027-01-08T01:13:59.999Z' }).headline).toBe('482 915');
});

it('removes the code at expiresAt', () => {
  const content = buildTestContent(code, { time: RESERVED_ORDER.expiresAt });

  expect(content).toMatchObject({
    title: 'No reservation',
    headline: 'Discounts, applied for you',
  });
});

it('keeps a fueling order after expiresAt', () => {
  expect(buildTestContent(fueling, { time: '2027-01-08T01:20:00.000Z' }).headline).toBe('Fueling');
});

it('ignores the cache when signed out', () => {
  expect(buildTestContent({ ...code, isSignedIn: false }).headline).toBe('Pay less for fuel');
});

it('asks to open the app when the selected content is not cached', () => {
  const content = buildTestContent({ ...nearest, nearestStation: undefined });

  expect(content).toMatchObject({ headline: 'Open the app to update', path: '/' });
});

it('shows the point balance when no card benefit remains', () => {
  const content = buildTestContent({
    ...benefits,
    benefits: { remainingCardBenefit: 0, coupons: [{}], pointBalance: 1_000 },
  });

  expect(content).toMatchObject({ headline: '1,000 P', caption: '1 coupon', path: '/points' });
});

it('excludes expired and used-up cards from the progress', () => {
  const expiredCard = { totalBenefit: 50_000, remainingBenefit: 10_000, expiry: '2027-01-07' };
  const usedUpCard = { totalBenefit: 50_000, remainingBenefit: 0, expiry: '2027-12-31' };

  const content = buildTestContent({
    ...benefits,
    cards: [...benefits.cards, expiredCard, usedUpCard],
  });

  expect(content.progress).toBe(0.7);
});

it('shows the nearest price of defaultFuelType', () => {
  const settings = { ...nearest.settings, defaultFuelType: 'diesel' };

  expect(buildTestContent({ ...nearest, settings }).headline).toBe('₩1,350');
});

it('builds Korean text', () => {
  const content = buildTestContent(code, { language: 'ko' });

  expect(content).toMatchObject({ badge: '10:14까지', caption: '휘발유 · 50,000원' });
});

it('labels the code digit by digit', () => {
  const layout = buildWidgetLayout(buildTestContent(code), 'medium', 'light');

  expect(layout.accessibilityLabel).toBe(
    'Yeoksam Self, 4 8 2 9 1 5, Until 10:14, Gasoline · ₩50,000',
  );
});
