import { KannelSmsGateway } from '@gadeuk/server/adapters/kannel-sms-gateway';
import { expect, it } from 'vitest';
import { type FakeResponses, startFakeHttpServer } from './fake-http-server';

const ACCEPTED_RESPONSE = { status: 202, body: '0: Accepted for delivery' };
const MESSAGE = { phone: '01012345678', text: '[가득] 1+1 & 100%' };

async function createGateway(response: FakeResponses[string], timeoutMs = 30_000) {
  const { url, requests } = await startFakeHttpServer({ '/cgi-bin/sendsms': response });
  const options = { url, username: 'gadeuk', password: 'p&ss', sender: '15880000', timeoutMs };
  return { gateway: new KannelSmsGateway(options), requests };
}

it('sends the text with UCS-2 coding and the UTF-8 charset', async () => {
  const { gateway, requests } = await createGateway(ACCEPTED_RESPONSE);

  await gateway.sendMessage(MESSAGE);

  expect(requests[0]?.query).toEqual({
    username: 'gadeuk',
    password: 'p&ss',
    from: '15880000',
    to: '01012345678',
    text: '[가득] 1+1 & 100%',
    coding: '2',
    charset: 'UTF-8',
  });
});

it('rejects a text that Kannel would truncate', async () => {
  const { gateway } = await createGateway(ACCEPTED_RESPONSE);

  await expect(gateway.sendMessage({ ...MESSAGE, text: '가'.repeat(71) })).rejects.toThrow(
    'text must have at most 70 characters, received 71',
  );
});

it.each([200, 403, 503])('rejects HTTP %i', async (status) => {
  const { gateway } = await createGateway({ status, body: '' });

  await expect(gateway.sendMessage(MESSAGE)).rejects.toThrow(`Kannel returned HTTP ${status}`);
});

it('rejects when Kannel does not respond within timeoutMs', async () => {
  const { gateway } = await createGateway('timeout', 50);

  await expect(gateway.sendMessage(MESSAGE)).rejects.toMatchObject({ name: 'TimeoutError' });
});
