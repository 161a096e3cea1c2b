import type { ServerModule } from '../../server-module';

export const benefitsModule: ServerModule = {};
