import type { ServerModule } from '../../server-module';
import { registerOperatorRoutes } from './operator-routes';
import { registerPosKeyRoutes } from './pos-key-routes';
import { registerPosRoutes } from './pos-routes';

export const stationsModule: ServerModule = {
  routes: [registerOperatorRoutes, registerPosKeyRoutes, registerPosRoutes],
};
