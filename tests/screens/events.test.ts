import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { publishEvent } from '../api/events/event-fixtures';
import { pressButton } from './support/phone-events';
import { createTestPhone, renderApp } from './support/render-app';
import { backend, server } from './support/test-server';

async function openApp(path: string, userColumns = {}) {
  const user = await backend.createTestUser(server, userColumns);
  const phone = await createTestPhone(user);
  await renderApp(phone, path);
  return { user, phone };
}

beforeEach(() => publishEvent(server, 'new-year', { reward: { type: 'points', amount: 2_000 } }));

it("joins an event from Home's banner, and Home shows the reward", async () => {
  await openApp('/');
  await pressButton('새해 첫 주유, 2,000 points · until 31 Jan');

  await pressButton('Join event');
  await screen.findByText('You received');
  await pressButton('Back');

  expect(await screen.findByLabelText('Points, 2,000')).toBeOnTheScreen();
});

it('sends a basic member to verification for an event with a reward', async () => {
  await openApp('/events/new-year', { memberLevel: 'basic' });

  await pressButton('Verify to join');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('reports an event that ended while it was open', async () => {
  await openApp('/events/new-year');
  await screen.findByText('Join and get');
  server.clock.setTime('2027-02-01T00:00:00+09:00');

  await pressButton('Join event');

  expect(await screen.findByText('This event has ended')).toBeOnTheScreen();
});

it('opens a listed event while offline, with joining disabled', async () => {
  const { phone } = await openApp('/events');
  await screen.findByText('새해 첫 주유');
  phone.connectivity.setIsOnline(false);

  await pressButton(/새해 첫 주유/);

  expect(await screen.findByText('Joining needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join event' })).toBeDisabled();
});

it('draws its own artwork when the image fails to load', async () => {
  await openApp('/events/new-year');
  await screen.findByText('Join and get');

  fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');

  expect(await screen.findByLabelText("The picture didn't load")).toBeOnTheScreen();
});
