import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

test('Home with recommendations', async ({ page, phone, server }) => {
  await phone.openApp('/', { user: await server.signInUser('regular') });
  await expect(page.getByText('Recommended for you')).toBeVisible();
  await captureState(page, 'home-recommendations');

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2_000);
  await captureState(page, 'home-events');
});

test('Home of a basic member without the location consent', async ({ page, phone, server }) => {
  const user = await server.signInUser('basic');
  await user.api.put('/me/consents', { ...user.consents, location: false });
  await phone.openApp('/', { user });
  await expect(page.getByText('Nearest stations')).toBeVisible();
  await captureState(page, 'home-fallback-area');

  await page.getByRole('button', { name: 'Agree & turn on' }).click();
  await expect(page.getByText(/^450 m · Self/)).toBeVisible();
  await captureState(page, 'home-first-visit');
});

test('Home without events', async ({ page, phone, server }) => {
  await page.route(`${server.url}/events`, (route) => route.fulfill({ json: { items: [] } }));
  await phone.openApp('/', { user: await server.signInUser('full') });
  await expect(page.getByText('Nearest stations')).toBeVisible();
  await captureState(page, 'home-no-events');
});

test('Home while loading and offline', async ({ page, phone, server }) => {
  await page.route(/\/(recommendations|benefits|events|orders\/summary)\b/, () => {});
  await phone.openApp('/', { user: await server.signInUser('regular') });
  await expect(page.getByText('Saved this month')).toBeVisible();
  await captureState(page, 'home-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Recommended for you')).toBeVisible();
  await phone.openApp('/', { configureFakes: (fakes) => fakes.connectivity.setIsOnline(false) });
  await expect(page.getByText("We couldn't load the stations")).toBeVisible();
  await captureState(page, 'home-offline');
});
