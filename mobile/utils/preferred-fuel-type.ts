import type { FuelType } from '@gadeuk/contracts/fuel';
import type { OrderSummary } from '@gadeuk/contracts/orders';
import type { Settings } from '@gadeuk/contracts/settings';

export function getPreferredFuelType(
  settings: Settings | undefined,
  orderSummary: OrderSummary | undefined,
): FuelType {
  return settings?.defaultFuelType ?? orderSummary?.lastCompletedOrder?.fuelType ?? 'gasoline';
}
