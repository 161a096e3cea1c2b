import type { Place, PlaceKind } from '@gadeuk/contracts/places';

/** A place with the data that the search needs. */
export interface PlaceEntry extends Place {
  aliases?: string[];
  /** Names that narrow a search to this place, such as `경기` and `성남시`. */
  regionNames: string[];
  /** Added to the match score: how likely a user is to mean this place. */
  prominence: number;
  /** Of a station. */
  buildingNumber?: string;
  /** Of a road: the stations on it. */
  stations?: PlaceEntry[];
}

/** Rail stations and the gazetteer's places, other than towns, exceed this prominence. */
export const WELL_KNOWN_PROMINENCE = 16;

/** The prominence of a place that is known only from an address, an imported file or GeoNames. */
export function getBaseProminence({ name, kind }: Pick<Place, 'name' | 'kind'>): number {
  if (kind === 'neighborhood' && name.endsWith('리')) return 0;
  if (kind === 'station') return 4;
  if (kind === 'road') return 8;
  return kind === 'railStation' ? 17 : 14;
}

export function getGazetteerProminence(place: Place): number {
  // 광주 was a province until 2026.
  if (place.kind === 'province' || place.name === '광주') return 34;
  if (place.kind === 'district') return /[군구]$/.test(place.name) ? 28 : 30;
  if (place.kind === 'town') return getBaseProminence(place);
  if (place.kind === 'airport') return 22;
  return place.kind === 'railStation' ? 23 : 24;
}

export function inferPlaceKind(name: string): PlaceKind {
  if (/[읍면]$/.test(name)) return 'town';
  if (/([동리]|\d가)$/.test(name)) return 'neighborhood';
  if (/[로길]$/.test(name)) return 'road';
  if (name.endsWith('역')) return 'railStation';
  return name.endsWith('공항') ? 'airport' : 'landmark';
}
