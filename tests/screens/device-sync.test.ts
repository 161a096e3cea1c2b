import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { api } from '@/store/api';
import { getAppStore } from '@/store/app-store';
import { syncInBackground } from '@/store/device-sync/sync-in-background';
import { createExpiringCoupon, publishEventFor } from './support/inbox-fixtures';
import { closeApp, createTestPhone, renderApp, type TestPhone } from './support/render-app';
import { backend, server } from './support/test-server';

const HOUR_SECONDS = 60 * 60;

/** A new process that the operating system starts for the background task, without React. */
async function runBackgroundTask(phone: TestPhone) {
  const store = await getAppStore({ ...phone, isInBackground: () => true });
  await store.dispatch(syncInBackground());
  store.dispatch(api.util.resetApiState());
}

async function createPhoneWithOrder() {
  const { user, station } = await backend.createUserAndStation(server);
  const order = await backend.createTestOrder(user, station);
  return { user, station, order, phone: await createTestPhone(user) };
}

function countMinutesUntil(phoneTime: Date) {
  return Math.round((phoneTime.getTime() - Date.now()) / 60_000);
}

describe('the background task', () => {
  it('sends X-Background-Sync with every request', async () => {
    const user = await backend.createTestUser(server);
    await publishEventFor(user);
    const phone = await createTestPhone(user);
    const headerValues = new Set();
    phone.handleRequest = (request) => {
      headerValues.add(request.headers.get('x-background-sync'));
      return backend.nodeFetch(request);
    };

    await runBackgroundTask(phone);

    expect([...headerValues]).toEqual(['1']);
  });

  it('presents an inbox item once across two runs', async () => {
    const user = await backend.createTestUser(server);
    await createExpiringCoupon(user);
    const phone = await createTestPhone(user);

    await runBackgroundTask(phone);
    await runBackgroundTask(phone);

    expect(phone.notifications.presented).toMatchObject([
      { channel: 'coupons', body: '새해 쿠폰 is valid until 11 Jan.' },
    ]);
  });

  it('defers an event from 22:00 until 08:00', async () => {
    const user = await backend.createTestUser(server);
    const phone = await createTestPhone(user);
    server.clock.setTime('2027-01-08T22:00:00+09:00');
    await publishEventFor(user);
    await runBackgroundTask(phone);
    expect(phone.notifications.presented).toEqual([]);

    server.clock.setTime('2027-01-09T08:00:05+09:00');
    await runBackgroundTask(phone);

    expect(phone.notifications.presented).toMatchObject([
      { title: '(광고) 새해 첫 주유', body: expect.stringContaining('1588-0000') },
    ]);
  });

  it('presents no event after the marketing consent is withdrawn', async () => {
    const user = await backend.createTestUser(server);
    await publishEventFor(user);
    await user.api.put('/me/consents', { ...user.consents, marketing: false });
    const phone = await createTestPhone(user);

    await runBackgroundTask(phone);

    expect(phone.notifications.presented).toEqual([]);
  });

  it('presents and schedules nothing while the notifications setting is off', async () => {
    const { user, phone } = await createPhoneWithOrder();
    await runBackgroundTask(phone);
    await createExpiringCoupon(user);
    await user.api.patch('/settings', { notifications: false });

    await runBackgroundTask(phone);

    expect(phone.notifications).toMatchObject({ presented: [], scheduled: new Map() });
  });

  it("schedules the code reminder in 25 minutes when the phone's clock is wrong", async () => {
    server.clock.advanceSeconds(3 * HOUR_SECONDS);
    const { phone } = await createPhoneWithOrder();

    await runBackgroundTask(phone);

    expect(countMinutesUntil(phone.notifications.scheduled.get('code').deliveryTime)).toBe(25);
  });

  it('schedules the removal of the code from the widget in 30 minutes', async () => {
    const { phone } = await createPhoneWithOrder();

    await runBackgroundTask(phone);

    const { time, content } = phone.widget.timeline.next;
    expect([countMinutesUntil(time), content.title]).toEqual([30, 'No reservation']);
  });

  it('replaces the code of a completed order in the widget', async () => {
    const { station, order, phone } = await createPhoneWithOrder();
    await runBackgroundTask(phone);
    await backend.completeTestOrder(station, order);

    await runBackgroundTask(phone);

    expect(phone.widget.timeline.content.headline).toBe('역삼셀프주유소 · ₩50,000');
  });

  it("refreshes the price of the widget's nearest station", async () => {
    const { user, station } = await backend.createUserAndStation(server);
    await user.api.patch('/settings', { widgetContent: 'nearest' });
    const phone = await createTestPhone(user);
    await renderApp(phone);
    await waitFor(() => expect(phone.widget.timeline.content.headline).toBe('₩1,620'));
    await closeApp();
    await server.operator.patch(`/operator/stations/${station.id}`, { prices: { gasoline: 1700 } });

    await runBackgroundTask(phone);

    expect(phone.widget.timeline.content.headline).toBe('₩1,670');
  });

  it('keeps only the dormancy reminder when the session expires', async () => {
    const { phone } = await createPhoneWithOrder();
    await runBackgroundTask(phone);
    server.clock.advanceSeconds(91 * 24 * HOUR_SECONDS);

    await runBackgroundTask(phone);
    await runBackgroundTask(phone);

    expect([...phone.notifications.scheduled.keys()]).toEqual(['dormancy']);
  });
});

describe('the running app', () => {
  it('reschedules the dormancy reminder at launch', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));
    server.clock.setTime('2027-02-01T09:00:00+09:00');
    await runBackgroundTask(phone);
    expect(phone.notifications.scheduled.get('dormancy').body).toMatch('before 7 Feb 2028');

    await renderApp(phone);

    await waitFor(() =>
      expect(phone.notifications.scheduled.get('dormancy').body).toMatch('before 2 Mar 2028'),
    );
  });

  it('creates the four channels', async () => {
    const phone = await createTestPhone(await backend.createTestUser(server));

    await renderApp(phone);

    await waitFor(() =>
      expect(phone.notifications.channelNames).toEqual({
        reservation: 'Reservations',
        coupons: 'Coupons',
        events: 'Events and offers (ads)',
        account: 'Account',
      }),
    );
  });

  it('withdraws the code reminder when the pump starts', async () => {
    const { station, order, phone } = await createPhoneWithOrder();
    await renderApp(phone, `/reservation/${order.id}`);
    await waitFor(() => expect(phone.notifications.scheduled.has('code')).toBe(true));

    await backend.startTestFueling(station, order);

    await waitFor(() => expect(phone.notifications.scheduled.has('code')).toBe(false));
  });

  it('opens the reservation when a tap on its reminder starts the app', async () => {
    const { phone } = await createPhoneWithOrder();
    await runBackgroundTask(phone);

    phone.notifications.tapNotification(phone.notifications.scheduled.get('code'));
    await renderApp(phone);

    expect(await screen.findByRole('button', { name: 'Cancel reservation' })).toBeOnTheScreen();
  });

  it("opens the Car wash tab on a tap on a wash coupon's notification", async () => {
    const user = await backend.createTestUser(server);
    await backend.createTestWashCoupon(server, user.id, { validTo: '2027-01-11' });
    await server.runJobs();
    const phone = await createTestPhone(user);
    await renderApp(phone, '/settings/widget');
    await waitFor(() => expect(phone.notifications.presented).toHaveLength(1));

    phone.notifications.tapNotification(phone.notifications.presented[0]);

    expect(await screen.findByRole('tab', { name: 'Car wash', selected: true })).toBeOnTheScreen();
  });

  it('clears the notifications and the widget at sign-out', async () => {
    const { user, phone } = await createPhoneWithOrder();
    await createExpiringCoupon(user);
    await runBackgroundTask(phone);
    await renderApp(phone, '/account');

    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));

    await waitFor(() => {
      expect(phone.notifications).toMatchObject({ presented: [], scheduled: new Map() });
      expect(phone.widget.timeline).toEqual({
        content: expect.objectContaining({ action: 'Sign in' }),
      });
    });
  });
});
