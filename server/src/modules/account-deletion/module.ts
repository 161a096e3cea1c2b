import type { ServerModule } from '../../server-module';

export const accountDeletionModule: ServerModule = {};
