// Dates are formatted without Intl, whose time zone support in Hermes depends on the OS.
import { getSeoulDate, getSeoulTimeOfDay } from '@gadeuk/contracts/seoul-time';
import type { Language } from '@/translation/languages';

const ENGLISH_MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

// Korean and English group digits alike.
const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `₩50,000` or `50,000원`. A negative amount starts with a minus sign (U+2212). */
export function formatWon(amount: number, language: Language): string {
  const sign = amount < 0 ? '−' : '';
  const digits = formatNumber(Math.abs(amount));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

function appendUnit(value: string, unit: string, language: Language): string {
  return language === 'ko' ? `${value}${unit}` : `${value} ${unit}`;
}

export function formatLitres(litres: number, decimalCount: number, language: Language): string {
  return appendUnit(litres.toFixed(decimalCount), 'L', language);
}

export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return appendUnit(String(roundedMeters), 'm', language);
  return appendUnit((meters / 1000).toFixed(meters < 100_000 ? 1 : 0), 'km', language);
}

/** `date` is `YYYY-MM`, `YYYY-MM-DD` or an ISO time. The first two parse as 09:00 in Seoul. */
function getSeoulDateParts(date: string): { year: number; month: number; day: number } {
  const [year, month, day] = getSeoulDate(new Date(date)).split('-');
  return { year: Number(year), month: Number(month), day: Number(day) };
}

/** `January`, `Jan` or `1월`. */
export function formatMonth(date: string, width: 'long' | 'short', language: Language): string {
  const { month } = getSeoulDateParts(date);
  if (language === 'ko') return `${month}월`;
  const name = ENGLISH_MONTH_NAMES[month - 1]!;
  return width === 'long' ? name : name.slice(0, 3);
}

/** `8 Jan` or `1월 8일`. */
export function formatMonthDay(date: string, language: Language): string {
  const { day } = getSeoulDateParts(date);
  const month = formatMonth(date, 'short', language);
  return language === 'ko' ? `${month} ${day}일` : `${day} ${month}`;
}

/** `8 Jan 2027` or `2027년 1월 8일`. */
export function formatDate(date: string, language: Language): string {
  const { year } = getSeoulDateParts(date);
  const monthDay = formatMonthDay(date, language);
  return language === 'ko' ? `${year}년 ${monthDay}` : `${monthDay} ${year}`;
}

/** `09:46`, in Seoul. */
export function formatTime(time: string): string {
  return getSeoulTimeOfDay(new Date(time));
}

/** `27:14` */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** `groupDigits('482915', 3)` is `482 915`. A screen reader reads groups of 1 digit by digit. */
export function groupDigits(digits: string, groupLength: number): string {
  return digits.match(new RegExp(`.{1,${groupLength}}`, 'g'))?.join(' ') ?? '';
}
