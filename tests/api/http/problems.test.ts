import { connectToDatabase } from '@gadeuk/server/database/connection';
import { isDatabaseUnavailable } from '@gadeuk/server/database/is-database-unavailable';
import { createServer } from '@gadeuk/server/create-server';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../support/find-free-port';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function postRawBody(contentType: string, payload: string) {
  return server.fastify.inject({
    method: 'POST',
    url: '/operator/keys',
    headers: { authorization: 'Bearer dev-operator-key', 'content-type': contentType },
    payload,
  });
}

it('returns an RFC 9457 problem for an unknown path', async () => {
  const response = await server.anonymous.get('/unknown');

  expect(response.headers['content-type']).toBe('application/problem+json; charset=utf-8');
  expect(response.body).toEqual({
    type: 'about:blank',
    title: 'Not Found',
    status: 404,
    code: 'not_found',
    detail: 'No GET route has this path',
  });
});

it.each([
  ['malformed', 'not-a-uuid'],
  ['wrongly percent-encoded', '%E0%A4%A'],
  ['too long', 'a'.repeat(1_000)],
])('returns 404 for an ID in the path that is %s', async (_description, id) => {
  const response = await server.operator.delete(`/operator/keys/${id}`);

  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

it('returns 400 for a malformed ID that the operator chooses', async () => {
  const response = await server.operator.put('/operator/card-products/gold%20card', {});

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'id' }] });
});

it('returns 400 for a body that is not JSON', async () => {
  const response = await postRawBody('application/json', '{"name":');

  expect(response.json()).toMatchObject({ code: 'validation_failed', errors: [{ field: 'body' }] });
});

it('returns 413 for a body over 1 MiB', async () => {
  const response = await postRawBody('application/json', `"${'a'.repeat(1_048_576)}"`);

  expect(response.json()).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it.each([
  ['application/xml', '<name/>'],
  ['application/x-www-form-urlencoded', 'name=ci'],
])('returns 415 for an %s body', async (contentType, body) => {
  const response = await postRawBody(contentType, body);

  expect(response.json()).toMatchObject({ status: 415, code: 'unsupported_media_type' });
});

it('returns 500 without the message of an unexpected error', async () => {
  const api = await createServer(server);
  api.get('/failure', () => Promise.reject(new Error('internal detail')));

  const response = await api.inject('/failure');

  expect(response.json()).toMatchObject({
    status: 500,
    detail: 'The server could not process the request',
  });
});

it('classifies a statement timeout as an unavailable database', async () => {
  const database = connectToDatabase({ ...server.config, statementTimeoutMs: 1 });
  onTestFinished(() => database.destroy());

  await expect(sql`select pg_sleep(5)`.execute(database)).rejects.toSatisfy(isDatabaseUnavailable);
});

describe('when the database is unreachable', () => {
  async function sendRequest(url: string) {
    const databaseUrl = `postgres://gadeuk@127.0.0.1:${await findFreePort()}/gadeuk`;
    const api = await createServer({ ...server, database: connectToDatabase({ databaseUrl }) });
    return api.inject({ url, headers: { authorization: 'Bearer token' } });
  }

  it.each(['/me', '/health/ready'])('returns 503 for %s', async (url) => {
    const response = await sendRequest(url);

    expect(response.json()).toMatchObject({ status: 503, code: 'service_unavailable' });
  });

  it('returns 200 for /health/live', async () => {
    const response = await sendRequest('/health/live');

    expect(response.statusCode).toBe(200);
  });
});
