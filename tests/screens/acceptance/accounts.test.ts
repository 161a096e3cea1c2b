import { screen, userEvent } from '@testing-library/react-native';
import { setProviderResponse } from '../support/provider-page';
import { createTestPhone, renderApp } from '../support/render-app';
import { backend, server } from '../support/test-server';

const DAY_SECONDS = 24 * 60 * 60;

it('acceptance check 1: a new user sees Terms, and the nearest stations after consent', async () => {
  await backend.createTestStation(server, { name: '역삼셀프주유소' });
  const phone = await createTestPhone();
  setProviderResponse(phone, { code: 'new-user' });
  await renderApp(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Kakao' }));
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Agree to all' }));
  await userEvent.press(screen.getByRole('button', { name: 'Agree and continue' }));
  await screen.findByLabelText('Mobile number');
  await userEvent.press(screen.getByRole('button', { name: 'Skip' }));

  expect(await screen.findByText('Nearest stations')).toBeOnTheScreen();
  expect((await screen.findAllByText('역삼셀프주유소'))[0]).toBeOnTheScreen();
});

it('acceptance check 11: a sign-in after dormant deletion creates a fresh account', async () => {
  const oldUser = await backend.createTestUser(server, { providerId: 'inactive-user' });
  server.clock.advanceSeconds((365 + 30) * DAY_SECONDS);
  await server.runJobs();
  const phone = await createTestPhone(oldUser);
  setProviderResponse(phone, { code: 'inactive-user' });
  await renderApp(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Continue with Kakao' }));

  expect(await screen.findByRole('checkbox', { name: 'Agree to all' })).not.toBeChecked();
  const users = await server.database
    .selectFrom('users')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  expect(users).toMatchObject([
    { id: oldUser.id, status: 'deleted', providerId: null },
    { status: 'active', providerId: 'inactive-user', memberLevel: 'basic' },
  ]);
});
