import type { Page, Route } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureStateWithText } from './support/capture-state-with-text';
import { pressButton, selectOption } from './support/controls';

/** Answers the next `POST /orders` with a problem that the seed has no user for. */
function refuseNextOrder(page: Page, status: number, fields: object) {
  const json = { type: 'about:blank', title: '', detail: '', status, ...fields };
  return page.route('**/orders', (route) => route.fulfill({ status, json }), { times: 1 });
}

test('refusals', async ({ page, phone, server }) => {
  await phone.openApp('/order', { user: await server.signInUser('declined') });
  await selectOption(page, 'Gasoline');
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, 'Change the amount', 'order-declined');
  await refuseNextOrder(page, 504, { code: 'payment_timeout' });
  await pressButton(page, /^Pay with/);
  await captureStateWithText(page, "didn't answer", 'order-timeout');
  await refuseNextOrder(page, 409, { code: 'quote_changed' });
  await pressButton(page, 'Try again');
  await captureStateWithText(page, 'See the new price', 'order-price-changed');
  await pressButton(page, 'See the new price');
  await page.route('**/orders', () => {});
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, 'Reserving your fuel', 'order-paying');
});

test('another reservation, then offline', async ({ page, phone, server }) => {
  const user = await server.signInUser('full');
  await user.api.post('/orders', {
    stationId: 'yeoksam-self',
    fuelType: 'gasoline',
    requestedAmount: 50_000,
  });
  await phone.openApp('/order', { user });
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, 'View reservation', 'order-another-reservation');
  await page.mouse.click(195, 150);
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureStateWithText(page, "You're offline", 'order-offline');
});

test('unknown decline reason and unavailable station', async ({ page, phone, server }) => {
  await phone.openApp('/order', { user: await server.signInUser('regular') });
  await refuseNextOrder(page, 402, {
    code: 'payment_declined',
    reason: 'merchant_category_blocked',
    providerMessage: '주유 업종 이용이 제한된 카드입니다.',
  });
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, 'Your card company says', 'order-declined-provider-message');
  await refuseNextOrder(page, 422, { code: 'station_unavailable' });
  await pressButton(page, /^Pay with/);
  await captureStateWithText(page, 'Choose another station', 'order-station-unavailable');
});

test('failed biometrics and outstanding payment', async ({ page, phone, server }) => {
  await phone.openApp('/order', {
    user: await server.signInUser('regular'),
    configureFakes: (fakes) => {
      fakes.biometrics.hasEnrollment = true;
      fakes.biometrics.isAccepted = false;
    },
  });
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, "We couldn't confirm it's you", 'order-not-confirmed');
  await phone.changeFakes((fakes) => (fakes.biometrics.isAccepted = true));
  await refuseNextOrder(page, 409, { code: 'payment_outstanding' });
  await pressButton(page, 'Try again');
  await captureStateWithText(page, 'Contact support', 'order-payment-outstanding');
});

test('lost request', async ({ page, phone, server }) => {
  const attemptRoute = new Promise<Route>((resolve) =>
    page.route('**/order-attempts/*', resolve, { times: 1 }),
  );
  await page.route('**/orders', (route) => route.abort(), { times: 1 });
  await phone.openApp('/order', { user: await server.signInUser('regular') });
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, 'Checking your payment', 'order-checking');
  await (await attemptRoute).continue();
  await captureStateWithText(page, 'No reservation was made', 'order-not-created');
});
