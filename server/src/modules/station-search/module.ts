import type { ServerModule } from '../../server-module';

export const stationSearchModule: ServerModule = {};
