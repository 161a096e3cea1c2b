import { calculateDistanceMeters, type Coordinates } from '@gadeuk/contracts/coordinates';
import type { FuelType } from '@gadeuk/contracts/fuel';
import type { Brand, Station } from '@gadeuk/contracts/stations';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** A search measures its distance to every station of each leaf that it visits. */
const STATIONS_PER_LEAF = 16;

/** The fields of a station that are the same for every user. */
export type IndexedStation = Omit<Station, 'effectivePrices'>;

export interface StationMatch {
  station: IndexedStation;
  distanceMeters: number;
}

/** An absent or false field matches every station. */
interface StationFilter {
  brand?: Brand;
  fuelType?: FuelType;
  isSelf?: boolean;
  hasCarWash?: boolean;
  acceptsOrders?: boolean;
}

interface NearestQuery extends Omit<StationFilter, 'brand'> {
  position: Coordinates;
  brands?: Brand[];
  limit: number;
}

interface StationTree {
  filter: StationFilter;
  stations: IndexedStation[];
  tree: KDBush;
}

function matchesFilter(station: IndexedStation, filter: StationFilter): boolean {
  return (
    (!filter.brand || station.brand === filter.brand) &&
    (!filter.fuelType || Boolean(station.prices[filter.fuelType])) &&
    (!filter.isSelf || station.isSelf) &&
    (!filter.hasCarWash || station.hasCarWash) &&
    (!filter.acceptsOrders || station.acceptsOrders)
  );
}

function buildStationTree(allStations: IndexedStation[], filter: StationFilter): StationTree {
  const stations = allStations.filter((station) => matchesFilter(station, filter));
  const tree = new KDBush(stations.length, STATIONS_PER_LEAF);
  for (const { lng, lat } of stations) tree.add(lng, lat);
  return { filter, stations, tree: tree.finish() };
}

/**
 * Each filter gets its own k-d tree at its first use, because a predicate on one shared tree visits
 * every station when few match. A tree has one brand or all, which bounds the number of trees.
 */
export class StationIndex {
  private readonly stationsById = new Map<string, IndexedStation>();
  private readonly jsonById = new Map<string, Uint8Array>();
  private readonly treesByFilter = new Map<string, StationTree>();

  /** Adds or updates a station. It discards only the trees that change, so a new price keeps all. */
  saveStation(station: IndexedStation): void {
    this.jsonById.delete(station.id);
    const savedStation = this.stationsById.get(station.id);
    if (savedStation?.lat !== station.lat || savedStation.lng !== station.lng) {
      this.stationsById.set(station.id, station);
      this.treesByFilter.clear();
      return;
    }
    for (const [filterKey, { filter }] of this.treesByFilter) {
      if (matchesFilter(savedStation, filter) !== matchesFilter(station, filter)) {
        this.treesByFilter.delete(filterKey);
      }
    }
    // The remaining trees refer to this object.
    Object.assign(savedStation, station);
  }

  findStation(stationId: string): IndexedStation | undefined {
    return this.stationsById.get(stationId);
  }

  /** The station's fields as UTF-8 JSON, without the enclosing braces. */
  getFieldsJson(station: IndexedStation): Uint8Array {
    let json = this.jsonById.get(station.id);
    if (!json) {
      json = new TextEncoder().encode(JSON.stringify(station).slice(1, -1));
      this.jsonById.set(station.id, json);
    }
    return json;
  }

  findNearest({ position, brands, limit, ...filter }: NearestQuery): StationMatch[] {
    const filters = brands?.length ? brands.map((brand) => ({ brand, ...filter })) : [filter];
    const matches: StationMatch[] = [];
    for (const brandFilter of filters) {
      const { stations, tree } = this.getTree(brandFilter);
      for (const stationIndex of around(tree, position.lng, position.lat, limit)) {
        const station = stations[stationIndex]!;
        matches.push({ station, distanceMeters: calculateDistanceMeters(position, station) });
      }
    }
    return matches
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .slice(0, limit);
  }

  private getTree(filter: StationFilter): StationTree {
    const { brand, fuelType, isSelf = false, hasCarWash = false, acceptsOrders = false } = filter;
    const filterKey = [brand, fuelType, isSelf, hasCarWash, acceptsOrders].join();
    let stationTree = this.treesByFilter.get(filterKey);
    if (!stationTree) {
      stationTree = buildStationTree([...this.stationsById.values()], filter);
      this.treesByFilter.set(filterKey, stationTree);
    }
    return stationTree;
  }
}
