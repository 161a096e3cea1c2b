import { sql } from 'kysely';

/** For a query on `stations`. */
export const hasActivePosKeyExpression = sql<boolean>`
  exists (select from pos_keys where station_id = stations.id and revoked_at is null)`;

/** For a query on `stations`: no authorization is placed for a code that no pump can redeem. */
export const acceptsOrdersExpression = sql<boolean>`
  (not stations.is_suspended and ${hasActivePosKeyExpression})`;
