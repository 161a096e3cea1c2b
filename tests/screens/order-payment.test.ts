import { act, fireEvent, screen } from '@testing-library/react-native';
import { EntryStorage } from '@/store/persistence/entry-storage';
import {
  CODE_PATTERN,
  countRequests,
  createGasolineUser,
  createUserWithReservation,
  interceptRequests,
  listOrders,
} from './support/order-screens';
import { dropPostResponses, pressButton } from './support/phone-events';
import { closeApp, renderApp, type TestPhone } from './support/render-app';
import { backend, server } from './support/test-server';

/** Resolves when the app has been closed with its `POST /orders` unanswered. */
async function closeAppWhilePaying(
  phone: TestPhone,
  { reachesServer }: { reachesServer: boolean },
) {
  await renderApp(phone, '/order');
  const requestSent = new Promise<(error: Error) => void>((resolve) =>
    interceptRequests(phone, 'POST /orders', async (request) => {
      if (reachesServer) await backend.nodeFetch(request);
      return new Promise((_resolve, failRequest) => resolve(failRequest));
    }),
  );
  await pressButton('Reserve & pay');
  const failRequest = await requestSent;
  await closeApp();
  failRequest(new TypeError('Network request failed'));
}

it('sends one request for a double tap', async () => {
  const { phone } = await createGasolineUser();
  await renderApp(phone, '/order');
  const button = await screen.findByRole('button', { name: 'Reserve & pay', disabled: false });

  // Inside one act(), the second tap arrives before a render can disable the button.
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText(CODE_PATTERN);
  expect(countRequests(phone, 'POST /orders')).toBe(1);
});

it('goes back from a new reservation to Home, which shows its code', async () => {
  const { phone } = await createGasolineUser();
  await renderApp(phone, '/order');
  await pressButton('Reserve & pay');
  await screen.findByRole('heading', { name: 'Reservation' });
  phone.connectivity.setIsOnline(false);

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.getByText(CODE_PATTERN)).toBeOnTheScreen();
});

it('shows the one reservation after a lost response', async () => {
  const { user, phone } = await createGasolineUser();
  dropPostResponses(phone, '/orders');
  await renderApp(phone, '/order');

  await pressButton('Reserve & pay');

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
  expect(await server.paymentGateway.listPayments(user.id)).toHaveLength(1);
});

it('retries a lost request with the same Idempotency-Key', async () => {
  const { phone } = await createGasolineUser();
  const keys: (string | null)[] = [];
  interceptRequests(phone, 'POST /orders', async (request) => {
    keys.push(request.headers.get('idempotency-key'));
    if (keys.length === 1) throw new TypeError('Network request failed');
    return backend.nodeFetch(request);
  });
  await renderApp(phone, '/order');
  await pressButton('Reserve & pay');
  await screen.findByText('No reservation was made');

  await pressButton('Try again');

  await screen.findByText(CODE_PATTERN);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('shows the reservation after the app was killed while paying', async () => {
  const { phone } = await createGasolineUser();
  await closeAppWhilePaying(phone, { reachesServer: true });

  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Reservation' })).toBeOnTheScreen();
  expect(screen.getByText(CODE_PATTERN)).toBeOnTheScreen();
});

it('says that no reservation exists after the app was killed before its request arrived', async () => {
  const { phone } = await createGasolineUser();
  await closeAppWhilePaying(phone, { reachesServer: false });

  await renderApp(phone);

  expect(await screen.findByText('No reservation was made')).toBeOnTheScreen();
  expect(countRequests(phone, 'POST /orders')).toBe(1);
});

it('offers the other card after a decline, and pays with it', async () => {
  const { user, phone } = await createGasolineUser('tok_insufficient_funds');
  await backend.createTestPaymentMethod(server, user.id, {
    label: '현대카드',
    last4: '1177',
    isDefault: false,
  });
  await renderApp(phone, '/order');
  await pressButton('Reserve & pay');
  await screen.findByText('Not enough funds on 신한카드 4821');

  await pressButton('Pay with 현대카드 1177');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([{ paymentMethod: { last4: '1177' } }]);
});

it("shows the provider's message for an unknown decline reason", async () => {
  const { phone } = await createGasolineUser();
  server.paymentGateway.faults.failNextCall('authorizePayment', async () => ({
    status: 'declined',
    reason: 'merchant_blocked',
    message: '이용할 수 없는 업종입니다',
  }));
  await renderApp(phone, '/order');

  await pressButton('Reserve & pay');

  expect(await screen.findByText(/“이용할 수 없는 업종입니다”/)).toBeOnTheScreen();
});

it('creates the order on a retry after a gateway timeout', async () => {
  const { phone } = await createGasolineUser();
  server.paymentGateway.faults.failNextCall('authorizePayment', () =>
    Promise.reject(new Error('The gateway timed out')),
  );
  await renderApp(phone, '/order');
  await pressButton('Reserve & pay');
  await screen.findByText("Your card company didn't answer");

  await pressButton('Try again');

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
});

it('shows the new total and creates no order when the price has risen', async () => {
  const { user, station, phone } = await createGasolineUser();
  await renderApp(phone, '/order');
  await screen.findByText('₩49,091');
  await station.pos.put('/pos/prices', { prices: { gasoline: 1750 } });

  await pressButton('Reserve & pay');
  await pressButton('See the new price');

  expect(await screen.findByText('₩49,143')).toBeOnTheScreen();
  expect(await listOrders(user)).toHaveLength(0);
});

it('leads to the existing reservation when another is active', async () => {
  const { phone } = await createUserWithReservation();
  await renderApp(phone, '/order');

  await pressButton('Reserve & pay');
  await pressButton('View reservation');

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
});

it('sends no order when the biometric prompt fails', async () => {
  const { phone } = await createGasolineUser();
  phone.biometrics.hasEnrollment = true;
  phone.biometrics.isAccepted = false;
  await renderApp(phone, '/order');

  await pressButton('Reserve & pay');

  expect(await screen.findByText("We couldn't confirm it's you")).toBeOnTheScreen();
  expect(countRequests(phone, 'POST /orders')).toBe(0);
});

it('skips the biometric prompt when confirmsPayments is false', async () => {
  const { phone } = await createGasolineUser();
  phone.biometrics.hasEnrollment = true;
  phone.biometrics.isAccepted = false;
  await new EntryStorage(phone.secureStorage).writeEntries({ confirmsPayments: false });
  await renderApp(phone, '/order');

  await pressButton('Reserve & pay');

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
});
