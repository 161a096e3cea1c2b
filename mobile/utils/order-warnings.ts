import type { FuelType } from '@gadeuk/contracts/fuel';

const MAX_UNCONFIRMED_DISTANCE_METERS = 30_000;

export type OrderWarning =
  | { type: 'fuel'; fuelType: FuelType; defaultFuelType: FuelType }
  | { type: 'distance'; name: string; distanceMeters: number };

interface WarningInput {
  fuelType?: FuelType;
  defaultFuelType?: FuelType | null;
  station?: { name: string; distanceMeters?: number };
}

/** What the user confirms before paying, first question first. */
export function listOrderWarnings({
  fuelType,
  defaultFuelType,
  station,
}: WarningInput): OrderWarning[] {
  const warnings: OrderWarning[] = [];
  if (fuelType && defaultFuelType && fuelType !== defaultFuelType)
    warnings.push({ type: 'fuel', fuelType, defaultFuelType });
  if (station?.distanceMeters && station.distanceMeters > MAX_UNCONFIRMED_DISTANCE_METERS)
    warnings.push({ type: 'distance', name: station.name, distanceMeters: station.distanceMeters });
  return warnings;
}
