import type { ServerModule } from '../../server-module';
import { expireOrdersJob } from './end-reservation';
import { registerOperatorOrderRoutes } from './operator-routes';
import { registerOrderRoutes } from './order-routes';
import { registerPosOrderRoutes } from './pos-routes';

export const ordersModule: ServerModule = {
  routes: [registerOrderRoutes, registerPosOrderRoutes, registerOperatorOrderRoutes],
  scheduledJobs: [expireOrdersJob],
};
