export function sendConcurrently<Response>(
  requestCount: number,
  sendRequest: () => Promise<Response>,
) {
  return Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
}

/** Sorted, because the order in which concurrent requests finish varies. */
export function getSortedStatuses(responses: { status: number }[]) {
  return responses.map(({ status }) => status).sort();
}
