import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server';
import { createMemoryGateway } from '../support/memory-gateway';
import { runSimulation } from './run-simulation';

const SEED = 20270108;

const server = setUpTestServer({
  dependencies: { paymentGateway: createMemoryGateway() },
});

it('ends 150 random orders on a faulty gateway with 0 won of difference', async () => {
  const result = await runSimulation(server, {
    serverUrls: [server.url],
    orderCount: 150,
    seed: SEED,
  });

  expect(result, `npm run simulate -- --orders 150 --seed ${SEED}`).toMatchObject({
    violations: [],
    differenceWon: 0,
  });
});
