import type { Services } from '@/services/services';
import { FakeAuthSession } from './fake-auth-session';
import { FakeBilling } from './fake-billing';
import { FakeBiometrics } from './fake-biometrics';
import { FakeBrightness } from './fake-brightness';
import { FakeLocation } from './fake-location';
import { FakeMap } from './fake-map';
import { FakeNetwork } from './fake-network';
import { FakeNotifications } from './fake-notifications';
import { FakeSecureStorage } from './fake-secure-storage';
import { FakeSharing } from './fake-sharing';
import { FakeWidget } from './fake-widget';

export interface FakeServices extends Services {
  secureStorage: FakeSecureStorage;
  connectivity: FakeNetwork;
  authSession: FakeAuthSession;
  location: FakeLocation;
  map: FakeMap;
  biometrics: FakeBiometrics;
  brightness: FakeBrightness;
  sharing: FakeSharing;
  billing: FakeBilling;
  notifications: FakeNotifications;
  widget: FakeWidget;
}

/** A phone made of fakes, for the browser preview and the screen tests. */
export function createFakeServices(
  server: Pick<Services, 'apiBaseUrl' | 'fetch' | 'pollIntervalMs'>,
): FakeServices {
  const network = new FakeNetwork(server.fetch);
  return {
    ...server,
    fetch: network.fetch,
    isInBackground: () => false,
    connectivity: network,
    secureStorage: new FakeSecureStorage(),
    authSession: new FakeAuthSession(),
    location: new FakeLocation(),
    map: new FakeMap(),
    biometrics: new FakeBiometrics(),
    brightness: new FakeBrightness(),
    sharing: new FakeSharing(),
    notifications: new FakeNotifications(),
    widget: new FakeWidget(),
    billing: new FakeBilling(server),
  };
}
