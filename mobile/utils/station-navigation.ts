import type { FuelType } from '@gadeuk/contracts/fuel';
import { router } from 'expo-router';

/** `fuelType` selects the first price chart. */
export function openStationDetail(station: { id: string }, fuelType: FuelType): void {
  router.navigate({ pathname: '/station/[id]', params: { id: station.id, fuelType } });
}
