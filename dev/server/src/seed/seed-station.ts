import type { FuelPrices } from '@gadeuk/contracts/fuel';
import type { StationSummary } from '@gadeuk/contracts/stations';

/** From `daysAgo` on, each price was today's price plus `priceOffset`. */
export interface PriceChange {
  daysAgo: number;
  priceOffset: number;
}

export interface SeedStation extends StationSummary {
  prices: FuelPrices;
  /** Oldest first. The last `priceOffset` is 0. */
  priceChanges: PriceChange[];
  priceAgeMinutes: number;
  memberDiscountPerLitre: number;
  hasPosKey: boolean;
}
