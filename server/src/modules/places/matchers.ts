import { convertQwertyToAlphabet } from 'es-hangul';
import { type ParsedQuery, parseQuery } from './parse-query';
import type { PlaceIndex } from './place-index';
import type { Ranking } from './ranking';
import {
  buildInitialsKey,
  buildJamoKey,
  buildRomanizedKey,
  removeSuffix,
  splitWords,
} from './search-keys';

/** A result's score is one of these plus its prominence, which is from 0 to 34. */
const MATCH_SCORES = {
  address: 150,
  name: 120,
  stem: 90,
  prefix: 68,
  otherSuffix: 60,
  nameTypo: 58,
  stemTypo: 52,
  syllableTypo: 45,
};
/** A shorter key is a prefix of thousands of names, so it completes only well-known ones. */
const MIN_PREFIX_KEY_LENGTH = 4;
/** A shorter key is one edit from too many names. */
const MIN_TYPO_KEY_LENGTH = 4;
const MAX_PHRASE_WORD_COUNT = 8;

interface Search {
  index: PlaceIndex;
  ranking: Ranking;
}

export function parseWords(index: PlaceIndex, words: string[]): ParsedQuery[] {
  const keys = new Set([buildJamoKey(words)]);
  if (words.some((word) => /[a-z]/.test(word))) keys.add(buildRomanizedKey(words));
  return [...keys].flatMap((key) => parseQuery(index, key));
}

/** `테헤란로 212` and `212 Teheran-ro` match the station at that number, then the road. */
function addAddressMatches({ index, ranking }: Search, query: ParsedQuery): void {
  const numberPattern = /[\d-]+$|^[\d-]+/;
  const buildingNumber = numberPattern.exec(query.nameKey)?.[0];
  if (!buildingNumber) return;
  const areaKey = query.nameKey.replace(numberPattern, '');
  const namedAreas = index.names.findExact(areaKey);
  const areas = namedAreas.length > 0 ? namedAreas : index.stems.findExact(areaKey);
  const stations = areas
    .flat()
    .flatMap(
      (area) => area.stations?.filter((station) => station.buildingNumber === buildingNumber) ?? [],
    );
  ranking.addMatches([stations], query, MATCH_SCORES.address);
  ranking.addMatches(
    areas,
    query,
    namedAreas.length > 0 ? MATCH_SCORES.stem : MATCH_SCORES.otherSuffix,
  );
}

export function addExactMatches(search: Search, query: ParsedQuery): void {
  const { index, ranking } = search;
  ranking.addMatches(index.names.findExact(query.nameKey), query, MATCH_SCORES.name);
  // Initial consonants do not show whether the last one is a suffix, so prominence decides.
  const stemScore = hasOnlyConsonants(query) ? MATCH_SCORES.name : MATCH_SCORES.stem;
  ranking.addMatches(index.stems.findExact(query.nameKey), query, stemScore);
  addAddressMatches(search, query);
}

function hasOnlyConsonants({ nameKey }: ParsedQuery): boolean {
  return /^[ㄱ-ㅎ]+$/.test(nameKey);
}

export function addPrefixMatches({ index, ranking }: Search, query: ParsedQuery): void {
  if (query.hasTrailingRegion) return;
  const isShort = query.nameKey.length < MIN_PREFIX_KEY_LENGTH;
  for (const nameIndex of isShort ? [index.wellKnownNames] : [index.names, index.stems]) {
    ranking.addMatches(nameIndex.findByPrefix(query.nameKey), query, MATCH_SCORES.prefix);
  }
}

/** `강ㄴㅇ` matches `강남역`. */
export function addPartialInitialsMatches({ index, ranking }: Search, words: string[]): void {
  const syllables = /^([가-힣]+)[ㄱ-ㅎ]{2,}$/.exec(words.join(''))?.[1];
  if (!syllables) return;
  const query = { nameKey: buildInitialsKey(words), regionFilters: [], hasTrailingRegion: false };
  const entryLists = [index.names, index.stems]
    .flatMap((nameIndex) => nameIndex.findExact(query.nameKey))
    .map((entries) => entries.filter((entry) => entry.name.startsWith(syllables)));
  ranking.addMatches(entryLists, query, MATCH_SCORES.stem);
}

/** `역삼1동` matches `역삼동`, `수원시청` matches `수원시`, and `망원역` matches `망원동`. */
export function addOtherSuffixMatches({ index, ranking }: Search, words: string[]): void {
  const text = words.join('');
  const stem = removeSuffix(text.replace(/제?\d+동$/, '동').replace(/(?<=[도시군구])청$/, ''));
  if (stem === text) return;
  for (const query of parseWords(index, [stem])) {
    ranking.addMatches(index.stems.findExact(query.nameKey), query, MATCH_SCORES.otherSuffix);
  }
}

export function addTypoMatches({ index, ranking }: Search, query: ParsedQuery): void {
  if (
    query.nameKey.length < MIN_TYPO_KEY_LENGTH ||
    query.hasTrailingRegion ||
    hasOnlyConsonants(query)
  )
    return;
  ranking.addMatches(index.names.findWithinOneEdit(query.nameKey), query, MATCH_SCORES.nameTypo);
  ranking.addMatches(index.stems.findWithinOneEdit(query.nameKey), query, MATCH_SCORES.stemTypo);
}

/** A wrong, missing, extra or swapped syllable, in a query of three syllables or more. */
export function addSyllableTypoMatches({ index, ranking }: Search, words: string[]): void {
  for (const query of parseQuery(index, words.join(''))) {
    if (!/^[가-힣\d]{3,}$/.test(query.nameKey) || query.hasTrailingRegion) continue;
    ranking.addMatches(
      index.syllables.findWithinOneEdit(query.nameKey),
      query,
      MATCH_SCORES.syllableTypo,
    );
  }
}

/** `rkdska` is `강남` typed with the keyboard in its English layout. */
export function addQwertyMatches(search: Search, text: string): void {
  const words = splitWords(convertQwertyToAlphabet(text));
  for (const query of parseWords(search.index, words)) {
    if (!hasOnlyConsonants(query)) addExactMatches(search, query);
  }
}

/** Matches the longest run of words that names a place, as in `강남역 3번 출구`. */
export function addPhraseMatches(search: Search, allWords: string[]): void {
  const words = allWords.slice(0, MAX_PHRASE_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    for (let startIndex = 0; startIndex + wordCount <= words.length; startIndex++) {
      const phrase = words.slice(startIndex, startIndex + wordCount);
      for (const query of parseWords(search.index, phrase)) addExactMatches(search, query);
    }
    if (!search.ranking.isEmpty()) return;
  }
}
