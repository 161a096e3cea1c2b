import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** By path. A string body is sent as it is, and `timeout` never responds. */
export type FakeResponses = Record<string, { status?: number; body: string | object } | 'timeout'>;

interface RecordedRequest {
  method?: string;
  query: Record<string, string>;
  form: Record<string, string>;
  headers: IncomingHttpHeaders;
}

/** Starts a loopback server that records its requests and stops at the end of the test. */
export async function startFakeHttpServer(responses: FakeResponses) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, reply) => {
    const url = new URL(request.url!, 'http://127.0.0.1');
    requests.push({
      method: request.method,
      query: Object.fromEntries(url.searchParams),
      form: Object.fromEntries(new URLSearchParams(await text(request))),
      headers: request.headers,
    });
    const response = responses[url.pathname] ?? { status: 404, body: '' };
    if (response === 'timeout') return;
    reply.statusCode = response.status ?? 200;
    reply.end(typeof response.body === 'string' ? response.body : JSON.stringify(response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
