import { milliseconds, subMilliseconds } from 'date-fns';
import type { ScheduledJob } from '../../jobs/queue';

const IDEMPOTENCY_KEY_RETENTION_MS = milliseconds({ days: 15 });

export const deleteOldIdempotencyKeysJob: ScheduledJob = {
  name: 'deleteOldIdempotencyKeys',
  schedule: '20 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', subMilliseconds(clock.getTime(), IDEMPOTENCY_KEY_RETENTION_MS))
      .execute();
  },
};
