import type { ServerModule } from '../../server-module';

export const operatorsModule: ServerModule = {};
