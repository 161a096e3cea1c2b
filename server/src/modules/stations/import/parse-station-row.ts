import { FUEL_TYPES } from '@gadeuk/contracts/fuel';
import type { RejectedRow } from '@gadeuk/contracts/imports';
import {
  findBrand,
  type StationUpdate,
  stationUpdateSchema,
} from '@gadeuk/contracts/operator-stations';
import { slugSchema } from '@gadeuk/contracts/primitives';
import { parseBooleanCell, parseNumberCell } from '../../../spreadsheet/cell-values';
import type { SpreadsheetRow } from '../../../spreadsheet/read-spreadsheet';
import { buildAddressKey, buildNameKey } from './match-keys';
import type { StationField } from './station-layout';

const EMPTY_CELL_PATTERN = /^(\p{Pd}*|n\/?a|nan|null)$/iu;
const NOT_SOLD_PATTERN = /^(없음|미판매|미취급|판매 ?안 ?함|not sold)$/i;
/** CP949 encodes the won sign as a backslash. */
const CURRENCY_PATTERN = /^([₩￦\\]|krw) ?| ?(원|won|krw|[₩￦])( ?\/ ?(l|ℓ|리터))?$/gi;
const SERVICE_TYPES = new Map([
  ['셀프', true],
  ['self', true],
  ['일반', false],
  ['full', false],
]);

const rowSchema = stationUpdateSchema
  .extend({ id: slugSchema.optional() })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must both have a value',
  );

export interface ImportRow {
  rowNumber: number;
  /** The values of the row's `externalId` and `id` cells, in that order. */
  ids: string[];
  addressKey?: string;
  nameKey?: string;
  /** Only the fields that the row has a value for. */
  update: Omit<StationUpdate, 'externalId'>;
}

type Cells = SpreadsheetRow<StationField>['cells'];

function parseWon(text: string): number {
  return parseNumberCell(text.replace(CURRENCY_PATTERN, ''));
}

/** Returns `undefined` for a row without price columns. An empty price cell means "not sold". */
function parsePrices(cells: Cells): Record<string, number> | undefined {
  const entries = FUEL_TYPES.flatMap((fuelType) => {
    const text = cells[fuelType];
    if (text === undefined) return [];
    const isSold = !EMPTY_CELL_PATTERN.test(text) && !NOT_SOLD_PATTERN.test(text);
    return [[fuelType, isSold ? parseWon(text) : 0] as const];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Unknown text is returned as it is, so that `rowSchema` reports it. */
function parseFlag(text: string): boolean | string {
  return parseBooleanCell(text) ?? text;
}

function convertCells(cells: Cells): Record<string, unknown> {
  function readCell(field: StationField, parseText: (text: string) => unknown = String): unknown {
    const text = cells[field] ?? '';
    return EMPTY_CELL_PATTERN.test(text) ? undefined : parseText(text);
  }
  const values = {
    id: readCell('id'),
    externalId: readCell('externalId'),
    name: readCell('name'),
    address: readCell('address') ?? readCell('lotAddress'),
    brand: readCell('brand', (text) => findBrand(text) ?? 'other'),
    lat: readCell('lat', parseNumberCell),
    lng: readCell('lng', parseNumberCell),
    isSelf: readCell('isSelf', (text) => SERVICE_TYPES.get(text.toLowerCase()) ?? parseFlag(text)),
    hasCarWash: readCell('hasCarWash', parseFlag),
    isSuspended: readCell('isSuspended', parseFlag),
    memberDiscountPerLitre: readCell('memberDiscountPerLitre', parseWon),
    businessNumber: readCell('businessNumber'),
    prices: parsePrices(cells),
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

export function parseStationRow({
  rowNumber,
  cells,
  error,
}: SpreadsheetRow<StationField>): ImportRow | RejectedRow {
  if (error) return { rowNumber, reason: error };
  const result = rowSchema.safeParse(convertCells(cells));
  if (!result.success) {
    const reasons = result.error.issues.map(({ path, message }) => {
      const field = path.at(-1) as StationField | undefined;
      return field ? `${field} "${cells[field]?.slice(0, 40) ?? ''}": ${message}` : message;
    });
    return { rowNumber, reason: reasons.join('; ') };
  }

  const { id, externalId, ...update } = result.data;
  return {
    rowNumber,
    ids: [externalId, id].filter((value) => typeof value === 'string'),
    addressKey: update.address && buildAddressKey(update.address),
    nameKey: update.name && buildNameKey(update.name),
    update,
  };
}
