import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { ProblemError } from '../http/problem-error';
import { normalizeCellText } from './cell-values';

const CHUNK_BYTES = 32 * 1024;
const MAX_RECORD_BYTES = 256 * 1024;

export interface CsvRecord {
  rowNumber: number;
  values: string[];
}

async function* splitIntoChunks(csv: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < csv.length; offset += CHUNK_BYTES) {
    yield csv.subarray(offset, offset + CHUNK_BYTES);
    // Other requests run between chunks.
    await setImmediate();
  }
}

/** Yields the records of UTF-8 `csv` that have a value. Empty rows still count in `rowNumber`. */
export async function* readCsvRecords(csv: Buffer, delimiter: string): AsyncGenerator<CsvRecord> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    max_record_size: MAX_RECORD_BYTES,
    info: true,
  });
  try {
    for await (const { record, info } of Readable.from(splitIntoChunks(csv)).pipe(parser)) {
      const values = (record as string[]).map(normalizeCellText);
      if (values.some(Boolean)) yield { rowNumber: info.records + info.empty_lines, values };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = parser.info.records + parser.info.empty_lines + 1;
    throw new ProblemError(
      'import_file_invalid',
      `Row ${rowNumber} is not valid CSV. ${error.message}`,
    );
  }
}
