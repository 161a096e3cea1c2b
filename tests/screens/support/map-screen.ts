import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './phone-events';
import { createTestPhone } from './render-app';
import { backend, server } from './test-server';

/** A signed-in phone that is 460 m from the default test station. */
export async function createPhoneNearStation(userColumns = {}) {
  await backend.createTestStation(server);
  return createTestPhone(await backend.createTestUser(server, userColumns));
}

export async function openPlaceSearch() {
  await pressButton('Search a place or address');
  return screen.findByPlaceholderText('Search a place or address');
}

/** Types `text` and presses the keyboard's search key, which selects the best match. */
export async function searchPlace(text: string) {
  await userEvent.type(await openPlaceSearch(), text, { submitEditing: true });
  await screen.findByRole('button', { name: 'Filters' });
}
