import type { ServerModule } from '../../server-module';
import { deleteExpiredCredentialsJob } from './delete-expired-credentials';
import { registerAccountOperatorRoutes } from './operator-routes';
import { registerProfileRoutes } from './profile-routes';
import { registerSignInRoutes } from './sign-in-routes';
import { registerVerificationRoutes } from './verification-routes';

export const accountsModule: ServerModule = {
  routes: [
    registerSignInRoutes,
    registerProfileRoutes,
    registerVerificationRoutes,
    registerAccountOperatorRoutes,
  ],
  scheduledJobs: [deleteExpiredCredentialsJob],
};
