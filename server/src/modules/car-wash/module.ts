import type { ServerModule } from '../../server-module';

export const carWashModule: ServerModule = {};
