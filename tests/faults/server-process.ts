// A server process that a fault test can kill. It reaches the test's gateway over HTTP.
import { createDevServer } from '@gadeuk/dev-server/create-dev-server';
import { buildDevConfig } from '@gadeuk/dev-server/dev-config';
import { createDevDependencies } from '@gadeuk/dev-server/dev-dependencies';
import { HttpPaymentGateway } from '@gadeuk/server/adapters/http-payment-gateway';
import { startWorker } from '@gadeuk/server/jobs/worker';
import { createLogger } from '@gadeuk/server/logger';

export interface ServerProcessOptions {
  databaseUrl: string;
  gateway: { baseUrl: string; apiKey: string; timeoutMs: number };
  startTime: string;
  hasWorker: boolean;
}

const { databaseUrl, gateway, startTime, hasWorker }: ServerProcessOptions = JSON.parse(
  process.argv[2]!,
);
const dependencies = Object.assign(
  createDevDependencies(buildDevConfig({ databaseUrl, publicUrl: 'http://127.0.0.1' })),
  { paymentGateway: new HttpPaymentGateway(gateway), logger: createLogger('silent') },
);
dependencies.clock.setTime(startTime);

const server = await createDevServer(dependencies);
if (hasWorker) await startWorker(dependencies);
process.on('disconnect', () => process.exit());
process.send!(await server.listen({ host: '127.0.0.1', port: 0 }));
