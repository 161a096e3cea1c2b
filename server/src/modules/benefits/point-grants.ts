import type { GrantAudience } from '@gadeuk/contracts/grants';
import { sql } from 'kysely';
import { analyzeTable } from '../../database/analyze-table';
import type { Database, Transaction } from '../../database/connection';
import type { ScheduledJob } from '../../jobs/queue';
import { buildRecipientTable } from '../accounts/grant-recipients';
import { addPointEntry } from './points';

/** Bounds the time for which an order can wait on its user's lock. */
const CREDIT_BATCH_SIZE = 1_000;

interface PointTerms {
  amount: number;
  reason: string;
}

export async function grantPoints(
  transaction: Transaction,
  userId: string,
  { amount, reason }: PointTerms,
  now: Date,
): Promise<undefined> {
  await addPointEntry(transaction, {
    userId,
    type: 'granted',
    amount,
    description: reason,
    createdAt: now,
  });
}

/**
 * Records one pending credit for each recipient, and returns their number. Updating the balances
 * here would lock all of them until the commit, and block every order completion.
 */
export async function grantPointsToAudience(
  transaction: Transaction,
  audience: GrantAudience,
  { amount, reason }: PointTerms,
  now: Date,
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into pending_point_credits (recipient_id, amount, description, created_at)
    select id, ${amount}, ${reason}, ${now}
    from ${buildRecipientTable(audience)}
    order by id`.execute(transaction);
  await analyzeTable(transaction, 'pendingPointCredits');
  return Number(numAffectedRows);
}

/**
 * One statement, so a credit is either pending or applied. Returns the ID of the batch's last
 * credit, or `null` when none is left.
 */
async function applyCreditBatch(database: Database, afterId: number): Promise<number | null> {
  const { rows } = await sql<{ lastId: number | null }>`
    with batch as (
      delete from pending_point_credits
      where id = any(array(
        select id from pending_point_credits
        where id > ${afterId} order by id limit ${CREDIT_BATCH_SIZE} for update))
      returning *
    ), credits as (
      select batch.* from batch join users on users.id = batch.recipient_id
      where users.status <> 'deleted'
      order by users.id for no key update of users
    ), entries as (
      insert into point_entries (user_id, type, amount, description, created_at)
      select recipient_id, 'granted', amount, description, created_at from credits
    ), balances as (
      insert into point_balances (user_id, balance)
      select recipient_id, sum(amount) from credits group by recipient_id
      on conflict (user_id) do update set balance = point_balances.balance + excluded.balance
    )
    select max(id) as last_id from batch`.execute(database);
  return rows[0]!.lastId;
}

export async function applyPendingPointCredits(database: Database): Promise<void> {
  // The cursor keeps each batch from scanning the index entries of the deleted batches before it.
  let lastId: number | null = 0;
  while (lastId !== null) lastId = await applyCreditBatch(database, lastId);
}

/** Finishes a grant whose request was interrupted after the commit. */
export const applyPendingPointCreditsJob: ScheduledJob = {
  name: 'applyPendingPointCredits',
  schedule: '* * * * *',
  run: ({ database }) => applyPendingPointCredits(database),
};
