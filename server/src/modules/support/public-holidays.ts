import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

const HOLIDAY_DATES = Object.values(holidaysByYear).flatMap((holidays) => Object.keys(holidays));
const COVERED_YEARS = new Set(HOLIDAY_DATES.map((date) => date.slice(0, 4)));

/** `MM-DD`. Lunar, substitute and election holidays are known only for the covered years. */
const FIXED_HOLIDAYS = [
  '01-01',
  '03-01',
  '05-01',
  '05-05',
  '06-06',
  '07-17',
  '08-15',
  '10-03',
  '10-09',
  '12-25',
];

export function isPublicHoliday(date: string): boolean {
  return COVERED_YEARS.has(date.slice(0, 4))
    ? HOLIDAY_DATES.includes(date)
    : FIXED_HOLIDAYS.includes(date.slice(5));
}
