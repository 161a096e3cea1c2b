import { addDaysToDate, getSeoulDate, getStartOfSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { Transaction } from '@gadeuk/server/database/connection';
import { addHours } from 'date-fns';
import type { DevDependencies } from '../dev-dependencies';

export interface SeedContext extends Pick<DevDependencies, 'config' | 'paymentGateway'> {
  transaction: Transaction;
  now: Date;
}

/** The date in Seoul, `dayOffset` days from today. */
export function getRelativeDate({ now }: SeedContext, dayOffset: number): string {
  return addDaysToDate(getSeoulDate(now), dayOffset);
}

/** 09:00 in Seoul, `dayOffset` days from today. */
export function getRelativeTime(context: SeedContext, dayOffset: number): Date {
  return addHours(getStartOfSeoulDate(getRelativeDate(context, dayOffset)), 9);
}
