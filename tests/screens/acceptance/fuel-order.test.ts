import { screen } from '@testing-library/react-native';
import { CODE_PATTERN, createUserWithReservation, selectOption } from '../support/order-screens';
import { pressButton } from '../support/phone-events';
import { createTestPhone, renderApp } from '../support/render-app';
import { backend, server } from '../support/test-server';

it('acceptance check 2: an order lists the coupon and the member-only discount, then shows a code', async () => {
  const { user } = await backend.createUserAndStation(server);
  await backend.createTestCoupon(server, user.id);
  await renderApp(await createTestPhone(user));

  await pressButton('Pay for fuel');
  await selectOption('Gasoline');
  await selectOption('50,000');

  expect(await screen.findByText('새해 쿠폰')).toBeOnTheScreen();
  expect(screen.getByText('−₩3,030')).toBeOnTheScreen();
  expect(screen.getByText('Member-only')).toBeOnTheScreen();
  expect(screen.getByText('−₩909')).toBeOnTheScreen();

  await pressButton('Reserve & pay');

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
});

it('acceptance check 3: a completed order leads to a receipt for 49,500 won less the discounts', async () => {
  const { user, station } = await backend.createUserAndStation(server);
  await backend.createTestCoupon(server, user.id);
  const order = await backend.createTestOrder(user, station);
  await renderApp(await createTestPhone(user), `/reservation/${order.id}`);
  await screen.findByText(CODE_PATTERN);

  await backend.startTestFueling(station, order);
  await screen.findByText('Fueling at pump 3');
  await backend.completeTestOrder(station, order, { litres: 30, unitPrice: 1650 });

  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  expect(screen.getByText('₩49,500')).toBeOnTheScreen();
  expect(screen.getAllByText('₩45,600')[0]).toBeOnTheScreen();
});

it('acceptance check 4: Cancel ends the order and voids its authorization', async () => {
  const { user, phone, order, path } = await createUserWithReservation();
  await renderApp(phone, path);

  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');
  await screen.findByText('Reservation cancelled');
  await server.runJobs();

  expect(await screen.findByText('Released')).toBeOnTheScreen();
  expect(await backend.getTestOrder(user, order)).toMatchObject({ status: 'cancelled' });
  expect(await server.paymentGateway.listPayments(user.id)).toMatchObject([{ status: 'voided' }]);
});

it('acceptance check 5: after 31 minutes the order is expired and its code is hidden', async () => {
  const { phone, path } = await createUserWithReservation();
  await renderApp(phone, path);
  await screen.findByText(CODE_PATTERN);

  server.clock.advanceSeconds(31 * 60);

  expect(await screen.findByText('Reservation expired')).toBeOnTheScreen();
  expect(screen.queryByText(CODE_PATTERN, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
