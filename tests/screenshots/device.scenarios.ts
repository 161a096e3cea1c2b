import { expect, type Page } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { createTestOrder, startTestFueling } from '../support/order-fixtures';
import { captureState } from './support/capture-state';

/** The app refetches its queries on a return to the foreground. */
function returnToForeground(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('widget settings', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  await phone.openApp('/settings/widget', { user });
  await expect(page.getByLabel(/^Widget preview: No reservation/)).toBeVisible();
  await captureState(page, 'widget-no-reservation');

  await page.getByRole('radio', { name: 'Benefits' }).click();
  await expect(page.getByLabel(/^Widget preview: Benefit left/)).toBeVisible();
  await captureState(page, 'widget-benefits');

  await page.getByRole('radio', { name: 'Nearest station' }).click();
  await expect(page.getByLabel(/^Widget preview: .*Nearest/)).toBeVisible();
  await captureState(page, 'widget-nearest');
});

test('widget with an active order', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('attended');
  const order = await createTestOrder(user, station);
  await phone.openApp('/settings/widget', { user });
  await expect(page.getByLabel(/^Widget preview: .*Until/)).toBeVisible();
  await captureState(page, 'widget-code');

  await startTestFueling(station, order);
  await returnToForeground(page);
  await expect(page.getByLabel(/^Widget preview: .*Fueling/)).toBeVisible();
  await captureState(page, 'widget-fueling');

  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await page.getByRole('radio', { name: 'Benefits' }).click();
  await expect(page.getByText("Your change wasn't saved")).toBeVisible();
  await page.getByText('Find Gadeuk').scrollIntoViewIfNeeded();
  await captureState(page, 'widget-save-failed');
});

test('inbox and notification settings', async ({ page, phone, server }) => {
  await phone.openApp('/notifications', {
    user: await server.signInUser('regular'),
    configureFakes: (fakes) => (fakes.notifications.permission = 'requestable'),
  });
  await expect(page.getByText('A fuel coupon expires soon')).toBeVisible();
  await captureState(page, 'notifications-inbox');

  await phone.changeFakes((fakes) => (fakes.notifications.requestAnswer = 'blocked'));
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Offers and event news' }).click();
  await expect(page.getByText(/^You (agreed|withdrew)/)).toBeVisible();
  await captureState(page, 'notifications-settings-blocked');

  await page.getByRole('switch', { name: 'Show notifications' }).click();
  await expect(page.getByText('Off', { exact: true })).toHaveCount(3);
  await captureState(page, 'notifications-settings-off');
});

test('inbox without items', async ({ page, phone, server }) => {
  const inboxUrl = `${server.url}/notifications*`;
  const pendingRoutes = [];
  await page.route(inboxUrl, (route) => pendingRoutes.push(route));
  await phone.openApp('/notifications', { user: await server.signInUser('basic') });
  await expect(page.getByLabel('Inbox').getByLabel('Loading')).toBeVisible();
  await captureState(page, 'notifications-loading');

  for (const route of pendingRoutes) await route.abort();
  await page.route(inboxUrl, (route) => route.abort());
  await expect(page.getByLabel('Inbox').getByText("We couldn't load this")).toBeVisible();
  await captureState(page, 'notifications-error');

  await page.unroute(inboxUrl);
  await returnToForeground(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureState(page, 'notifications-empty');
});
