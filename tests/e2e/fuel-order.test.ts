import { expect } from '@playwright/test';
import { test } from './support/preview-test';

test.use({ viewport: { width: 1440, height: 900 }, deviceScaleFactor: 1 });

test('completes an order in the dev console, from sign-in to the receipt', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/dev`);
  const app = page.getByTitle('App preview').contentFrame();

  const popupOpened = page.waitForEvent('popup', { timeout: 0 });
  await app.getByRole('button', { name: 'Continue with Kakao' }).click();
  await (await popupOpened).getByRole('link', { name: 'Regular driver' }).click();

  await app.getByRole('button', { name: 'Pay for fuel' }).click();
  await app.getByRole('button', { name: 'Reserve & pay' }).click();
  await expect(app.getByRole('heading', { name: 'Reservation' })).toBeVisible();
  const code = await app
    .getByLabel(/^Reservation number/)
    .filter({ visible: true })
    .innerText();

  await page.getByRole('textbox', { name: 'Reservation number' }).fill(code);
  await page.getByRole('button', { name: 'Enter' }).click();
  await page.getByRole('button', { name: 'Start fill' }).click();

  await expect(app.getByRole('heading', { name: 'Fueling at pump 3' })).toBeVisible();
  await expect(app.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Pump status' })).toContainText('Charged ₩43,243');
  await expect(app.getByText('₩43,243').first()).toBeVisible();
});
