import type { ServerModule } from '../../server-module';
import { abandonStalePaymentsJob } from './abandon-stale-payments';
import { GATEWAY_JOBS } from './gateway-jobs';
import { registerOperatorPaymentRoutes } from './operator-routes';
import { registerPaymentMethodRoutes } from './payment-method-routes';

export const paymentsModule: ServerModule = {
  routes: [registerPaymentMethodRoutes, registerOperatorPaymentRoutes],
  scheduledJobs: [abandonStalePaymentsJob],
  queuedJobs: GATEWAY_JOBS,
};
