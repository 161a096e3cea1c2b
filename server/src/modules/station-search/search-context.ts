import { type Coordinates, SEOUL_CITY_HALL } from '@gadeuk/contracts/coordinates';
import { FUEL_TYPES, type FuelPrices } from '@gadeuk/contracts/fuel';
import type { NearbyStation } from '@gadeuk/contracts/stations';
import { sql } from 'kysely';
import { createBatchedLookup } from '../../database/batched-lookup';
import { buildRevisionExpression, type CatalogCache } from '../../database/catalog-cache';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/problem-error';
import {
  buildDiscountSnapshotQuery,
  type DiscountSnapshot,
  subtractReservedLines,
} from '../benefits/available-discounts';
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

interface ContextRow extends DiscountSnapshot {
  key: string;
  isFullMember: boolean;
  revision: string;
}

const findContextRow = createBatchedLookup(
  async ({ database, clock }: SearchDependencies, userIds) => {
    const snapshotQuery = buildDiscountSnapshotQuery({
      userId: sql.ref('users.id'),
      now: clock.getTime(),
    });
    const { rows } = await sql<ContextRow>`
    select users.id as key, member_level = 'full' as is_full_member, discounts.*,
      ${buildRevisionExpression(['stations'])} as revision
    from users cross join lateral (${snapshotQuery}) as discounts
    where users.id in (${sql.join(userIds)})
  `.execute(database);
    return rows;
  },
);

export async function getSearchContext(
  dependencies: SearchDependencies,
  userId: string,
): Promise<SearchContext> {
  const row = await findContextRow(dependencies, userId);
  if (!row) throw createNotFoundError('User', userId);
  return {
    index: await dependencies.indexCache.getValue(row.revision),
    discounts: subtractReservedLines(row),
    isFullMember: row.isFullMember,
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
