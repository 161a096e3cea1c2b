import type { ServerModule } from '../../server-module';
import { registerOperatorStationRoutes } from './operator-routes';
import { registerPosKeyRoutes } from './pos-key-routes';
import { registerPosStationRoutes } from './pos-routes';

export const stationsModule: ServerModule = {
  routes: [registerOperatorStationRoutes, registerPosKeyRoutes, registerPosStationRoutes],
};
