import { test } from '../e2e/support/preview-test';
import { captureStateWithText } from './support/capture-state-with-text';

const ORDER_REQUEST = { stationId: 'yeoksam-self', fuelType: 'gasoline', requestedAmount: 50_000 };

test('self-service fill', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('yeoksam-self');
  const { body: order } = await user.api.post('/orders', ORDER_REQUEST);
  await phone.openApp('/', { user });
  await captureStateWithText(page, 'Enter this number', 'reservation-home-code');
  await page.getByText('Enter this number').click();
  await captureStateWithText(page, 'Cancel reservation', 'reservation-reserved');
  await page.getByRole('button', { name: 'Cancel reservation' }).click();
  await captureStateWithText(page, 'Keep reservation', 'reservation-cancel-confirmation');
  await page.route('**/cancel', async (route) => {
    await station.pos.post(`/orders/${order.id}/fueling`, { pumpId: '3' });
    await route.continue();
  });
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await captureStateWithText(page, 'Too late to cancel', 'reservation-cancel-lost');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureStateWithText(page, 'Fueling at pump 3', 'reservation-home-fueling');
  await page.getByText('Fueling at pump 3').click();
  await captureStateWithText(page, 'Expected discount', 'reservation-fueling');
});

test('attended reservation that expires', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const { body: order } = await user.api.post('/orders', {
    ...ORDER_REQUEST,
    stationId: 'attended',
  });
  server.clock.advanceSeconds(26 * 60);
  await phone.openApp(`/reservation/${order.id}`, { user });
  await captureStateWithText(page, /Only \d:\d\d left/, 'reservation-attended-expiring');
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await page.clock.setSystemTime(Date.now() + 5 * 60_000);
  await captureStateWithText(page, 'Connect to check', 'reservation-ended-offline');
  server.clock.advanceSeconds(5 * 60);
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(true));
  await captureStateWithText(page, 'Reservation expired', 'reservation-expired');
});

test('change of station and cancellation', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const { body: order } = await user.api.post('/orders', ORDER_REQUEST);
  await phone.openApp(`/reservation/${order.id}`, { user });
  await page.getByRole('button', { name: 'Change station' }).click();
  await captureStateWithText(page, 'Keep reservation', 'reservation-change-station');
  await page.getByRole('button', { name: 'Cancel and choose a station' }).click();
  await captureStateWithText(page, 'Your number works only', 'order-station-choice');
  await phone.openApp(`/reservation/${order.id}`);
  await captureStateWithText(page, 'Reservation cancelled', 'reservation-cancelled');
});

test('reminder prompt, then offline', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const { body: order } = await user.api.post('/orders', ORDER_REQUEST);
  await phone.openApp(`/reservation/${order.id}`, {
    user,
    configureFakes: (fakes) => (fakes.notifications.permission = 'requestable'),
  });
  await captureStateWithText(page, 'Remind me', 'reservation-reminder-prompt');
  await page.getByRole('button', { name: 'Remind me' }).click();
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureStateWithText(page, 'Your number still works', 'reservation-offline');
});
