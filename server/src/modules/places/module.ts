import type { ServerModule } from '../../server-module';

export const placesModule: ServerModule = {};
