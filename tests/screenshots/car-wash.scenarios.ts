import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

test('vouchers', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('yeoksam-self');
  const issueButton = page.getByRole('button', { name: 'Issue voucher' });
  await phone.openApp('/car-wash', { user });
  await expect(page.getByText(/^Nearest wash/)).toBeVisible();
  await captureState(page, 'car-wash-coupons');

  await issueButton.click();
  await expect(page.getByText('Ready to use')).toBeVisible();
  await captureState(page, 'car-wash-voucher');

  await issueButton.click();
  await expect(page.getByText('Issue another voucher?')).toBeVisible();
  await captureState(page, 'car-wash-second-voucher');
  await page.getByRole('button', { name: 'Not now' }).click();

  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureState(page, 'car-wash-offline');
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(true));

  const [voucher] = (await user.api.get('/wash-vouchers')).body.items;
  await station.pos.post('/pos/wash-vouchers/redeem', { code: voucher.code });
  await expect(page.getByText('Enjoy your clean car')).toBeVisible();
  await captureState(page, 'car-wash-used');

  await issueButton.click();
  await expect(page.getByText('Ready to use')).toBeVisible();
  await server.operator.post('/dev/clock', { advanceSeconds: 24 * 60 * 60 });
  await expect(page.getByText('Expired at midnight')).toBeVisible();
  await captureState(page, 'car-wash-lapsed');
});

test('no coupons', async ({ page, phone, server }) => {
  const couponsRequest = new Promise((resolve) => page.route('**/wash-coupons', resolve));
  await phone.openApp('/car-wash', { user: await server.signInUser('full') });
  await expect(page.getByRole('heading', { name: 'Car wash' })).toBeVisible();
  await captureState(page, 'car-wash-loading');

  await page.route('**/wash-coupons', (route) => route.abort());
  await (await couponsRequest).abort();
  await expect(page.getByText("We couldn't load this")).toBeVisible();
  await captureState(page, 'car-wash-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).last().click();
  await expect(page.getByText('No wash coupons')).toBeVisible();
  await captureState(page, 'car-wash-empty');
});
