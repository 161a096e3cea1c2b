import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { z } from 'zod';
import type { Services } from '../services';
import { deviceAuthSession } from './auth-session';
import { unavailableBilling } from './billing';
import { deviceBiometrics } from './biometrics';
import { deviceBrightness } from './brightness';
import { deviceConnectivity } from './connectivity';
import { deviceLocation } from './location';
import { deviceMap } from './map';
import { deviceNotifications } from './notifications';
import { deviceSecureStorage } from './secure-storage';
import { deviceSharing } from './sharing';
import { deviceWidget } from './widget';

const apiBaseUrlSchema = z.url(
  'API_URL must be set to the URL of the server when the app is built',
);

export const deviceServices: Services = {
  apiBaseUrl: apiBaseUrlSchema.parse(Constants.expoConfig?.extra?.apiBaseUrl),
  fetch,
  pollIntervalMs: 3_000,
  isInBackground: () => AppState.currentState === 'background',
  secureStorage: deviceSecureStorage,
  connectivity: deviceConnectivity,
  authSession: deviceAuthSession,
  location: deviceLocation,
  map: deviceMap,
  biometrics: deviceBiometrics,
  brightness: deviceBrightness,
  sharing: deviceSharing,
  billing: unavailableBilling,
  notifications: deviceNotifications,
  widget: deviceWidget,
};
