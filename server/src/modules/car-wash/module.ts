import type { ServerModule } from '../../server-module';
import { registerCarWashRoutes } from './car-wash-routes';

export const carWashModule: ServerModule = { routes: [registerCarWashRoutes] };
