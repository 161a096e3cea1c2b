import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { Api } from './api';
import { ProblemError } from './problem-error';

const healthSchema = z.object({ status: z.string() });

export function registerHealthRoutes(api: Api, { database }: Dependencies): void {
  api.get('/health/live', {
    config: { audience: 'public' },
    schema: { summary: 'Check that the process responds', response: { 200: healthSchema } },
    handler: () => ({ status: 'ok' }),
  });

  api.get('/health/ready', {
    config: { audience: 'public' },
    schema: { summary: 'Check that the database responds', response: { 200: healthSchema } },
    handler: async (request) => {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        request.log.warn({ err: error }, 'Readiness check failed');
        throw new ProblemError('service_unavailable', 'The database is unreachable');
      }
      return { status: 'ok' };
    },
  });
}
