import { Gauge, Histogram, register as processRegistry, Registry } from 'prom-client';
import { countWaitingQueries, type Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { countJobs } from '../jobs/count-jobs';
import type { Api } from './api';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

function registerDatabaseGauges(registry: Registry, database: Database): void {
  new Gauge({
    name: 'gadeuk_database_waiting_queries',
    help: 'Queries of this process that wait for a database connection',
    registers: [registry],
    collect() {
      this.set(countWaitingQueries(database));
    },
  });
  new Gauge({
    name: 'gadeuk_jobs',
    help: 'Jobs in the queue that all replicas share',
    labelNames: ['name', 'state'],
    registers: [registry],
    async collect() {
      const jobCounts = await countJobs(database);
      this.reset();
      for (const { name, state, jobCount } of jobCounts) this.set({ name, state }, jobCount);
    },
  });
}

/** Measures every route of `api`, and serves the Prometheus metrics to operator keys. */
export function registerMetrics(api: Api, { database }: Dependencies): void {
  const registry = Registry.merge([processRegistry]);
  registerDatabaseGauges(registry, database);
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url, status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  api.get('/metrics', {
    config: { audience: 'operator' },
    schema: { summary: 'Get the Prometheus metrics of this replica' },
    handler: async (_request, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
  });
}
