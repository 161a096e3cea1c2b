import type { Coordinates } from '@gadeuk/contracts/coordinates';

/** `blocked` is a denial that only the system's Settings can change. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  /** How long the app waits for `getCurrentPosition` before it uses the fallback area. */
  timeoutMs: number;
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  getLastKnownPosition(): Promise<Coordinates | null>;
  getCurrentPosition(): Promise<Coordinates>;
}
