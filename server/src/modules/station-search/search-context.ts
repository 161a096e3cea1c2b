import { type Coordinates, SEOUL_CITY_HALL } from '@gadeuk/contracts/coordinates';
import { FUEL_TYPES, type FuelPrices } from '@gadeuk/contracts/fuel';
import type { NearbyStation } from '@gadeuk/contracts/stations';
import { buildRevisionExpression, type CatalogCache } from '../../database/catalog-cache';
import type { Dependencies } from '../../dependencies';
import { getAvailableDiscounts } from '../benefits/available-discounts';
import { calculateEffectivePrice } from '../pricing/calculate-effective-price';
import type { AvailableDiscounts } from '../pricing/pricing-input';
import type { IndexedStation, StationIndex, StationMatch } from './station-index';

export interface SearchDependencies extends Pick<Dependencies, 'database' | 'clock'> {
  indexCache: CatalogCache<StationIndex>;
}

/** The current stations, and what is needed to price them for one user. */
interface SearchContext {
  index: StationIndex;
  discounts: AvailableDiscounts;
  isFullMember: boolean;
}

export async function getSearchContext(
  { database, clock, indexCache }: SearchDependencies,
  userId: string,
): Promise<SearchContext> {
  const [{ memberLevel, revision }, discounts] = await Promise.all([
    database
      .selectFrom('users')
      .select(['memberLevel', buildRevisionExpression(['stations']).as('revision')])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    getAvailableDiscounts(database, { userId, now: clock.getTime() }),
  ]);
  return {
    index: await indexCache.getValue(revision),
    discounts,
    isFullMember: memberLevel === 'full',
  };
}

export function resolvePosition({ lat, lng }: Partial<Coordinates>): Coordinates {
  return lat === undefined || lng === undefined ? SEOUL_CITY_HALL : { lat, lng };
}

/** Empty for a station that does not accept orders, because no discount applies there. */
export function calculateEffectivePrices(
  { discounts, isFullMember }: SearchContext,
  station: IndexedStation,
): FuelPrices {
  const effectivePrices: FuelPrices = {};
  if (!station.acceptsOrders) return effectivePrices;
  for (const fuelType of FUEL_TYPES) {
    const unitPrice = station.prices[fuelType];
    if (!unitPrice) continue;
    effectivePrices[fuelType] = calculateEffectivePrice({
      unitPrice,
      cards: discounts.cards,
      coupons: discounts.coupons,
      memberDiscountPerLitre: isFullMember ? station.memberDiscountPerLitre : 0,
    });
  }
  return effectivePrices;
}

export function buildNearbyStation(
  context: SearchContext,
  { station, distanceMeters }: StationMatch,
): NearbyStation {
  return {
    distanceMeters,
    effectivePrices: calculateEffectivePrices(context, station),
    ...station,
  };
}
