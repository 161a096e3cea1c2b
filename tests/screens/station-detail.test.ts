import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from './support/phone-events';
import { createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

async function openStation(stationColumns = {}, userColumns = {}) {
  const station = await backend.createTestStation(server, stationColumns);
  const user = await backend.createTestUser(server, userColumns);
  await renderApp(await createTestPhone(user), `/station/${station.id}`);
}

it('opens with the listed prices before its own request is answered', async () => {
  const station = await backend.createTestStation(server);
  const phone = await createTestPhone(await backend.createTestUser(server));
  phone.handleRequest = (request) =>
    request.url.endsWith(station.id) ? new Promise(() => {}) : backend.nodeFetch(request);
  await renderApp(phone);

  await pressButton('Pump ₩1,650');

  expect(await screen.findByLabelText('Diesel, pump ₩1,540, your price ₩1,510')).toBeOnTheScreen();
});

it('marks a fuel type without a price as not sold', async () => {
  await openStation({ prices: { gasoline: 1650 } });

  expect(await screen.findByLabelText('Diesel, Not sold here')).toBeOnTheScreen();
});

it('warns about prices that are older than 3 days', async () => {
  await openStation({ updatedAt: new Date('2027-01-01T12:00:00Z') });

  expect(await screen.findByText('Prices last updated 6 days ago')).toBeOnTheScreen();
});

it('leads a basic member from the locked discount to verification', async () => {
  await openStation({ memberDiscountPerLitre: 30 }, { memberLevel: 'basic' });

  await pressButton('Unlock');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('offers no order at a station that does not accept app payment', async () => {
  await openStation({ isSuspended: true });

  expect(await screen.findByText('App payment not accepted here')).toBeOnTheScreen();
  expect(screen.queryByText('Refuel here')).not.toBeOnTheScreen();
});

it('shows the price change of the selected fuel type', async () => {
  const station = await backend.createTestStation(server);
  await station.pos.put('/pos/prices', { prices: { gasoline: 1650, diesel: 1560 } });
  server.clock.advanceSeconds(2 * 24 * 60 * 60);
  await station.pos.put('/pos/prices', { prices: { gasoline: 1650, diesel: 1500 } });
  const phone = await createTestPhone(await backend.createTestUser(server));
  await renderApp(phone, `/station/${station.id}`);

  await userEvent.press(await screen.findByRole('radio', { name: 'Diesel' }));

  expect(await screen.findByText('Down ₩60')).toBeOnTheScreen();
});

it('opens directions in Kakao Map', async () => {
  await openStation();

  await pressButton('Directions');
  await pressButton('Kakao Map');

  expect(Linking.openURL).toHaveBeenLastCalledWith('kakaomap://route?ep=37.5006,127.0364&by=CAR');
});

it('links to the store when the navigation app is not installed', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  await openStation();
  await pressButton('Directions');

  await pressButton('TMAP');
  await pressButton('Install');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://apps.apple.com/kr/app/id431589174');
});
