import { readFileSync } from 'node:fs';
import { placeKindSchema } from '@gadeuk/contracts/places';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { GazetteerPlace } from '../../src/modules/places/gazetteer';
import { findRegion, isInRegion } from './boundaries';

const regionPointSchema = z.object({
  region: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});
type RegionPoint = z.infer<typeof regionPointSchema>;

const wellKnownPlaceSchema = regionPointSchema.extend({
  name: z.string(),
  kind: placeKindSchema,
  aliases: z.string().transform((aliases) => aliases.split('/').filter(Boolean)),
});

/** Throws unless the point of every row is in the region that the row names. */
function readCheckedTable<Row extends RegionPoint>(
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Row[] {
  const file = readFileSync(new URL(fileName, import.meta.url));
  const rows = z.array(rowSchema).parse(parse(file, { columns: true, comment: '#' }));
  const errors = rows
    .filter((row) => !isInRegion(row, row.region))
    .map((row) => `${row.lat},${row.lng} is in ${findRegion(row)}, expected ${row.region}`);
  if (errors.length > 0) throw new Error(`${fileName}:\n${errors.join('\n')}`);
  return rows;
}

export function readRegionCenters(): RegionPoint[] {
  return readCheckedTable('region-centers.csv', regionPointSchema);
}

export function readWellKnownPlaces(): GazetteerPlace[] {
  return readCheckedTable('well-known-places.csv', wellKnownPlaceSchema);
}
