// Korea has no daylight saving time, so a fixed offset is exact and needs no time zone data.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
export const DAY_MS = 24 * 60 * 60 * 1000;

function formatSeoulIsoString(time: Date): string {
  return new Date(time.getTime() + SEOUL_OFFSET_MS).toISOString();
}

/** The calendar date in Seoul at `time`, as `YYYY-MM-DD`. */
export function getSeoulDate(time: Date): string {
  return formatSeoulIsoString(time).slice(0, 10);
}

/** The time of day in Seoul at `time`, as `HH:mm`. */
export function getSeoulTimeOfDay(time: Date): string {
  return formatSeoulIsoString(time).slice(11, 16);
}

export function getStartOfSeoulDate(date: string): Date {
  return new Date(`${date}T00:00:00.000+09:00`);
}

export function getEndOfSeoulDate(date: string): Date {
  return new Date(`${date}T23:59:59.999+09:00`);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
