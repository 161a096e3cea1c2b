import type { Coordinates } from '@gadeuk/contracts/coordinates';

/** `blocked` is a denial that only the system's Settings can change. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getLastKnownPosition(): Promise<Coordinates | null>;
  getCurrentPosition(): Promise<Coordinates>;
}
