import type { Problem } from '@gadeuk/contracts/problems';
import { CliError } from './cli-error';
import { readVariables } from './variables';

export type Fields = Record<string, unknown>;

export interface ApiRequest {
  method: string;
  path: string;
  query: Fields;
  body?: Fields | Buffer;
  idempotencyKey?: string;
}

function buildHttpRequest({ method, path, query, body, idempotencyKey }: ApiRequest): Request {
  const { API_URL, OPERATOR_KEY } = readVariables('API_URL', 'OPERATOR_KEY');
  if (!/^https?:\/\//i.test(API_URL) || !URL.canParse(API_URL)) {
    throw new CliError('usage', `API_URL must be an http or https URL, received ${API_URL}`);
  }
  if (!/^[!-~]+$/.test(OPERATOR_KEY)) {
    throw new CliError('usage', 'OPERATOR_KEY must be printable ASCII without spaces');
  }

  const url = new URL(API_URL.replace(/\/+$/, '') + path);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const isFile = Buffer.isBuffer(body);
  const headers = new Headers({ authorization: `Bearer ${OPERATOR_KEY}` });
  if (body) headers.set('content-type', isFile ? 'application/octet-stream' : 'application/json');
  if (idempotencyKey) headers.set('idempotency-key', encodeURIComponent(idempotencyKey));
  // A followed redirect would turn a POST into a GET that reports success.
  return new Request(url, {
    method,
    headers,
    body: isFile ? body : JSON.stringify(body),
    redirect: 'manual',
  });
}

async function createResponseError(response: Response): Promise<CliError> {
  if (!response.headers.get('content-type')?.startsWith('application/problem+json')) {
    return new CliError(
      'unavailable',
      `API_URL responded with HTTP ${response.status}, but not as the Gadeuk API does`,
    );
  }
  const { status, code, detail } = (await response.json()) as Problem;
  if (status === 401) return new CliError('refused', `${detail}. Check OPERATOR_KEY.`);
  if (status < 500) return new CliError('refused', `${detail} (${code})`);
  const requestId = response.headers.get('x-request-id');
  return new CliError('unavailable', `${detail} (${code}, request ID ${requestId})`);
}

export async function sendRequest(apiRequest: ApiRequest): Promise<Fields> {
  const request = buildHttpRequest(apiRequest);
  const response = await fetch(request).catch(({ cause }: Error) => {
    const { origin } = new URL(request.url);
    throw new CliError('unavailable', `Cannot reach the server at ${origin} (API_URL)`, { cause });
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  if (!response.ok || !isJson) throw await createResponseError(response);
  return (await response.json()) as Fields;
}

/** Follows `nextCursor`, and returns one list of every page's items. */
export async function fetchAllPages(request: ApiRequest): Promise<Fields> {
  const items: Fields[] = [];
  let cursor: unknown;
  do {
    const page = await sendRequest({ ...request, query: { ...request.query, cursor } });
    items.push(...(page.items as Fields[]));
    cursor = page.nextCursor;
  } while (cursor);
  return { items };
}
