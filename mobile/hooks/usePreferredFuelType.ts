import type { FuelType } from '@gadeuk/contracts/fuel';
import { getPreferredFuelType } from '@/utils/preferred-fuel-type';
import { useCachedQuery } from './useCachedQuery';

/** The fuel type whose prices are shown until the user selects another. */
export function usePreferredFuelType(): FuelType {
  const { data: settings } = useCachedQuery('settings');
  const { data: orderSummary } = useCachedQuery('orderSummary');
  return getPreferredFuelType(settings, orderSummary);
}
