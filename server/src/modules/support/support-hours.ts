import { addDaysToDate, getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { SupportInfo } from '@gadeuk/contracts/support';
import { isWeekend, parseISO } from 'date-fns';
import { isPublicHoliday } from './public-holidays';

export const SUPPORT_HOURS = { openingTime: '09:00', closingTime: '18:00' };

function isBusinessDay(date: string): boolean {
  return !isWeekend(parseISO(date)) && !isPublicHoliday(date);
}

function parseSeoulTime(date: string, timeOfDay: string): Date {
  return new Date(`${date}T${timeOfDay}+09:00`);
}

export function getSupportStatus(now: Date): Pick<SupportInfo, 'isOpen' | 'nextChangeAt'> {
  const { openingTime, closingTime } = SUPPORT_HOURS;
  let date = getSeoulDate(now);
  while (!isBusinessDay(date) || parseSeoulTime(date, closingTime) <= now) {
    date = addDaysToDate(date, 1);
  }
  const isOpen = parseSeoulTime(date, openingTime) <= now;
  const nextChangeAt = parseSeoulTime(date, isOpen ? closingTime : openingTime);
  return { isOpen, nextChangeAt: nextChangeAt.toISOString() };
}
