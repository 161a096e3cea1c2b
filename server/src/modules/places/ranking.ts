import type { ParsedQuery } from './parse-query';
import type { PlaceEntry } from './place-entry';

const MAX_RESULT_COUNT = 10;
/** `광주송정` is `광주송정역` before it is `송정동` in `광주`. */
const REGION_FILTER_PENALTY = 8;
const TRAILING_REGION_PENALTY = 4;

/** The best matches of one search, each with its highest score. */
export class Ranking {
  private matches: { entry: PlaceEntry; score: number }[] = [];

  isEmpty(): boolean {
    return this.matches.length === 0;
  }

  listEntries(): PlaceEntry[] {
    return this.matches.map((match) => match.entry);
  }

  /** Adds the entries in the regions of `query`. Each list must be sorted most prominent first. */
  addMatches(entryLists: PlaceEntry[][], query: ParsedQuery, matchScore: number): void {
    const penalty =
      (query.regionFilters.length > 0 ? REGION_FILTER_PENALTY : 0) +
      (query.hasTrailingRegion ? TRAILING_REGION_PENALTY : 0);
    for (const entries of entryLists) {
      for (const entry of entries) {
        const score = matchScore - penalty + entry.prominence;
        if (score <= (this.matches[MAX_RESULT_COUNT - 1]?.score ?? 0)) break;
        if (isInRegions(entry, query)) this.addMatch(entry, score);
      }
    }
  }

  private addMatch(entry: PlaceEntry, score: number): void {
    if (this.matches.some((match) => match.entry === entry && match.score >= score)) return;
    this.matches = [...this.matches.filter((match) => match.entry !== entry), { entry, score }]
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_RESULT_COUNT);
  }
}

function isInRegions(entry: PlaceEntry, { regionFilters }: ParsedQuery): boolean {
  return regionFilters.every((names) => names.some((name) => entry.regionNames.includes(name)));
}
