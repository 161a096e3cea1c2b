import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

test('station with directions', async ({ page, phone, server }) => {
  await phone.openApp('/station/yeoksam-self', { user: await server.signInUser('regular') });
  await expect(page.getByText('Down ₩52')).toBeVisible();
  await captureState(page, 'station-detail');

  await page.getByRole('radio', { name: 'Diesel' }).click();
  await expect(page.getByText('Today · ₩1,540')).toBeVisible();
  await captureState(page, 'station-chart');

  await page.evaluate(`window.open = () => { throw new Error('No app handles the URL'); }; 0`);
  await page.getByRole('button', { name: 'Directions' }).click();
  await page.getByRole('button', { name: 'TMAP' }).click();
  await expect(page.getByText("TMAP isn't installed")).toBeVisible();
  await captureState(page, 'station-directions');
});

test('station for a basic member', async ({ page, phone, server }) => {
  await phone.openApp('/station/attended', { user: await server.signInUser('basic') });
  await expect(page.getByText('Unlock')).toBeVisible();
  await captureState(page, 'station-locked-discount');
});

test('stations with a warning, and loading', async ({ page, phone, server }) => {
  await phone.openApp('/station/no-orders', { user: await server.signInUser('regular') });
  await expect(page.getByText('App payment not accepted here')).toBeVisible();
  await captureState(page, 'station-no-orders');

  await phone.openApp('/station/stale-prices');
  await expect(page.getByText('Prices last updated 6 days ago')).toBeVisible();
  await captureState(page, 'station-stale-prices');

  await page.route(/\/(stations|recommendations)\b/, () => {});
  await phone.openApp('/station/lpg-only');
  await expect(page.getByRole('heading', { name: 'Station', exact: true })).toBeVisible();
  await captureState(page, 'station-loading');
});
