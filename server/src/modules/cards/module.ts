import type { ServerModule } from '../../server-module';

export const cardsModule: ServerModule = {};
