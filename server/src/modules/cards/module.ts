import type { ServerModule } from '../../server-module';
import { registerCardRoutes } from './card-routes';
import { registerOperatorCardRoutes } from './operator-routes';
import { deleteOldRegistrationFailuresJob } from './registration-limit';

export const cardsModule: ServerModule = {
  routes: [registerCardRoutes, registerOperatorCardRoutes],
  scheduledJobs: [deleteOldRegistrationFailuresJob],
};
