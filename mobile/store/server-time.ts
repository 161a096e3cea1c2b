import type { DeviceValues } from './device-values';

/** The current time by the server's clock, whatever the phone's clock says. */
export function getServerTime(state: { deviceValues: DeviceValues }): Date {
  return new Date(Date.now() + state.deviceValues.serverTimeOffsetMs);
}
