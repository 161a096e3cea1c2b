import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getAppStore } from '@/store/app-store';
import { createPhoneNearStation } from './support/map-screen';
import { changeAppState, pressButton, pullToRefresh } from './support/phone-events';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

/** From the fake's position to the test station. */
const DEVICE_DISTANCE_PATTERN = /^460 m · Self/;

describe('Home', () => {
  it('gives the reason for a recommendation after 3 completed orders', async () => {
    const { user, station } = await backend.createUserAndStation(server);
    for (let orderCount = 0; orderCount < 3; orderCount += 1)
      await backend.completeTestOrder(station, await backend.createTestOrder(user, station));

    await renderApp(await createTestPhone(user));

    expect(await screen.findByText('3 of your last 3 fill-ups were here')).toBeOnTheScreen();
  });

  it("shows this month's savings", async () => {
    const { user, station } = await backend.createUserAndStation(server);
    await backend.completeTestOrder(station, await backend.createTestOrder(user, station));

    await renderApp(await createTestPhone(user));

    expect(await screen.findByRole('button', { name: '₩900' })).toHaveTextContent(
      /Saved this month/,
    );
  });

  it('leads a basic member to verification', async () => {
    await renderApp(await createPhoneNearStation({ memberLevel: 'basic' }));

    await pressButton('Verify');

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });

  it('sends every request of a relaunch before any response arrives', async () => {
    const phone = await createPhoneNearStation();
    await renderApp(phone);
    await screen.findByText('Nearest stations');
    await closeApp();
    phone.requestLog.length = 0;
    phone.handleRequest = () => new Promise(() => {});

    await renderApp(phone);

    const expectedRequests = [
      'GET /me',
      'GET /orders/summary',
      'GET /benefits',
      'GET /recommendations',
      'GET /events',
    ];
    await waitFor(() => expect(phone.requestLog).toEqual(expect.arrayContaining(expectedRequests)));
  });

  it('shows a new price after pull-to-refresh', async () => {
    const station = await backend.createTestStation(server);
    await renderApp(await createTestPhone(await backend.createTestUser(server)));
    await screen.findByText('Pump ₩1,650');
    await station.pos.put('/pos/prices', { prices: { gasoline: 1700 } });

    await pullToRefresh();

    expect(await screen.findByText('Pump ₩1,700')).toBeOnTheScreen();
  });

  it('caches the nearest station for the widget', async () => {
    const { services } = await renderApp(await createPhoneNearStation());

    const store = await getAppStore(services);

    await waitFor(() =>
      expect(store.getState().offlineCache.nearestStation?.name).toBe('역삼셀프주유소'),
    );
  });
});

describe('location', () => {
  it('uses Seoul City Hall and opens no permission dialog at launch', async () => {
    const phone = await createPhoneNearStation();
    phone.location.permission = 'undetermined';

    await renderApp(phone);

    expect(await screen.findByText('Distances from Seoul City Hall')).toBeOnTheScreen();
    expect(phone.location.permission).toBe('undetermined');
  });

  it('shares one position request between screens', async () => {
    const phone = await createPhoneNearStation();
    const getCurrentPosition = jest.spyOn(phone.location, 'getCurrentPosition');
    await renderApp(phone);

    await pressButton('See stations on the map');

    await screen.findByText('Nearest to you');
    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('starts from the last known position', async () => {
    const phone = await createPhoneNearStation();
    phone.location.getCurrentPosition = () => new Promise(() => {});

    await renderApp(phone);

    expect(await screen.findByText(DEVICE_DISTANCE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByText('Distances from your last location')).toBeOnTheScreen();
  });

  it('uses the fallback area when the position times out', async () => {
    const phone = await createPhoneNearStation();
    phone.location.timeoutMs = 1;
    phone.location.getLastKnownPosition = async () => null;
    phone.location.getCurrentPosition = () => new Promise(() => {});

    await renderApp(phone);

    expect(await screen.findByText('Distances from Seoul City Hall')).toBeOnTheScreen();
  });

  it('opens Settings after a permanent denial', async () => {
    const phone = await createPhoneNearStation();
    phone.location.permission = 'blocked';
    await renderApp(phone);

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('uses a permission that was granted in Settings', async () => {
    const phone = await createPhoneNearStation();
    phone.location.permission = 'blocked';
    await renderApp(phone);
    await screen.findByText('Location is off');

    phone.location.permission = 'granted';
    await changeAppState('active');

    expect(await screen.findByText(DEVICE_DISTANCE_PATTERN)).toBeOnTheScreen();
  });
});

describe('without the location consent', () => {
  const consents = {
    terms: true,
    privacy: true,
    isAge14OrOver: true,
    location: false,
    marketing: true,
  };

  it('does not use the position, although the system permits it', async () => {
    const phone = await createPhoneNearStation({ consents });
    const getCurrentPosition = jest.spyOn(phone.location, 'getCurrentPosition');

    await renderApp(phone);

    await screen.findByText('Distances from Seoul City Hall');
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  it('records the consent and turns location on with one press', async () => {
    await backend.createTestStation(server);
    const user = await backend.createTestUser(server, { consents });
    const phone = await createTestPhone(user);
    phone.location.permission = 'undetermined';
    await renderApp(phone);

    await pressButton('Agree & turn on');

    expect(await screen.findByText(DEVICE_DISTANCE_PATTERN)).toBeOnTheScreen();
    expect((await user.api.get('/me')).body.consents).toEqual({ ...consents, location: true });
  });

  it('opens no permission dialog when the consent cannot be saved', async () => {
    const phone = await createPhoneNearStation({ consents });
    phone.location.permission = 'undetermined';
    await renderApp(phone);
    await screen.findByText('Nearest stations');
    phone.connectivity.setIsOnline(false);

    await pressButton('Agree & turn on');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(phone.location.permission).toBe('undetermined');
  });
});
