import { type Coordinates, SEOUL_CITY_HALL } from '@gadeuk/contracts/coordinates';
import type { LocationPermission } from '@/services/location';

export type LocationSource = 'device' | 'lastKnown' | 'default';

interface KnownPositions {
  currentPosition?: Coordinates | null;
  /** The operating system's last position, which is available before `currentPosition`. */
  lastKnownPosition?: Coordinates | null;
  /** The later of the app's last position and the last searched place, which has a name. */
  lastKnownArea?: Coordinates & { name?: string };
}

interface ResolvedLocation extends Coordinates {
  source: LocationSource;
  name?: string;
}

export function resolveLocation({
  currentPosition,
  lastKnownPosition,
  lastKnownArea,
}: KnownPositions): ResolvedLocation {
  if (currentPosition) return { ...currentPosition, source: 'device' };
  const fallback = lastKnownPosition ?? lastKnownArea;
  return fallback
    ? { ...fallback, source: 'lastKnown' }
    : { ...SEOUL_CITY_HALL, source: 'default' };
}

/** False while `permission` is still loading. */
export function isLocationOff(permission: LocationPermission | undefined): boolean {
  return permission !== undefined && permission !== 'granted';
}
