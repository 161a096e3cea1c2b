import { FUEL_TYPES, type FuelType } from '@gadeuk/contracts/fuel';
import { isPriceStale, type Station } from '@gadeuk/contracts/stations';

type PricedStation = Pick<Station, 'prices' | 'effectivePrices' | 'updatedAt'>;

/** What the user pays per litre, or `undefined` when the station does not sell `fuelType`. */
export function getPayablePrice(station: PricedStation, fuelType: FuelType): number | undefined {
  const pumpPrice = station.prices[fuelType];
  return pumpPrice ? (station.effectivePrices[fuelType] ?? pumpPrice) : undefined;
}

export function hasDiscountedPrice({ prices, effectivePrices }: PricedStation): boolean {
  return FUEL_TYPES.some((fuelType) => {
    const effectivePrice = effectivePrices[fuelType];
    return effectivePrice !== undefined && effectivePrice !== prices[fuelType];
  });
}

/** Cheapest first, without the stations that do not sell `fuelType`. Ties keep their order. */
export function sortByPrice<Item extends PricedStation>(
  stations: Item[],
  fuelType: FuelType,
): Item[] {
  return stations
    .filter((station) => getPayablePrice(station, fuelType) !== undefined)
    .sort(
      (first, second) => getPayablePrice(first, fuelType)! - getPayablePrice(second, fuelType)!,
    );
}

/** The station to label as lowest. The label needs two current prices to compare. */
export function findLowestPriceStation<Item extends PricedStation>(
  stations: Item[],
  fuelType: FuelType,
  now: Date,
): Item | undefined {
  const currentStations = stations.filter(({ updatedAt }) => !isPriceStale(updatedAt, now));
  const sortedStations = sortByPrice(currentStations, fuelType);
  return sortedStations.length > 1 ? sortedStations[0] : undefined;
}

interface PriceAge {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

export function calculatePriceAge(updatedAt: string, now: Date): PriceAge {
  const minuteCount = Math.floor((now.getTime() - Date.parse(updatedAt)) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return { unit: 'now', count: 0 };
  if (hourCount < 1) return { unit: 'minutes', count: minuteCount };
  if (hourCount < 24) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.floor(hourCount / 24) };
}
