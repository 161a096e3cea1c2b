import type { Dependencies } from './dependencies';
import type { Api } from './http/api';
import type { QueuedJob, ScheduledJob } from './jobs/queue';

/** What a directory of `modules/` adds to the API and to the worker. */
export interface ServerModule {
  routes?: ((api: Api, dependencies: Dependencies) => void)[];
  scheduledJobs?: ScheduledJob[];
  queuedJobs?: QueuedJob<unknown>[];
}
