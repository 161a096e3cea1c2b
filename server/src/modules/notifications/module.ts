import type { ServerModule } from '../../server-module';
import { createCouponExpiryNotificationsJob } from './coupon-expiry-notifications';
import { createEventNotificationsJob } from './event-notifications';
import { registerInboxRoutes } from './inbox-routes';

export const notificationsModule: ServerModule = {
  routes: [registerInboxRoutes],
  scheduledJobs: [createEventNotificationsJob, createCouponExpiryNotificationsJob],
};
