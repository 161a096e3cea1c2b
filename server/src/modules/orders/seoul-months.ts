// A month is a `YYYY-MM` string.
import { getSeoulDate, getStartOfSeoulDate } from '@gadeuk/contracts/seoul-time';

export function getSeoulMonth(time: Date): string {
  return getSeoulDate(time).slice(0, 7);
}

export function getStartOfSeoulMonth(month: string): Date {
  return getStartOfSeoulDate(`${month}-01`);
}

export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}
