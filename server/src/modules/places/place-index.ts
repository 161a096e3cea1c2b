import type { Place } from '@gadeuk/contracts/places';
import { appendToGroup } from '../../utils/append-to-group';
import { KeyIndex } from './key-index';
import { mergeSources } from './merge-sources';
import { type PlaceEntry, WELL_KNOWN_PROMINENCE } from './place-entry';
import { PROVINCE_SPELLINGS } from './regions';
import { listHangulKeys, listNameKeys, removeSuffix, splitWords } from './search-keys';
import { buildStationEntries, type StationLocation } from './station-entries';
import { visitInBatches } from './visit-in-batches';

/** Each value is the list of entries that have one name, most prominent first. */
type NameIndex = KeyIndex<PlaceEntry[]>;

export interface PlaceIndex {
  names: NameIndex;
  /** Names without their suffix: `강남` for `강남구` and `강남역`. */
  stems: NameIndex;
  /** Names of well-known places, for a prefix that would match too many others. */
  wellKnownNames: NameIndex;
  /** Names and stems of places other than stations, keyed by whole syllables. */
  syllables: NameIndex;
  /** The `regionNames` values that a key can mean. */
  regionNamesByKey: Map<string, string[]>;
}

/** Users also type a name from any of its words on, and without `셀프` or a part in parentheses. */
function listNames(entry: PlaceEntry): string[] {
  const shortName = entry.name.replace(/\([^)]*\)|셀프|(?<=대)학교$/g, '');
  const words = splitWords(entry.name);
  const names = [
    ...[shortName, ...(entry.aliases ?? [])].map((name) => splitWords(name).join('')),
    ...words.map((_word, index) => words.slice(index).join('')),
  ];
  return names.filter(Boolean);
}

function listStems(entry: PlaceEntry): string[] {
  return listNames(entry).map(removeSuffix);
}

/** A name without a suffix is only a stem, so that the town `용산` does not outrank `용산구`. */
function listSuffixedNames(entry: PlaceEntry): string[] {
  return listNames(entry).filter((name) => removeSuffix(name) !== name);
}

function isStation(entry: PlaceEntry): boolean {
  return entry.kind === 'station';
}

/** Romanization dominates the build time, so only the stem of a station's name is romanized. */
function listSuffixedNameKeys(name: string, homonyms: PlaceEntry[]): string[] {
  return homonyms.every(isStation) ? listHangulKeys(name) : listNameKeys(name);
}

async function buildNameIndex(
  entries: PlaceEntry[],
  listEntryNames: (entry: PlaceEntry) => string[],
  listKeys: (name: string, homonyms: PlaceEntry[]) => string[],
): Promise<NameIndex> {
  const entriesByName = new Map<string, PlaceEntry[]>();
  await visitInBatches(entries, (entry) => {
    for (const name of new Set(listEntryNames(entry))) appendToGroup(entriesByName, name, entry);
  });
  const keyedEntries: { key: string; value: PlaceEntry[] }[] = [];
  await visitInBatches(entriesByName, ([name, value]) => {
    for (const key of listKeys(name, value)) keyedEntries.push({ key, value });
  });
  return new KeyIndex(keyedEntries);
}

async function buildRegionKeys(entries: PlaceEntry[]): Promise<Map<string, string[]>> {
  const regionNamesByKey = new Map<string, string[]>();

  function addSpelling(spelling: string, regionName: string): void {
    for (const key of [spelling, ...listNameKeys(splitWords(spelling).join(''))]) {
      const regionNames = regionNamesByKey.get(key) ?? [];
      if (!regionNames.includes(regionName))
        regionNamesByKey.set(key, regionNames.concat(regionName));
    }
  }

  for (const { spelling, shortName } of PROVINCE_SPELLINGS) addSpelling(spelling, shortName);
  await visitInBatches(new Set(entries.flatMap((entry) => entry.regionNames)), (regionName) => {
    addSpelling(regionName, regionName);
    addSpelling(removeSuffix(regionName), regionName);
  });
  return regionNamesByKey;
}

export async function buildPlaceIndex(
  stationLocations: StationLocation[],
  importedPlaces: Place[],
): Promise<PlaceIndex> {
  const { stations, areas } = await buildStationEntries(stationLocations);
  const entries = [...(await mergeSources(importedPlaces, areas)), ...stations];
  // Of two equal matches the shorter name is closer: `역삼주유소` also matches `역삼셀프주유소`.
  for (const entry of entries) entry.prominence -= entry.name.length / 100;
  entries.sort((first, second) => second.prominence - first.prominence);
  const wellKnownEntries = entries.filter((entry) => entry.prominence > WELL_KNOWN_PROMINENCE);
  return {
    names: await buildNameIndex(entries, listSuffixedNames, listSuffixedNameKeys),
    stems: await buildNameIndex(entries, listStems, listNameKeys),
    wellKnownNames: await buildNameIndex(wellKnownEntries, listNames, listNameKeys),
    syllables: await buildNameIndex(
      entries.filter((entry) => !isStation(entry)),
      listNames,
      (name) => [name, removeSuffix(name)],
    ),
    regionNamesByKey: await buildRegionKeys(entries),
  };
}
