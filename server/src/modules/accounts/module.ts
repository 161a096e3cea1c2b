import type { ServerModule } from '../../server-module';
import { deleteExpiredCredentialsJob } from './delete-expired-credentials';
import { registerOperatorAccountRoutes } from './operator-routes';
import { registerProfileRoutes } from './profile-routes';
import { registerSignInRoutes } from './sign-in-routes';
import { registerVerificationRoutes } from './verification-routes';

export const accountsModule: ServerModule = {
  routes: [
    registerSignInRoutes,
    registerProfileRoutes,
    registerVerificationRoutes,
    registerOperatorAccountRoutes,
  ],
  scheduledJobs: [deleteExpiredCredentialsJob],
};
