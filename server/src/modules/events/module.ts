import type { ServerModule } from '../../server-module';
import { registerEventRoutes } from './event-routes';
import { eraseEndedRewardClaimsJob } from './reward-claims';

export const eventsModule: ServerModule = {
  routes: [registerEventRoutes],
  scheduledJobs: [eraseEndedRewardClaimsJob],
};
