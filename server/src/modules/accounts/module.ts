import type { ServerModule } from '../../server-module';
import { registerProfileRoutes } from './profile-routes';

export const accountsModule: ServerModule = { routes: [registerProfileRoutes] };
