import { test } from '../e2e/support/preview-test';
import { captureStateWithText } from './support/capture-state-with-text';
import { pressButton, selectOption } from './support/controls';

test('repeat order', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  await user.api.patch('/settings', { redeemsPoints: null });
  await phone.openApp('/', { user });
  await captureStateWithText(page, /about ₩[\d,]+ off/, 'order-home-usual');
  await pressButton(page, 'Pay for fuel');
  await captureStateWithText(page, 'Use your 1,000 points?', 'order-points-question');
  await pressButton(page, 'Use points');
  await captureStateWithText(page, '−₩1,000', 'order-won');
  await pressButton(page, 'Change points');
  await selectOption(page, /Use some/);
  await captureStateWithText(page, 'Done', 'order-points-sheet');
  await pressButton(page, 'Done');
  await selectOption(page, 'Litres');
  await page.getByLabel('Amount in litres').fill('32.5');
  await page.getByLabel('Amount in litres').press('End');
  await captureStateWithText(page, /About ₩53,625/, 'order-litres');
  await selectOption(page, 'Full tank');
  await captureStateWithText(page, /₩150,000 hold/, 'order-full-tank');
  await selectOption(page, 'Won');
  await page.getByLabel('Amount in won').fill('1000000');
  await page.getByLabel('Amount in won').press('End');
  await captureStateWithText(page, /in steps of/, 'order-out-of-range');
  await selectOption(page, '50,000');
  await pressButton(page, /coupons not used/);
  await captureStateWithText(page, 'You keep these', 'order-unused-coupons');
});

test('stations and confirmations', async ({ page, phone, server }) => {
  await phone.openApp('/order?stationId=attended', {
    user: await server.signInUser('regular'),
    configureFakes: (fakes) => (fakes.location.position = { lat: 35.1796, lng: 129.0756 }),
  });
  await selectOption(page, 'Diesel');
  await pressButton(page, 'Reserve & pay');
  await captureStateWithText(page, 'Switch to Gasoline', 'order-wrong-fuel');
  await pressButton(page, 'Yes, Diesel');
  await captureStateWithText(page, 'Reserve anyway', 'order-distant-station');
  await pressButton(page, 'Choose another');
  await captureStateWithText(page, 'Choose a station', 'order-station-picker');
  await phone.openApp('/order?stationId=lpg-only');
  await captureStateWithText(page, "doesn't sell Gasoline", 'order-fuel-not-sold');
});

test('first order', async ({ page, phone, server }) => {
  await page.route('**/stations?*', () => {});
  await phone.openApp('/order', { user: await server.signInUser('basic') });
  await captureStateWithText(page, 'Pay for fuel', 'order-loading');
  await page.unroute('**/stations?*');
  await page.reload();
  await captureStateWithText(page, 'Choose your fuel', 'order-first');
  await selectOption(page, 'Gasoline');
  await captureStateWithText(page, 'Full members save', 'order-no-payment-method');
});

test('order at a station other than the usual one', async ({ page, phone, server }) => {
  await phone.openApp('/', {
    user: await server.signInUser('regular'),
    configureFakes: (fakes) => (fakes.location.position = { lat: 37.5034, lng: 127.0303 }),
  });
  await captureStateWithText(page, "You're at this station", 'order-home-current-station');
  await phone.openApp('/order?stationId=yeoksam-self');
  await captureStateWithText(page, 'Pay here', 'order-current-station');
  await pressButton(page, /^Payment method/);
  await captureStateWithText(page, 'Add a card or wallet', 'order-payment-method-sheet');
});
