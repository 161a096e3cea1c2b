import type { ServerModule } from '../../server-module';
import { registerSupportRoutes } from './support-routes';

export const supportModule: ServerModule = { routes: [registerSupportRoutes] };
