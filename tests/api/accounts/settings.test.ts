import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('returns the default settings for a new user', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/settings');

  expect(response.body).toMatchObject({
    widgetContent: 'code',
    notifications: true,
    defaultFuelType: null,
  });
});

it('changes only the settings in the request', async () => {
  const user = await createTestUser(server);

  const response = await user.api.patch('/settings', { defaultFuelType: 'diesel' });

  expect(response.body).toMatchObject({ widgetContent: 'code', defaultFuelType: 'diesel' });
});

it('returns 400 with the name of an invalid field', async () => {
  const user = await createTestUser(server);

  const response = await user.api.patch('/settings', { defaultFuelType: 'kerosene' });

  expect(response.body).toMatchObject({
    status: 400,
    code: 'validation_failed',
    errors: [{ field: 'defaultFuelType' }],
  });
});
