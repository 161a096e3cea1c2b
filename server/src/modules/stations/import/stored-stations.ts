import { type Selectable, sql } from 'kysely';
import type { Transaction } from '../../../database/connection';
import type { Stations } from '../../../database/tables.generated';

export type StoredStation = Omit<Selectable<Stations>, 'changeNumber'>;

/** The stations whose `id` or `externalId` is one of `ids`. */
export function findStoredStations(
  transaction: Transaction,
  ids: string[],
): Promise<StoredStation[]> {
  return transaction
    .selectFrom('stations')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}) or external_id = any(${ids})`)
    .orderBy('id')
    .execute();
}

/** One JSON parameter compiles much faster than 14 parameters a station. */
export async function upsertStations(
  transaction: Transaction,
  stations: StoredStation[],
): Promise<void> {
  if (stations.length === 0) return;
  await sql`
    insert into stations (
      id, external_id, name, brand, lat, lng, address, is_self, has_car_wash, prices,
      member_discount_per_litre, business_number, is_suspended, updated_at)
    select * from json_to_recordset(${JSON.stringify(stations)}) as imported (
      id text, "externalId" text, name text, brand brand, lat float8, lng float8, address text,
      "isSelf" boolean, "hasCarWash" boolean, prices jsonb, "memberDiscountPerLitre" integer,
      "businessNumber" text, "isSuspended" boolean, "updatedAt" timestamptz)
    on conflict (id) do update set
      external_id = excluded.external_id, name = excluded.name, brand = excluded.brand,
      lat = excluded.lat, lng = excluded.lng, address = excluded.address,
      is_self = excluded.is_self, has_car_wash = excluded.has_car_wash, prices = excluded.prices,
      member_discount_per_litre = excluded.member_discount_per_litre,
      business_number = excluded.business_number, is_suspended = excluded.is_suspended,
      updated_at = excluded.updated_at
  `.execute(transaction);
}
