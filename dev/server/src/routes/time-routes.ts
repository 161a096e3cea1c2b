import type { Api } from '@gadeuk/server/http/api';
import { z } from 'zod';
import type { DevDependencies } from '../dev-dependencies';
import { runAllJobs } from '../run-all-jobs';

const MAX_ADVANCE_SECONDS = 20 * 366 * 24 * 60 * 60;

export function registerTimeRoutes(server: Api, dependencies: DevDependencies): void {
  const { clock } = dependencies;

  server.post('/dev/clock', {
    schema: { body: z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) }) },
    handler: (request) => {
      clock.advanceSeconds(request.body.advanceSeconds);
      return { now: clock.getTime() };
    },
  });

  server.post('/dev/jobs/run', async () => {
    await runAllJobs(dependencies);
    return { now: clock.getTime() };
  });
}
