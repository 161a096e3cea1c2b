import type { EventReward, MemberEvent } from '@gadeuk/contracts/events';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { TFunction } from 'i18next';
import { getApiError, getErrorMessageKey } from '@/store/api-error';

/** `endAt` is exclusive, so an event that ends at midnight has its last date on the day before. */
export function getLastEventDate({ endAt }: Pick<MemberEvent, 'endAt'>): string {
  return getSeoulDate(new Date(Date.parse(endAt) - 1));
}

export function getRewardLabel(reward: EventReward, t: TFunction): string {
  switch (reward.type) {
    case 'points':
      return t('events.rewards.points', { count: reward.amount });
    case 'coupon':
      return t(`events.rewards.${reward.coupon.type}`, { value: reward.coupon.value });
    case 'washCoupon':
      return t('events.rewards.washCoupon');
  }
}

export function getRewardTerms(reward: EventReward, t: TFunction): string {
  switch (reward.type) {
    case 'points':
      return t('events.rewards.pointTerms');
    case 'coupon':
      return reward.coupon.minSpend > 0
        ? t('events.rewards.couponTermsWithMinimum', reward.coupon)
        : t('events.rewards.couponTerms', reward.coupon);
    case 'washCoupon':
      return t('events.rewards.washCouponTerms', reward.coupon);
  }
}

/** `₩100/L coupon · until 17 Jan` */
export function getEventSummary(event: MemberEvent, t: TFunction): string {
  const date = getLastEventDate(event);
  if (!event.reward) return t('events.until', { date });
  return t('events.rewardUntil', { reward: getRewardLabel(event.reward, t), date });
}

export function getJoinErrorMessage(error: unknown, t: TFunction): string {
  const { reason } = getApiError(error);
  switch (reason) {
    case 'event_ended':
    case 'joining_disabled':
    case 'reward_already_claimed':
      return t(`events.refusals.${reason}`);
    default:
      return t(getErrorMessageKey(error));
  }
}
