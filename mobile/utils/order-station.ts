import type { NearbyStation, StationSummary } from '@gadeuk/contracts/stations';

const AT_STATION_METERS = 200;
/** A position is too coarse to tell apart two stations within this distance. */
const AMBIGUOUS_METERS = 300;

export interface StationContext {
  /** Stations that can take the order, nearest first. */
  stations: NearbyStation[];
  /** False when distances are measured from a fallback area. */
  isDevicePosition: boolean;
}

export function listCloseStations({ stations }: StationContext): NearbyStation[] {
  return stations.filter((station) => station.distanceMeters <= AMBIGUOUS_METERS);
}

export function isStationAmbiguous(context: StationContext): boolean {
  return context.isDevicePosition && listCloseStations(context).length > 1;
}

/** The one station that the user is at, if there is one. */
export function findCurrentStation(context: StationContext): NearbyStation | undefined {
  if (!context.isDevicePosition || isStationAmbiguous(context)) return undefined;
  return context.stations.find((station) => station.distanceMeters <= AT_STATION_METERS);
}

/** The station that Fuel Order opens at. Returns `undefined` when the user has to choose. */
export function suggestStation(
  context: StationContext,
  previousStation: StationSummary | undefined,
): StationSummary | undefined {
  if (isStationAmbiguous(context)) return undefined;
  return findCurrentStation(context) ?? previousStation ?? context.stations[0];
}

/** Whether a quote failed because its station cannot take the order. */
export function isStationError({ code }: { code: string }): boolean {
  return ['station_unavailable', 'fuel_type_unavailable', 'not_found'].includes(code);
}
