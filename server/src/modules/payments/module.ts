import type { ServerModule } from '../../server-module';

export const paymentsModule: ServerModule = {};
