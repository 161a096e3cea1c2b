import { calculateDistanceMeters } from '@gadeuk/contracts/coordinates';
import type { Place } from '@gadeuk/contracts/places';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { appendToGroup } from '../../utils/append-to-group';
import { GAZETTEER_PLACES } from './gazetteer';
import { getBaseProminence, getGazetteerProminence, type PlaceEntry } from './place-entry';
import { listRegionNames } from './regions';
import { visitInBatches } from './visit-in-batches';

/** Two places with one name are the same place when they are nearer than this. */
export const SAME_PLACE_DISTANCE_METERS = 1_500;
const NEIGHBOR_COUNT = 3;

function buildEntry(place: Place & { aliases?: string[] }, prominence: number): PlaceEntry {
  const { name, region, kind, lat, lng, aliases } = place;
  // A district's own name selects its alternate regions: `북구` of `전남광주` is also in `광주`.
  const regionNames =
    kind === 'district'
      ? listRegionNames(`${region} ${name}`).filter((regionName) => regionName !== name)
      : listRegionNames(region);
  return { name, region, kind, lat, lng, prominence, regionNames, aliases };
}

function isSamePlace(first: Place, second: Place): boolean {
  const hasSameRegion = first.region !== '' && first.region === second.region;
  return hasSameRegion || calculateDistanceMeters(first, second) < SAME_PLACE_DISTANCE_METERS;
}

function mergeDuplicate(entry: PlaceEntry, duplicate: PlaceEntry): void {
  if (duplicate.name.length > entry.name.length) entry.name = duplicate.name;
  entry.region ||= duplicate.region;
  entry.regionNames = [...new Set([...entry.regionNames, ...duplicate.regionNames])];
  entry.prominence = Math.max(entry.prominence, duplicate.prominence);
  if (duplicate.aliases) entry.aliases = duplicate.aliases.concat(entry.aliases ?? []);
  if (duplicate.stations) entry.stations = duplicate.stations.concat(entry.stations ?? []);
}

/** A place without a region takes the part that its neighbors share, and at least a province. */
async function inferMissingRegions(entries: PlaceEntry[]): Promise<void> {
  const references = entries.filter((entry) => entry.region !== '' && entry.kind !== 'road');
  const spatialIndex = new KDBush(references.length);
  for (const { lng, lat } of references) spatialIndex.add(lng, lat);
  spatialIndex.finish();

  const incompleteEntries = entries.filter(
    (entry) => entry.region === '' && entry.kind !== 'province',
  );
  await visitInBatches(incompleteEntries, (entry) => {
    const neighbors = around(spatialIndex, entry.lng, entry.lat, NEIGHBOR_COUNT).flatMap(
      (index) => references[index] ?? [],
    );
    const [province, ...subregions] = neighbors[0]?.region.split(' ') ?? [];
    const sharedSubregions = subregions.filter((name) =>
      neighbors.every((neighbor) => neighbor.regionNames.includes(name)),
    );
    entry.region = [province, ...sharedSubregions].join(' ');
    entry.regionNames = [...new Set(neighbors.flatMap((neighbor) => neighbor.regionNames))];
  });
}

/** One entry for each place. Its point is the imported one, else the gazetteer's, else a station's. */
export async function mergeSources(
  importedPlaces: Place[],
  addressAreas: PlaceEntry[],
): Promise<PlaceEntry[]> {
  const entriesByName = new Map<string, PlaceEntry[]>();

  function addEntry(entry: PlaceEntry): void {
    // GeoNames omits the 읍 or 면 of a town.
    const key = entry.kind === 'town' ? entry.name.replace(/(?<=..)[읍면]$/, '') : entry.name;
    const original = entriesByName.get(key)?.find((homonym) => isSamePlace(homonym, entry));
    if (original) mergeDuplicate(original, entry);
    else appendToGroup(entriesByName, key, entry);
  }

  await visitInBatches(importedPlaces, (place) =>
    addEntry(buildEntry(place, getBaseProminence(place))),
  );
  await visitInBatches(GAZETTEER_PLACES, (place) =>
    addEntry(buildEntry(place, getGazetteerProminence(place))),
  );
  await visitInBatches(addressAreas, addEntry);
  const entries = [...entriesByName.values()].flat();
  await inferMissingRegions(entries);
  return entries;
}
