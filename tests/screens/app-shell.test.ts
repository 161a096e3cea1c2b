import { screen, userEvent } from '@testing-library/react-native';
import { closeApp, createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

it('opens the Home tab when the storage has a session', async () => {
  const user = await backend.createTestUser(server);

  await renderApp(await createTestPhone(user));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('leads from an unknown link to Home', async () => {
  const user = await backend.createTestUser(server);
  await renderApp(await createTestPhone(user), '/no-such-page');

  await userEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows the cached benefits after a cold start while offline', async () => {
  const user = await backend.createTestUser(server);
  await backend.grantTestPoints(server, user.id, 1_000);
  const phone = await createTestPhone(user);
  await renderApp(phone);
  await screen.findByLabelText('Points, 1,000');
  await closeApp();
  phone.connectivity.setIsOnline(false);

  await renderApp(phone);

  expect(await screen.findByLabelText('Points, 1,000')).toBeOnTheScreen();
});
