import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const NO_CONSENTS = {
  terms: false,
  privacy: false,
  isAge14OrOver: false,
  location: false,
  marketing: false,
};
const REQUIRED_CONSENTS = { ...NO_CONSENTS, terms: true, privacy: true, isAge14OrOver: true };

function listConsentRecords() {
  return server.database.selectFrom('consentRecords').selectAll().orderBy('id').execute();
}

it('saves consents without changing the member level', async () => {
  const user = await createTestUser(server, { memberLevel: 'basic', consents: NO_CONSENTS });

  await user.api.put('/me/consents', REQUIRED_CONSENTS);

  const response = await user.api.get('/me');
  expect(response.body).toMatchObject({ memberLevel: 'basic', consents: REQUIRED_CONSENTS });
});

it('does not grant an optional consent that the request leaves out', async () => {
  const user = await createTestUser(server, { consents: NO_CONSENTS });

  const response = await user.api.put('/me/consents', {
    terms: true,
    privacy: true,
    isAge14OrOver: true,
  });

  expect(response.body.consents).toEqual(REQUIRED_CONSENTS);
});

it('records each granted consent with its version and time', async () => {
  const user = await createTestUser(server, { consents: NO_CONSENTS });

  await user.api.put('/me/consents', REQUIRED_CONSENTS);

  const grant = {
    isGranted: true,
    version: '2027-01-01',
    createdAt: new Date('2027-01-08T00:00Z'),
  };
  expect(await listConsentRecords()).toMatchObject([
    { type: 'terms', ...grant },
    { type: 'privacy', ...grant },
    { type: 'isAge14OrOver', ...grant },
  ]);
});

it('records a withdrawal once when the request is repeated', async () => {
  const user = await createTestUser(server, {
    consents: { ...REQUIRED_CONSENTS, marketing: true },
  });

  await Promise.all([1, 2].map(() => user.api.put('/me/consents', REQUIRED_CONSENTS)));

  expect(await listConsentRecords()).toMatchObject([{ type: 'marketing', isGranted: false }]);
});

it('returns 400 for a consent that is not a boolean', async () => {
  const user = await createTestUser(server);

  const response = await user.api.put('/me/consents', { ...REQUIRED_CONSENTS, marketing: 'false' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'marketing' }] });
});

it.each([
  ['/verify/send', { name: '김가득', phone: '01012345678' }],
  ['/verify/confirm', { code: '123456' }],
])('returns 403 from %s without the required consents', async (path, body) => {
  const user = await createTestUser(server, { memberLevel: 'basic', consents: NO_CONSENTS });

  const response = await user.api.post(path, body);

  expect(response.body).toMatchObject({ status: 403, code: 'consent_required' });
});
