type Headers = Record<string, string>;

export type ApiClient = ReturnType<typeof createApiClient>;

/** A JSON client that never throws on an error status. A Buffer body is sent as a file. */
export function createApiClient(baseUrl: string, token?: string, fetchFunction = fetch) {
  async function sendRequest(method: string, path: string, body?: unknown, headers?: Headers) {
    const isFile = Buffer.isBuffer(body);
    const response = await fetchFunction(new URL(path, baseUrl).href, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    get: (path: string, headers?: Headers) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}
