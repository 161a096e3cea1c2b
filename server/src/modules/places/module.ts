import type { ServerModule } from '../../server-module';
import { registerPlaceRoutes } from './place-routes';

export const placesModule: ServerModule = { routes: [registerPlaceRoutes] };
