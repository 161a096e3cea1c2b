import { screen, userEvent } from '@testing-library/react-native';
import { createTestPhone, type TestPhone } from './render-app';
import { backend, server } from './test-server';

export const CODE_PATTERN = /^\d{3} \d{3}$/;

/** A full member with a card and gasoline as the default fuel, 450 m from the only station. */
export async function createGasolineUser(token = 'tok_approve') {
  const { user, station, paymentMethod } = await backend.createUserAndStation(server, token);
  await user.api.patch('/settings', { defaultFuelType: 'gasoline' });
  return { user, station, paymentMethod, phone: await createTestPhone(user) };
}

export async function createUserWithReservation(orderFields = {}) {
  const { user, station, phone } = await createGasolineUser();
  const order = await backend.createTestOrder(user, station, orderFields);
  return { user, station, phone, order, path: `/reservation/${order.id}` };
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function listOrders(user) {
  return (await user.api.get('/orders')).body.items;
}

export function countRequests(phone: TestPhone, request: string) {
  return phone.requestLog.filter((loggedRequest) => loggedRequest === request).length;
}

/** Hands each request that matches, as `POST /orders`, to `handler`. */
export function interceptRequests(
  phone: TestPhone,
  methodAndPath: string,
  handler: (request: Request) => Promise<Response>,
) {
  phone.handleRequest = (request) =>
    `${request.method} ${new URL(request.url).pathname}` === methodAndPath
      ? handler(request)
      : backend.nodeFetch(request);
}
