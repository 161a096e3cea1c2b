import type { AuthSession } from './auth-session';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Brightness } from './brightness';
import type { Connectivity } from './connectivity';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { WidgetService } from './widget';

/** Everything outside the app's JavaScript that an entry point hands in. */
export interface Services {
  apiBaseUrl: string;
  fetch: typeof fetch;
  pollIntervalMs: number;
  isInBackground: () => boolean;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  authSession: AuthSession;
  location: LocationService;
  map: MapService;
  biometrics: Biometrics;
  brightness: Brightness;
  sharing: Sharing;
  billing: Billing;
  notifications: NotificationService;
  widget: WidgetService;
}
