import { koreanLatitudeSchema, koreanLongitudeSchema } from '@gadeuk/contracts/coordinates';
import { placeKindSchema } from '@gadeuk/contracts/places';
import { createTextSchema } from '@gadeuk/contracts/primitives';
import { z } from 'zod';
import { parseNumberCell } from '../../spreadsheet/cell-values';
import { parseAddress } from './parse-address';
import { inferPlaceKind } from './place-entry';
import { PROVINCES } from './provinces';
import { shortenProvinceName } from './regions';

const COLUMN_SYNONYMS = {
  name: ['이름', '지명', '장소명', '명칭', '법정동명', '행정동명', '읍면동명', '읍면동', 'dnname'],
  railStationName: ['역사명', '역명'],
  region: ['지역'],
  province: ['시도명', '시도'],
  district: ['시군구명', '시군구'],
  address: ['주소', '도로명주소', '소재지도로명주소', '역사도로명주소'],
  kind: [],
  lat: ['위도', 'latitude', '역위도', 'dnlatitude'],
  lng: ['경도', 'longitude', 'lon', '역경도', 'dnlongitude'],
} as const;
type PlaceCells = Partial<Record<keyof typeof COLUMN_SYNONYMS, string>>;

export const PLACE_FILE_LAYOUT = {
  synonyms: COLUMN_SYNONYMS,
  requiredFieldSets: [
    ['name', 'lat', 'lng'],
    ['railStationName', 'lat', 'lng'],
  ],
} as const;

const placeRowSchema = z.object({
  name: createTextSchema(100),
  region: z.string().max(100),
  kind: placeKindSchema.exclude(['province', 'district', 'station']),
  lat: koreanLatitudeSchema,
  lng: koreanLongitudeSchema,
  aliases: z.array(createTextSchema(100)),
});
export type PlaceRow = z.infer<typeof placeRowSchema>;

function parseRegion({ region, province = '', district = '', address }: PlaceCells): string {
  const regionText = region || `${province} ${district}`.trim();
  return regionText || !address ? shortenProvinceName(regionText) : parseAddress(address).region;
}

/** `총신대입구(이수)` becomes `총신대입구역` with the alias `이수역`. */
function parseRailStationNames(text: string): string[] {
  const names = text
    .split(/[()]/)
    .map((name) => name.trim())
    .filter(Boolean);
  return names.map((name) => (name.endsWith('역') ? name : `${name}역`));
}

function parseNames(cells: PlaceCells): Pick<PlaceRow, 'name' | 'region' | 'aliases'> {
  const region = parseRegion(cells);
  if (cells.railStationName) {
    const [name = '', ...aliases] = parseRailStationNames(cells.railStationName);
    return { name, region, aliases };
  }
  const name = cells.name ?? '';
  // A list of 법정동 has the region in the name: `경기도 평택시 고덕동`.
  const [, parentRegion, locality] = /^(.+) (\S+[읍면동리가로])(?:\(.*\))?$/.exec(name) ?? [];
  const [firstWord] = shortenProvinceName(name).split(' ');
  const hasProvince = PROVINCES.some((province) => province.shortName === firstWord);
  if (!parentRegion || !locality || !hasProvince) return { name, region, aliases: [] };
  return { name: locality, region: shortenProvinceName(parentRegion), aliases: [] };
}

export function parsePlaceRow(cells: PlaceCells): z.ZodSafeParseResult<PlaceRow> {
  const names = parseNames(cells);
  return placeRowSchema.safeParse({
    kind: cells.kind || inferPlaceKind(names.name),
    lat: parseNumberCell(cells.lat ?? ''),
    lng: parseNumberCell(cells.lng ?? ''),
    ...names,
  });
}
