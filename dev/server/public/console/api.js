export class ApiError extends Error {
  constructor({ status, code, detail }) {
    super(`${detail} (${status} ${code})`);
    this.status = status;
  }
}

export async function sendRequest(method, path, { body, key } = {}) {
  const response = await fetch(path, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(key && { authorization: `Bearer ${key}` }),
    },
    body: JSON.stringify(body),
  });
  const responseBody = await response.json();
  if (!response.ok) throw new ApiError(responseBody);
  return responseBody;
}

export const config = await sendRequest('GET', '/dev/console-config');

export function sendOperatorRequest(method, path) {
  return sendRequest(method, path, { key: config.operatorKey });
}

const posKeysByStationId = new Map();

/** Issues a POS key at the station's first request. */
export async function sendPosRequest(stationId, path, body) {
  if (!posKeysByStationId.has(stationId)) {
    const { key } = await sendOperatorRequest('POST', `/operator/stations/${stationId}/pos-keys`);
    posKeysByStationId.set(stationId, key);
  }
  try {
    return await sendRequest('POST', path, { body, key: posKeysByStationId.get(stationId) });
  } catch (error) {
    // The key was revoked or the database was reset, so the next request issues another.
    if (error.status === 401) posKeysByStationId.delete(stationId);
    throw error;
  }
}
