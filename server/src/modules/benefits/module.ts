import type { ServerModule } from '../../server-module';
import { registerBenefitRoutes } from './benefit-routes';
import { registerGrantRoutes } from './grant-routes';
import { applyPendingPointCreditsJob } from './point-grants';

export const benefitsModule: ServerModule = {
  routes: [registerBenefitRoutes, registerGrantRoutes],
  scheduledJobs: [applyPendingPointCreditsJob],
};
