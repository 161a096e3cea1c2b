import { calculateDistanceMeters, type Coordinates } from '@gadeuk/contracts/coordinates';
import { parseAddress } from './parse-address';
import { getBaseProminence, inferPlaceKind, type PlaceEntry } from './place-entry';
import { listRegionNames } from './regions';
import { visitInBatches } from './visit-in-batches';

export interface StationLocation extends Coordinates {
  id: string;
  name: string;
  address: string;
}

/** A road or a locality that occurs in the addresses of `stations`. */
type Area = Required<Pick<PlaceEntry, 'name' | 'region' | 'kind' | 'stations'>>;

/** The station nearest to the mean. Unlike the mean of a curved road, it is on the road. */
function findCentralPoint(stations: Coordinates[]): Coordinates {
  const mean = {
    lat: stations.reduce((sum, station) => sum + station.lat, 0) / stations.length,
    lng: stations.reduce((sum, station) => sum + station.lng, 0) / stations.length,
  };
  const { lat, lng } = stations.reduce((nearest, station) =>
    calculateDistanceMeters(station, mean) < calculateDistanceMeters(nearest, mean)
      ? station
      : nearest,
  );
  return { lat, lng };
}

function buildAreaEntry({ name, region, kind, stations }: Area): PlaceEntry {
  const { lat, lng } = findCentralPoint(stations);
  // Of two areas with one name, the one with more stations ranks first.
  const prominence = getBaseProminence({ name, kind }) + Math.min(stations.length, 20) / 10;
  if (kind !== 'road') {
    return { name, region, kind, lat, lng, prominence, regionNames: listRegionNames(region) };
  }
  const regionNames = [...new Set(stations.flatMap((station) => station.regionNames))];
  return { name, region, kind, lat, lng, prominence, regionNames, stations };
}

/** An entry for each station, and for each road and locality in their addresses. */
export async function buildStationEntries(
  locations: StationLocation[],
): Promise<{ stations: PlaceEntry[]; areas: PlaceEntry[] }> {
  const stations: PlaceEntry[] = [];
  const areas = new Map<string, Area>();
  // The stations of one locality share an array, which saves memory.
  const regionNamesByRegion = new Map<string, string[]>();

  function getRegionNames(region: string): string[] {
    const regionNames = regionNamesByRegion.get(region) ?? listRegionNames(region);
    regionNamesByRegion.set(region, regionNames);
    return regionNames;
  }

  function addToArea(station: PlaceEntry, { name, region, kind }: Omit<Area, 'stations'>): void {
    const key = `${region} ${name}`;
    const area = areas.get(key);
    if (area) area.stations.push(station);
    else areas.set(key, { name, region, kind, stations: [station] });
  }

  await visitInBatches(locations, ({ id, name, address, lat, lng }) => {
    const { region, localities, road, buildingNumber } = parseAddress(address);
    const station: PlaceEntry = {
      name,
      region: address,
      kind: 'station',
      lat,
      lng,
      prominence: getBaseProminence({ name, kind: 'station' }),
      regionNames: getRegionNames([region, ...localities].join(' ')),
      stationId: id,
      buildingNumber,
    };
    stations.push(station);
    if (road) addToArea(station, { name: road, region, kind: 'road' });
    for (const [index, locality] of localities.entries()) {
      const parentRegion = [region, ...localities.slice(0, index)].join(' ');
      addToArea(station, { name: locality, region: parentRegion, kind: inferPlaceKind(locality) });
    }
  });
  return { stations, areas: [...areas.values()].map(buildAreaEntry) };
}
