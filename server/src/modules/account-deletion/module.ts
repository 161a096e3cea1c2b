import type { ServerModule } from '../../server-module';
import { registerDeletionRoutes } from './deletion-routes';
import { sendDormancySmsJob } from './dormancy-sms';
import { processDormantAccountsJob } from './dormant-accounts';

export const accountDeletionModule: ServerModule = {
  routes: [registerDeletionRoutes],
  scheduledJobs: [processDormantAccountsJob],
  queuedJobs: [sendDormancySmsJob],
};
