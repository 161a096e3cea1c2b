import type { Transaction } from '../../database/connection';
import type { ScheduledJob } from '../../jobs/queue';
import { hashWithSecret } from '../../utils/secrets';

/** Returns false when `phone` has claimed this event's reward before, on any account. */
export async function claimEventReward(
  transaction: Transaction,
  hashSecret: string,
  { eventId, phone }: { eventId: string; phone: string },
): Promise<boolean> {
  // The event ID is the salt, so that claims of different events cannot be linked to one phone.
  const phoneHash = hashWithSecret(hashSecret, `event-reward:${eventId}:${phone}`);
  const insertedRow = await transaction
    .insertInto('eventRewardClaims')
    .values({ eventId, phoneHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('eventId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export const eraseEndedRewardClaimsJob: ScheduledJob = {
  name: 'eraseEndedRewardClaims',
  schedule: '25 * * * *',
  async run({ database, clock }) {
    const endedEventIds = database
      .selectFrom('events')
      .select('id')
      .where('endAt', '<=', clock.getTime());
    await database.deleteFrom('eventRewardClaims').where('eventId', 'in', endedEventIds).execute();
  },
};
