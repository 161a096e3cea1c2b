import { PROVINCES } from './provinces';

/** Every spelling of a province with its `shortName`, longest first. */
export const PROVINCE_SPELLINGS = PROVINCES.flatMap(({ name, shortName, aliases }) =>
  [name, shortName, ...aliases].map((spelling) => ({ spelling, shortName })),
).sort((first, second) => second.spelling.length - first.spelling.length);

/** Users and files name these regions both as before and as after the 2026 reorganization. */
const ALTERNATE_NAMES: [regionPattern: RegExp, names: string[]][] = [
  [/^전남광주 \S+구( |$)/, ['광주광역시', '광주시']],
  [/^인천 제물포구/, ['중구', '동구']],
  [/^인천 영종구/, ['중구']],
  [/^인천 (서해구|검단구)/, ['서구']],
  [/^인천 중구/, ['제물포구', '영종구']],
  [/^인천 동구/, ['제물포구']],
  [/^인천 서구/, ['서해구', '검단구']],
];

/** The names that narrow a search to `region`. */
export function listRegionNames(region: string): string[] {
  const alternateNames = ALTERNATE_NAMES.find(([pattern]) => pattern.test(region))?.[1] ?? [];
  return region.split(' ').filter(Boolean).concat(alternateNames);
}

/** `경기도성남시 분당구` becomes `경기 성남시 분당구`. */
export function shortenProvinceName(address: string): string {
  const text = address
    .replace(/\s+/g, ' ')
    .replace(/^광주(광역시|시?(?= \S+구( |$)))/, '전남광주 ');
  // A two-syllable spelling needs a space after it: `제주시` and `부산진구` are districts.
  const province = PROVINCE_SPELLINGS.find(({ spelling }) =>
    `${text} `.startsWith(spelling.length === 2 ? `${spelling} ` : spelling),
  );
  if (!province) return text;
  return `${province.shortName} ${text.slice(province.spelling.length).trim()}`.trim();
}
