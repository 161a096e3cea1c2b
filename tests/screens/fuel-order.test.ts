import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  CODE_PATTERN,
  countRequests,
  createGasolineUser,
  createUserWithReservation,
  interceptRequests,
  listOrders,
  selectOption,
} from './support/order-screens';
import { pressButton } from './support/phone-events';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

/** 110 m and 220 m north of the phone. */
const CLOSE_STATION = { name: '강남주유소', lat: 37.4989, lng: 127.0325 };
const SECOND_CLOSE_STATION = { name: '서초주유소', lat: 37.4999, lng: 127.0325 };

it('repeats the last completed order in 2 taps from launch', async () => {
  const { user, station, phone, order } = await createUserWithReservation({
    requestedAmount: 70_000,
  });
  await backend.completeTestOrder(station, order);
  await renderApp(phone);

  await pressButton('Pay for fuel');
  await pressButton('Reserve & pay');

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
  expect((await listOrders(user))[0]).toMatchObject({
    status: 'reserved',
    stationId: station.id,
    fuelType: 'gasoline',
    requestedAmount: 70_000,
  });
});

it('opens a first order at the nearest station with no fuel type selected', async () => {
  const { user } = await backend.createUserAndStation(server);

  await renderApp(await createTestPhone(user), '/order');

  expect(await screen.findByText('역삼셀프주유소')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Gasoline' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Reserve & pay' })).toBeDisabled();
});

it('asks for the station when two are within 300 m', async () => {
  const { user, phone } = await createGasolineUser();
  await backend.createTestStation(server, CLOSE_STATION);
  const secondStation = await backend.createTestStation(server, SECOND_CLOSE_STATION);
  await renderApp(phone, '/order');
  await screen.findByRole('heading', { name: 'Which station are you at?' });

  await pressButton(/서초주유소/);
  await pressButton('Reserve & pay');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([{ stationId: secondStation.id }]);
});

it('offers the station that the user is at when the form has another', async () => {
  const { station, phone } = await createGasolineUser();
  await backend.createTestStation(server, CLOSE_STATION);
  await renderApp(phone, `/order?stationId=${station.id}`);

  await pressButton('Pay here');

  expect(await screen.findByText('강남주유소')).toBeOnTheScreen();
});

it('pays only after the user accepts both the fuel warning and the distance warning', async () => {
  const { user, station, phone } = await createGasolineUser();
  phone.location.position = { lat: 37.2, lng: 127.0364 };
  await renderApp(phone, `/order?stationId=${station.id}`);
  await selectOption('Diesel');

  await pressButton('Reserve & pay');
  await pressButton('Yes, Diesel');

  expect(await screen.findByText('This station is 33.4 km away')).toBeOnTheScreen();
  expect(countRequests(phone, 'POST /orders')).toBe(0);

  await pressButton('Reserve anyway');

  await waitFor(async () => expect(await listOrders(user)).toMatchObject([{ fuelType: 'diesel' }]));
});

it('orders typed litres', async () => {
  const { user, phone } = await createGasolineUser();
  await renderApp(phone, '/order');

  await selectOption('Litres');
  await userEvent.paste(await screen.findByLabelText('Amount in litres'), '32.5');
  await pressButton('Reserve & pay');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([
    { requestedLitres: 32.5, requestedAmount: 54_000 },
  ]);
});

it('reports litres that cost more than the order limit', async () => {
  const { phone } = await createGasolineUser();
  await renderApp(phone, '/order');

  await selectOption('Litres');
  await userEvent.paste(await screen.findByLabelText('Amount in litres'), '200');

  expect(await screen.findByText('Enter litres worth ₩5,000 to ₩300,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reserve & pay' })).toBeDisabled();
});

it('shows a full tank as a maximum with an authorization of 150,000 won', async () => {
  const { phone } = await createGasolineUser();
  await renderApp(phone, '/order');

  await selectOption('Full tank');

  expect(await screen.findByText('₩150,000 hold. Pay for what you pump.')).toBeOnTheScreen();
  expect(screen.getByText('You pay up to')).toBeOnTheScreen();
});

it('requests one quote for consecutive changes of the amount', async () => {
  const { phone } = await createGasolineUser();
  await renderApp(phone, '/order');
  await screen.findByText('₩49,091');
  phone.requestLog.length = 0;

  for (const text of ['7000', '70000', '100000'])
    fireEvent.changeText(screen.getByLabelText('Amount in won'), text);

  await screen.findByText('₩98,182');
  expect(countRequests(phone, 'POST /orders/quote')).toBe(1);
});

it('keeps the previous quote on screen and refuses to pay until the new one arrives', async () => {
  const { phone } = await createGasolineUser();
  await renderApp(phone, '/order');
  await screen.findByText('₩49,091');
  let resumeQuote;
  interceptRequests(phone, 'POST /orders/quote', async (request) => {
    await new Promise((resolve) => (resumeQuote = resolve));
    return backend.nodeFetch(request);
  });

  await selectOption('70,000');
  await waitFor(() => expect(resumeQuote).toBeDefined());

  expect(screen.getByText('₩49,091')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reserve & pay' })).toBeDisabled();

  resumeQuote();

  expect(await screen.findByText('₩68,728')).toBeOnTheScreen();
});

it('applies the answer to the points question to the next order', async () => {
  const { user, phone } = await createGasolineUser();
  await backend.grantTestPoints(server, user.id, 1_000);
  await renderApp(phone, '/order');
  await pressButton('Use points');
  await screen.findByText('−₩1,000');

  await pressButton('Back');
  await pressButton('Pay for fuel');
  await pressButton('Reserve & pay');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([{ estimatedCharge: 48_091 }]);
});

it('redeems the number of points chosen in the points sheet', async () => {
  const { user, phone } = await createGasolineUser();
  await backend.grantTestPoints(server, user.id, 5_000);
  await user.api.patch('/settings', { redeemsPoints: false });
  await renderApp(phone, '/order');

  await pressButton('Change points');
  await selectOption(/Use some/);
  await pressButton('Use more points');
  await pressButton('Done');

  expect(await screen.findByText('−₩2,000')).toBeOnTheScreen();
});

it('says why a coupon is not used', async () => {
  const { user, phone } = await createGasolineUser();
  await backend.createTestCoupon(server, user.id, { minSpend: 70_000 });
  await renderApp(phone, '/order');

  await pressButton('1 coupon not used. See why');

  expect(await screen.findByText('Needs an order of ₩70,000 or more')).toBeOnTheScreen();
});

it('returns to the order as it was after a card is added', async () => {
  const user = await backend.createTestUser(server);
  await backend.createTestStation(server);
  await renderApp(await createTestPhone(user), '/order');
  await selectOption('Diesel');
  await selectOption('70,000');

  await pressButton('Add a payment method');
  await userEvent.paste(await screen.findByLabelText('Card number'), '4242424242424242');
  await userEvent.paste(screen.getByLabelText('Expiry date'), '1230');
  await userEvent.paste(screen.getByLabelText('First 2 PIN digits'), '12');
  await userEvent.paste(screen.getByLabelText('Date of birth or business number'), '900101');
  await pressButton('Add card and continue');
  await pressButton('Reserve & pay');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([
    { fuelType: 'diesel', requestedAmount: 70_000, paymentMethod: { last4: '4242' } },
  ]);
});

it("opens at the cached order's station with payment disabled after a cold start while offline", async () => {
  const { phone } = await createUserWithReservation();
  await renderApp(phone);
  await screen.findByText(CODE_PATTERN);
  await closeApp();
  phone.connectivity.setIsOnline(false);
  await renderApp(phone);

  await pressButton('Pay for fuel');

  expect(await screen.findByRole('button', { name: 'Reserve & pay' })).toBeDisabled();
  expect(screen.getByText('역삼셀프주유소')).toBeOnTheScreen();
  expect(screen.getByText(/Paying needs a connection/)).toBeOnTheScreen();
});
