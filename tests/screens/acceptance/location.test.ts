import { screen, userEvent } from '@testing-library/react-native';
import { openPlaceSearch } from '../support/map-screen';
import { pressButton } from '../support/phone-events';
import { createTestPhone, renderApp } from '../support/render-app';
import { backend, server } from '../support/test-server';

it('acceptance check 10: recenters on a searched place and shows the banner when location is denied', async () => {
  await backend.createTestStation(server);
  const phone = await createTestPhone(await backend.createTestUser(server));
  phone.location.permission = 'denied';
  await renderApp(phone, '/map');
  await screen.findByText('Nearest to Seoul City Hall');

  await userEvent.type(await openPlaceSearch(), '강남역');
  await pressButton('강남역');

  expect(await screen.findByText('Nearest to 강남역')).toBeOnTheScreen();
  expect(phone.map.camera).toMatchObject({ lat: 37.4981, lng: 127.028 });
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});
