import { expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({
  config: { supportPhone: '1577-1234', supportEmail: 'care@gadeuk.example' },
});

it('returns the hours, status and configured contacts without a session', async () => {
  const response = await server.anonymous.get('/support');

  expect(response.body).toEqual({
    hours: { openingTime: '09:00', closingTime: '18:00' },
    isOpen: true,
    nextChangeAt: '2027-01-08T09:00:00.000Z',
    phone: '1577-1234',
    email: 'care@gadeuk.example',
  });
});
