import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

test('banner', async ({ page, phone, server }) => {
  await phone.openApp('/', { user: await server.signInUser('regular') });
  await expect(page.getByText('Recommended for you')).toBeVisible();
  const slide = page.getByRole('button', { name: /가득 채움 주간/ });
  // Home is taller in the narrow variants, which would push the banner off the screen.
  await slide.evaluate((element) => {
    const scrollToBanner = () => element.scrollIntoView({ block: 'center' });
    scrollToBanner();
    new ResizeObserver(scrollToBanner).observe(element);
  });
  await captureState(page, 'events-banner');

  const { x, y, width } = await slide.boundingBox();
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 40, { steps: 10 });
  await page.mouse.up();
  await captureState(page, 'events-banner-swiped');

  await page.getByRole('button', { name: /반짝반짝 세차 데이/ }).click();
  await expect(page).toHaveURL(/free-wash/);
});

test('joining', async ({ page, phone, server }) => {
  await phone.openApp('/events/road-trip', { user: await server.signInUser('full') });
  await expect(page.getByText('This event has ended')).toBeVisible();
  await captureState(page, 'event-ended');

  await page.getByRole('button', { name: 'See other events' }).click();
  const eventCard = page.getByRole('button', { name: /가득 채움 주간/ });
  await expect(eventCard).toBeVisible();
  await captureState(page, 'events-list');

  await eventCard.click();
  await expect(page.getByText('Join and get')).toBeVisible();
  await captureState(page, 'event-joinable');

  await page.getByRole('button', { name: 'Join event' }).click();
  await expect(page.getByText('You received')).toBeVisible();
  await captureState(page, 'event-joined');
});

test('failed image', async ({ page, phone, server }) => {
  await page.route('**/free-wash.svg', (route) => route.abort());
  await phone.openApp('/events/free-wash', { user: await server.signInUser('basic') });
  await expect(page.getByRole('button', { name: 'Verify to join' })).toBeVisible();
  await captureState(page, 'event-image-failed');
});

test('no events', async ({ page, phone, server }) => {
  await server.operator.post('/dev/clock', { advanceSeconds: 30 * 24 * 60 * 60 });
  const eventsRequest = new Promise((resolve) =>
    page.route(`${server.url}/events`, resolve, { times: 1 }),
  );
  await phone.openApp('/events', { user: await server.signInUser('full') });
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
  await captureState(page, 'events-loading');

  await (await eventsRequest).continue();
  await expect(page.getByText('No events right now')).toBeVisible();
  await captureState(page, 'events-empty');
});
