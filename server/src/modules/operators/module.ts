import type { ServerModule } from '../../server-module';
import { deleteOldIdempotencyKeysJob } from './delete-old-idempotency-keys';
import { registerOperatorRoutes } from './operator-routes';

export const operatorsModule: ServerModule = {
  routes: [registerOperatorRoutes],
  scheduledJobs: [deleteOldIdempotencyKeysJob],
};
