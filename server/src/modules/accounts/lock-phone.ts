import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';

/** Serializes the transactions of different users on one phone number. Call it after `lockUser`. */
export async function lockPhone(transaction: Transaction, phone: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`phone:${phone}`}, 0))`.execute(
    transaction,
  );
}
