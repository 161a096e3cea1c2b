import { addMonths, lightFormat, parseISO, subDays } from 'date-fns';

/**
 * The last valid date: the day before the same day of the month `validityMonths` later, or the last
 * day of that month when it is too short to have that day.
 */
export function calculateCardExpiry(issueDate: string, validityMonths: number): string {
  const start = parseISO(issueDate);
  const anniversary = addMonths(start, validityMonths);
  const isClamped = anniversary.getDate() !== start.getDate();
  return lightFormat(isClamped ? anniversary : subDays(anniversary, 1), 'yyyy-MM-dd');
}
