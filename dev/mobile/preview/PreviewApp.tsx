import '@expo/metro-runtime';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { GadeukApp } from '@/GadeukApp';
import type { Services } from '@/services/services';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { browserSharing } from './browser-sharing';
import { browserStorage } from './browser-storage';
import { listenToConsoleSwitches } from './console-switches';
import { PreviewMapSurface } from './map/PreviewMapSurface';
import { createPopupAuthSession } from './popup-auth-session';

declare global {
  interface Window {
    /** Set by browser tests, which share one export but each start their own server. */
    previewApiBaseUrl?: string;
    /** Set by browser tests, to configure the fakes before the app starts. */
    configureFakes?: (fakes: FakeServices) => void;
    previewFakes: FakeServices;
  }
}

const apiBaseUrl: string = window.previewApiBaseUrl ?? Constants.expoConfig?.extra?.apiBaseUrl;
const fakes = createFakeServices({ apiBaseUrl, fetch: fetch.bind(window), pollIntervalMs: 3_000 });
fakes.biometrics.hasEnrollment = true;
fakes.map.Surface = PreviewMapSurface;
window.previewFakes = fakes;
window.configureFakes?.(fakes);
listenToConsoleSwitches(fakes);

const services: Services = {
  ...fakes,
  secureStorage: browserStorage,
  authSession: createPopupAuthSession(apiBaseUrl),
  sharing: browserSharing,
};

export function PreviewApp(): ReactNode {
  return <GadeukApp services={services} />;
}
