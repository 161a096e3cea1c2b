import type { FuelType } from '@gadeuk/contracts/fuel';
import { router } from 'expo-router';

/** A screen opened by a link at launch may have no screen beneath it. */
export function navigateBackOrTo(fallbackPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

export function navigateBack(): void {
  navigateBackOrTo('/');
}

/** Closes every page above the tabs and selects Home. */
export function navigateHome(): void {
  router.dismissTo('/');
}

/** `fuelType` selects the first price chart. */
export function openStationDetail(station: { id: string }, fuelType: FuelType): void {
  router.navigate({ pathname: '/station/[id]', params: { id: station.id, fuelType } });
}

/** From Fuel Order, to which the form returns. */
export function openAddPaymentMethod(): void {
  router.navigate('/add-payment-method?from=order');
}
