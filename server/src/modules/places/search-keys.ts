// Names and queries are converted to keys by the same functions. No key contains a space.
import { disassemble, getChoseong } from 'es-hangul';
import { romanize } from 'koroman';

const KOREAN_BY_ENGLISH_TERM = new Map([
  ['gas station', '주유소'],
  ['subway station', '역'],
  ['station', '역'],
  ['stn', '역'],
  ['international', '국제'],
  ['airport', '공항'],
  ['bus terminal', '터미널'],
  ['terminal', '터미널'],
  ['express', '고속'],
  ['city hall', '시청'],
  ['city', '시'],
  ['county', '군'],
  ['district', '구'],
  ['province', '도'],
  ['island', '도'],
  ['university', '대학교'],
  ['beach', '해수욕장'],
  ['market', '시장'],
  ['park', '공원'],
  ['tower', '타워'],
  ['village', '마을'],
]);
const ENGLISH_TERM_PATTERN = new RegExp(
  `\\b(${[...KOREAN_BY_ENGLISH_TERM.keys()].join('|')})\\b`,
  'g',
);

/** A suffix that users omit. Two characters must remain, so `중구` and `명동` have none. */
const SUFFIX_PATTERN =
  /(?<=..)(?:국제공항|공항|해수욕장|대학교|(?:셀프)?주유소|충전소|\d가|[도시군구읍면동리역로])$/;

export function removeSuffix(name: string): string {
  return name.replace(SUFFIX_PATTERN, '');
}

/** Lower-case words without punctuation, with English terms in Korean. `12-3` stays one word. */
export function splitWords(text: string): string[] {
  return text
    .replace(/[！-～]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .toLowerCase()
    .replace(/\([주유]\)|주식회사/g, ' ')
    .replace(/(?:[^\p{L}\d-]|(?<!\d)-|-(?!\d))+/gu, ' ')
    .replace(ENGLISH_TERM_PATTERN, (term) => KOREAN_BY_ENGLISH_TERM.get(term) ?? term)
    .split(' ')
    .filter(Boolean);
}

/** One character per keystroke, so the half-composed `강나` and `성` are prefixes of `강남` and `서울`. */
export function buildJamoKey(words: string[]): string {
  return disassemble(words.join(''));
}

export function buildRomanizedKey(words: string[]): string {
  return words.map((word) => romanize(word)).join('');
}

export function buildInitialsKey(words: string[]): string {
  return words.join('').replace(/[가-힣]+/g, (syllables) => getChoseong(syllables));
}

/** `name` is the joined result of `splitWords`. */
export function listHangulKeys(name: string): string[] {
  return [buildJamoKey([name]), buildInitialsKey([name])];
}

/** The Hangul and romanized keys of `name`. */
export function listNameKeys(name: string): string[] {
  const keys = new Set([...listHangulKeys(name), buildRomanizedKey([name])]);
  const stem = removeSuffix(name);
  // Sounds assimilate across a suffix in Wangsimni (왕십리), but not in Teheran-ro (테헤란로).
  if (stem !== name) keys.add(buildRomanizedKey([stem, name.slice(stem.length)]));
  return [...keys];
}
