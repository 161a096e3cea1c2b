import { screen, waitFor } from '@testing-library/react-native';
import { createElement, Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  CODE_PATTERN,
  countRequests,
  createUserWithReservation,
  interceptRequests,
  listOrders,
} from './support/order-screens';
import { changeAppState, pressButton } from './support/phone-events';
import { closeApp, renderApp, type TestPhone } from './support/render-app';
import { backend, server } from './support/test-server';

const COUNTDOWN_PATTERN = /^\d+:\d\d left$/;

afterEach(() => jest.restoreAllMocks());

/** Wraps every instance of a component in a Profiler. Returns its `children` at each commit. */
function profileComponent(modulePath: string, name: string) {
  const componentModule = jest.requireActual(modulePath);
  const Component = componentModule[name];
  const commits: unknown[] = [];
  jest.spyOn(componentModule, name).mockImplementation((props) => {
    const onRender = () => commits.push(props.children);
    return createElement(Profiler, { id: name, onRender }, createElement(Component, props));
  });
  return commits;
}

async function waitForPolls(phone: TestPhone, order: { id: string }, pollCount: number) {
  const request = `GET /orders/${order.id}`;
  const expectedCount = countRequests(phone, request) + pollCount;
  await waitFor(() => expect(countRequests(phone, request)).toBeGreaterThanOrEqual(expectedCount));
}

/** Counts the polls of `order` during 3 polls of `activeOrder`, which measure the elapsed time. */
async function countLaterPolls(
  phone: TestPhone,
  order: { id: string },
  activeOrder: { id: string },
) {
  await waitForPolls(phone, activeOrder, 3);
  phone.requestLog.length = 0;
  await waitForPolls(phone, activeOrder, 3);
  return countRequests(phone, `GET /orders/${order.id}`);
}

/** A tick lasts five poll intervals of the test phone. */
async function waitForTick() {
  const countdown = screen.getByText(COUNTDOWN_PATTERN).props.children;
  await waitFor(() => expect(screen.getByText(COUNTDOWN_PATTERN)).not.toHaveTextContent(countdown));
}

function advancePhoneClock(durationMs: number) {
  const readTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readTime() + durationMs);
}

it('renders the cached code before any request is answered', async () => {
  const { phone } = await createUserWithReservation();
  await renderApp(phone);
  await screen.findByText(CODE_PATTERN);
  await closeApp();
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  phone.handleRequest = (request) => resumption.then(() => backend.nodeFetch(request));

  await renderApp(phone);

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
  resumeRequests();
});

it('renders only the countdown on a tick', async () => {
  const { phone, order, path } = await createUserWithReservation();
  const renderedTexts = profileComponent('@/components/ui/Text', 'Text');
  await renderApp(phone, path);
  await waitForPolls(phone, order, 5);

  renderedTexts.length = 0;
  await waitFor(() => expect(renderedTexts).not.toHaveLength(0));

  expect(renderedTexts.filter((text) => !COUNTDOWN_PATTERN.test(String(text)))).toEqual([]);
});

it('renders nothing for an unchanged poll', async () => {
  const { station, phone, order, path } = await createUserWithReservation();
  await backend.startTestFueling(station, order);
  const appCommits = profileComponent('@/components/shell/AppProviders', 'AppProviders');
  await renderApp(phone, path);
  await waitForPolls(phone, order, 5);
  const commitCount = appCommits.length;

  await waitForPolls(phone, order, 3);

  expect(commitCount).toBeGreaterThan(0);
  expect(appCommits.length).toBe(commitCount);
});

it('counts down by the server clock when the phone clock is 3 hours ahead', async () => {
  const { phone, path } = await createUserWithReservation();
  server.clock.advanceSeconds(26 * 60);
  advancePhoneClock(3 * 3_600_000);

  await renderApp(phone, path);

  expect(await screen.findByText(/^Only 3:\d\d left$/)).toBeOnTheScreen();
});

it('hides the code after an hour in the background while offline', async () => {
  const { phone, path } = await createUserWithReservation();
  await renderApp(phone);
  await screen.findByText(CODE_PATTERN);
  await closeApp();
  phone.connectivity.setIsOnline(false);
  await renderApp(phone, path);
  await screen.findByText(CODE_PATTERN);

  await changeAppState('background');
  advancePhoneClock(3_600_000);
  await changeAppState('active');

  expect(await screen.findByText('Connect to check')).toBeOnTheScreen();
  expect(screen.queryByText(CODE_PATTERN, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('stops polling in the background', async () => {
  const { phone, order, path } = await createUserWithReservation();
  await renderApp(phone, path);
  await waitForPolls(phone, order, 3);

  await changeAppState('background');
  await waitForTick();
  phone.requestLog.length = 0;
  await waitForTick();

  expect(phone.requestLog).toEqual([]);
});

it('resumes polling in the foreground', async () => {
  const { phone, order, path } = await createUserWithReservation();
  await renderApp(phone, path);
  await screen.findByText(CODE_PATTERN);
  await changeAppState('background');
  phone.requestLog.length = 0;

  await changeAppState('active');

  await waitFor(() => expect(countRequests(phone, `GET /orders/${order.id}`)).toBeGreaterThan(3));
});

it('stops polling a reservation once it is cancelled and voided', async () => {
  const { user, station, phone, order: fuelingOrder } = await createUserWithReservation();
  await backend.startTestFueling(station, fuelingOrder);
  server.clock.advanceSeconds(60);
  const order = await backend.createTestOrder(user, station);
  await renderApp(phone, `/reservation/${order.id}`);
  await waitForPolls(phone, order, 2);

  await user.api.post(`/orders/${order.id}/cancel`);
  await server.runJobs();
  await screen.findByText('Released');

  expect(await countLaterPolls(phone, order, fuelingOrder)).toBe(0);
});

it('stops polling a receipt once its payment is captured', async () => {
  const { user, station, phone, order } = await createUserWithReservation();
  await backend.completeTestOrder(station, order);
  const activeOrder = await backend.createTestOrder(user, station);
  await renderApp(phone, `/receipt/${order.id}`);
  await waitForPolls(phone, order, 2);

  await server.runJobs();
  await screen.findByText('Released');

  expect(await countLaterPolls(phone, order, activeOrder)).toBe(0);
});

it('shows the code offline after a launch that opened only Membership', async () => {
  const { phone } = await createUserWithReservation();
  await renderApp(phone, '/membership');
  await waitFor(() => expect(phone.secureStorage.items.has('gadeuk.v1.orderSummary')).toBe(true));
  await closeApp();
  phone.connectivity.setIsOnline(false);

  await renderApp(phone);

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
});

it('labels the code digit by digit', async () => {
  const { phone, order, path } = await createUserWithReservation();
  await server.database
    .updateTable('orders')
    .set({ reservationCode: '082915' })
    .where('id', '=', order.id)
    .execute();

  await renderApp(phone, path);

  expect(await screen.findByLabelText('Reservation number 0 8 2 9 1 5')).toHaveTextContent(
    '082 915',
  );
});

it('announces a status change', async () => {
  const { station, phone, order, path } = await createUserWithReservation();
  await renderApp(phone, path);
  await screen.findByText(CODE_PATTERN);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await backend.startTestFueling(station, order);

  await waitFor(() =>
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Fueling has started.'],
    ]),
  );
});

it('says that the pump was first when a cancellation is refused', async () => {
  const { station, phone, order, path } = await createUserWithReservation();
  interceptRequests(phone, `POST /orders/${order.id}/cancel`, async (request) => {
    await backend.startTestFueling(station, order);
    return backend.nodeFetch(request);
  });
  await renderApp(phone, path);

  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Too late to cancel')).toBeOnTheScreen();
});

it('cancels the order and keeps its amount when the station is changed', async () => {
  const { user, phone, path } = await createUserWithReservation({ requestedLitres: 25 });
  const otherStation = await backend.createTestStation(server, {
    name: '선릉주유소',
    lng: 127.049,
  });
  await renderApp(phone, path);

  await pressButton('Change station');
  await pressButton('Cancel and choose a station');
  await pressButton(/선릉주유소/);
  await pressButton('Reserve & pay');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([
    { status: 'reserved', stationId: otherStation.id, requestedLitres: 25 },
    { status: 'cancelled' },
  ]);
});

it('opens the receipt from Home when the order completes', async () => {
  const { station, phone, order } = await createUserWithReservation();
  await renderApp(phone);
  await screen.findByText(CODE_PATTERN);

  await backend.completeTestOrder(station, order);

  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
});

it('shows the earned points on Home after the receipt', async () => {
  const { station, phone, order } = await createUserWithReservation();
  await renderApp(phone);
  await screen.findByText(CODE_PATTERN);

  await backend.completeTestOrder(station, order);
  await screen.findByRole('heading', { name: 'Receipt' });
  await pressButton('Done');

  expect(await screen.findByLabelText('Points, 243')).toBeOnTheScreen();
});

it('reserves the same order again an hour after it was created', async () => {
  const { user, phone, path } = await createUserWithReservation({ fullTank: true });
  server.clock.advanceSeconds(3_600);
  await renderApp(phone, path);

  await pressButton('Reserve again');
  await pressButton('Reserve & pay');

  await screen.findByText(CODE_PATTERN);
  expect(await listOrders(user)).toMatchObject([
    { status: 'reserved', fullTank: true },
    { status: 'expired' },
  ]);
});
