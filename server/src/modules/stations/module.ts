import type { ServerModule } from '../../server-module';

export const stationsModule: ServerModule = {};
