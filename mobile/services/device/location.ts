import type { Coordinates } from '@gadeuk/contracts/coordinates';
import * as Location from 'expo-location';
import type { LocationPermission, LocationService } from '../location';

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

function convertPermission({
  granted,
  canAskAgain,
  status,
}: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

function convertPosition({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceLocation: LocationService = {
  timeoutMs: 8_000,
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  // Closing Android's "turn on location" dialog is a return to the foreground, which reads the
  // position again, so the dialog would reopen until the user accepts it.
  getCurrentPosition: async () =>
    convertPosition(await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })),
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && convertPosition(position);
  },
};
