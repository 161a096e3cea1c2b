import type { EventRefusalReason, MemberEvent } from '@gadeuk/contracts/events';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { assertFullMember, lockUser } from '../accounts/users';
import { grantCoupon } from '../benefits/coupons';
import { grantPoints } from '../benefits/point-grants';
import { grantWashCoupon } from '../car-wash/wash-coupons';
import { getStartedEvent } from './events';
import { claimEventReward } from './reward-claims';

function createRefusalError(eventId: string, reason: EventRefusalReason): ProblemError {
  return new ProblemError('event_not_joinable', `Event ${eventId} is not joinable: ${reason}`, {
    reason,
  });
}

async function grantEventReward(
  transaction: Transaction,
  userId: string,
  { title, reward }: MemberEvent,
  now: Date,
): Promise<void> {
  switch (reward?.type) {
    case 'points':
      await grantPoints(transaction, userId, { amount: reward.amount, reason: title }, now);
      return;
    case 'coupon':
      await grantCoupon(transaction, userId, reward.coupon, now);
      return;
    case 'washCoupon':
      await grantWashCoupon(transaction, userId, reward.coupon, now);
      return;
  }
}

/** A repeated join returns the event and grants nothing. */
export function joinEvent(
  { database, clock, config }: Dependencies,
  userId: string,
  eventId: string,
): Promise<MemberEvent> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const now = clock.getTime();
    const event = await getStartedEvent(transaction, userId, eventId, now);
    if (event.joinedByMe) return event;
    if (event.status === 'ended') throw createRefusalError(eventId, 'event_ended');
    if (!event.joinable) throw createRefusalError(eventId, 'joining_disabled');

    if (event.reward) {
      assertFullMember(user);
      const { phone } = user;
      if (!phone) throw new ProblemError('verification_required', 'phoneVerified must be true');
      const isFirstClaim = await claimEventReward(transaction, config.hashSecret, {
        eventId,
        phone,
      });
      if (!isFirstClaim) throw createRefusalError(eventId, 'reward_already_claimed');
      await grantEventReward(transaction, userId, event, now);
    }
    await transaction.insertInto('eventJoins').values({ eventId, userId, joinedAt: now }).execute();
    return { ...event, joinedByMe: true };
  });
}
