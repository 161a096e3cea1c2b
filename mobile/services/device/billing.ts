import type { Billing } from '../billing';

/** The app includes no billing library, so the store has no products and approves no purchase. */
export const unavailableBilling: Billing = {
  products: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ status: 'unavailable' }),
};
