import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import type { Api } from './api';
import { ProblemError } from './problem-error';

export function registerHealthRoutes(api: Api, { database }: Dependencies): void {
  api.get('/health/live', { config: { audience: 'public' } }, () => ({ status: 'ok' }));

  api.get('/health/ready', { config: { audience: 'public' } }, async () => {
    try {
      await sql`select 1`.execute(database);
    } catch {
      throw new ProblemError('service_unavailable', 'The database is unreachable');
    }
    return { status: 'ok' };
  });
}
