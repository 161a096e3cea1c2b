import { countDaysBetween, DAY_MS, getSeoulDate } from './seoul-time';

export const DELETION_DELAY_DAY_COUNT = 30;

/** 12 calendar months after `lastActiveAt`, at the same time of day in Seoul. */
export function getDormancyTime(lastActiveAt: Date): Date {
  const lastActiveDate = getSeoulDate(lastActiveAt);
  const nextYear = Number(lastActiveDate.slice(0, 4)) + 1;
  const monthAndDay = lastActiveDate.slice(5).replace('02-29', '02-28');
  const dayCount = countDaysBetween(lastActiveDate, `${nextYear}-${monthAndDay}`);
  return new Date(lastActiveAt.getTime() + dayCount * DAY_MS);
}

/** When an account is deleted unless its user signs in. */
export function getDeletionTime(lastActiveAt: Date): Date {
  return new Date(getDormancyTime(lastActiveAt).getTime() + DELETION_DELAY_DAY_COUNT * DAY_MS);
}
