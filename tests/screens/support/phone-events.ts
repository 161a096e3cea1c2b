// What the user, the operating system and the network do to a running app.
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus, RefreshControl } from 'react-native';
import type { TestPhone } from './render-app';
import { backend } from './test-server';

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Pulls the list of the screen that was opened last. */
export async function pullToRefresh() {
  const { onRefresh } = screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  await act(onRefresh);
}

export async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(status);
  });
}

/** Fails each `POST` to `path` before it reaches the server. */
export function dropPostRequests(phone: TestPhone, path: string) {
  phone.handleRequest = async (request) => {
    if (request.method === 'POST' && request.url.endsWith(path))
      throw new TypeError('Network request failed');
    return backend.nodeFetch(request);
  };
}

/** Fails each `POST` to `path` after the server has processed it. */
export function dropPostResponses(phone: TestPhone, path: string) {
  phone.handleRequest = async (request) => {
    const response = await backend.nodeFetch(request);
    if (request.method === 'POST' && request.url.endsWith(path))
      throw new TypeError('Network request failed');
    return response;
  };
}

export function restoreNetwork(phone: TestPhone) {
  phone.handleRequest = (request) => backend.nodeFetch(request);
}
