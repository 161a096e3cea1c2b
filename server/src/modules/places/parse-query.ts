import type { PlaceIndex } from './place-index';

/** One way to split the key of a query. */
export interface ParsedQuery {
  nameKey: string;
  /** A matching place has one name of each list in its `regionNames`. */
  regionFilters: string[][];
  hasTrailingRegion: boolean;
}

/** 시도, 시, 구, 읍면 and 리. */
const MAX_REGION_FILTER_COUNT = 5;
/** Almost any two initial consonants are a region, so their splits grow exponentially. */
const MAX_PARSED_QUERY_COUNT = 48;

function splitOffRegion({ regionNamesByKey }: PlaceIndex, query: ParsedQuery): ParsedQuery[] {
  const parsedQueries: ParsedQuery[] = [];
  for (let splitIndex = query.nameKey.length - 1; splitIndex > 0; splitIndex--) {
    const head = query.nameKey.slice(0, splitIndex);
    const tail = query.nameKey.slice(splitIndex);
    const leadingNames = regionNamesByKey.get(head);
    const trailingNames = regionNamesByKey.get(tail);
    if (leadingNames && !query.hasTrailingRegion) {
      const regionFilters = [...query.regionFilters, leadingNames];
      parsedQueries.push({ nameKey: tail, regionFilters, hasTrailingRegion: false });
    }
    if (trailingNames) {
      const regionFilters = [...query.regionFilters, trailingNames];
      parsedQueries.push({ nameKey: head, regionFilters, hasTrailingRegion: true });
    }
  }
  return parsedQueries;
}

/** Every split of `key` into a name and the regions before or after it, fewest regions first. */
export function parseQuery(index: PlaceIndex, key: string): ParsedQuery[] {
  const queue: ParsedQuery[] = [{ nameKey: key, regionFilters: [], hasTrailingRegion: false }];
  for (const query of queue) {
    if (queue.length >= MAX_PARSED_QUERY_COUNT) break;
    if (query.regionFilters.length < MAX_REGION_FILTER_COUNT)
      queue.push(...splitOffRegion(index, query));
  }
  return queue;
}
