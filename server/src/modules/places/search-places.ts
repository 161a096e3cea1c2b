import type { Place } from '@gadeuk/contracts/places';
import {
  addExactMatches,
  addOtherSuffixMatches,
  addPartialInitialsMatches,
  addPhraseMatches,
  addPrefixMatches,
  addQwertyMatches,
  addSyllableTypoMatches,
  addTypoMatches,
  parseWords,
} from './matchers';
import type { PlaceEntry } from './place-entry';
import type { PlaceIndex } from './place-index';
import { Ranking } from './ranking';
import { splitWords } from './search-keys';

function serializePlace({ name, region, kind, lat, lng, stationId }: PlaceEntry): Place {
  return { name, region, kind, lat, lng, stationId };
}

/** The best matches for `text`, best first. */
export function searchPlaces(index: PlaceIndex, text: string): Place[] {
  const words = splitWords(text);
  if (words.length === 0) return [];
  const ranking = new Ranking();
  const search = { index, ranking };
  const queries = parseWords(index, words);

  for (const query of queries) addExactMatches(search, query);
  addPartialInitialsMatches(search, words);
  const hasExactMatch = !ranking.isEmpty();
  for (const query of queries) addPrefixMatches(search, query);
  if (!hasExactMatch) {
    addOtherSuffixMatches(search, words);
    for (const query of queries) addTypoMatches(search, query);
  }
  if (ranking.isEmpty()) addSyllableTypoMatches(search, words);
  if (ranking.isEmpty()) addQwertyMatches(search, text);
  if (ranking.isEmpty()) addPhraseMatches(search, words);
  return ranking.listEntries().map(serializePlace);
}
