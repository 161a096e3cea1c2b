import type { ServerModule } from '../../server-module';
import { registerStationSearchRoutes } from './routes';

export const stationSearchModule: ServerModule = { routes: [registerStationSearchRoutes] };
