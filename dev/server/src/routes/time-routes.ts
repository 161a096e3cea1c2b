import type { Api } from '@gadeuk/server/http/api';
import { z } from 'zod';
import { recordClockAdvance } from '../clock-store';
import type { DevDependencies } from '../dev-dependencies';
import { runAllJobs } from '../run-all-jobs';

const MAX_ADVANCE_SECONDS = 20 * 366 * 24 * 60 * 60;

export function registerTimeRoutes(server: Api, dependencies: DevDependencies): void {
  const { clock, database } = dependencies;

  server.post('/dev/clock', {
    schema: { body: z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) }) },
    handler: async ({ body: { advanceSeconds } }) => {
      if (advanceSeconds > 0) await recordClockAdvance(database, advanceSeconds);
      clock.advanceSeconds(advanceSeconds);
      return { now: clock.getTime() };
    },
  });

  server.post('/dev/jobs/run', async () => {
    await runAllJobs(dependencies);
    return { now: clock.getTime() };
  });
}
