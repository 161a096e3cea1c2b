import type { SeededRandom } from '@gadeuk/dev-server/seed/seeded-random';
import { type ApiClient, createApiClient } from '../support/api-client';

const MAX_ATTEMPT_COUNT = 20;

type ApiResponse = Awaited<ReturnType<ApiClient['get']>>;

/** Sends each request to a random server, and keeps what the servers told their callers. */
export class SimulationClient {
  readonly violations: string[] = [];
  /** The order that each Idempotency-Key was answered with; `null` for a 402 or a 504. */
  readonly orderIdsByKey = new Map<string, string | null>();
  readonly receipts: { orderId: string; charged: number }[] = [];

  constructor(
    private readonly serverUrls: string[],
    readonly random: SeededRandom,
  ) {}

  /** Repeats the request after a 503, as the app and a POS do. */
  async sendRequest(token: string, callApi: (api: ApiClient) => Promise<ApiResponse>) {
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
      const response = await callApi(createApiClient(this.random.pickItem(this.serverUrls), token));
      if (response.status === 500) this.violations.push('A request was answered with 500');
      if (response.status !== 503) return response;
    }
    throw new Error(`A request was answered with 503 ${MAX_ATTEMPT_COUNT} times`);
  }

  post(token: string, path: string, body?: unknown, headers?: Record<string, string>) {
    return this.sendRequest(token, (api) => api.post(path, body, headers));
  }

  async advanceClocks(advanceSeconds: number) {
    await Promise.all(
      this.serverUrls.map((url) => createApiClient(url).post('/dev/clock', { advanceSeconds })),
    );
  }
}
