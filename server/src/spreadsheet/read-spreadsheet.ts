import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { MAX_IMPORT_ROW_COUNT } from '@gadeuk/contracts/imports';
import { ProblemError } from '../http/problem-error';
import { convertWorkbookToCsv, isWorkbook } from './convert-workbook';
import { findHeader, type Header, type SpreadsheetLayout } from './find-header';
import { readCsvRecords } from './read-csv-records';

const NOTE_PATTERN = /^([※*#]|\(?(출처|자료|주|비고|참고|단위|기준일|source|notes?) ?:)/i;

export interface SpreadsheetRow<Field extends string> {
  rowNumber: number;
  /** An empty cell is `''`. A field is undefined without a column, or when the row ends before it. */
  cells: Partial<Record<Field, string>>;
  /** Set when the cells do not line up with the header. The caller rejects the row with it. */
  error?: string;
}

export interface Spreadsheet<Field extends string> {
  usedColumns: string[];
  ignoredColumns: string[];
  /** The rows below the header, without empty rows, notes and repeated headers. */
  rows: AsyncIterable<SpreadsheetRow<Field>>;
}

/** Counts lines instead of parsing them, so that an oversized file is refused at once. */
function assertRowLimit({ csv, position }: Header<string>): void {
  const nonEmptyLinePattern = /[^\s,;|"].*/g;
  const text = csv.toString('latin1');
  for (let lineCount = 1; nonEmptyLinePattern.test(text); lineCount += 1) {
    if (lineCount - position > MAX_IMPORT_ROW_COUNT) {
      throw new ProblemError(
        'payload_too_large',
        `The file has more than ${MAX_IMPORT_ROW_COUNT} rows. Split it into smaller files`,
      );
    }
  }
}

function isNote(values: string[]): boolean {
  const [firstValue = '', ...otherValues] = values.filter(Boolean);
  return otherValues.length === 0 && NOTE_PATTERN.test(firstValue);
}

async function* readDataRows<Field extends string>(
  header: Header<Field>,
): AsyncGenerator<SpreadsheetRow<Field>> {
  const { columnNames, columnIndexes } = header;
  for await (const { rowNumber, values } of readCsvRecords(header.csv, header.delimiter)) {
    const isRepeatedHeader = columnNames.every((name, index) => name === values[index]);
    if (rowNumber <= header.rowNumber || isRepeatedHeader || isNote(values)) continue;

    const row: SpreadsheetRow<Field> = { rowNumber, cells: {} };
    for (const [field, columnIndex] of columnIndexes) row.cells[field] = values[columnIndex];
    if (values.slice(columnNames.length).some(Boolean)) {
      row.error = `The row has ${values.length} cells and the header has ${columnNames.length}. Quote each value that contains the delimiter`;
    }
    yield row;
  }
}

/** Reads a CSV (UTF-8 or CP949), .xls or .xlsx file into numbered rows, keyed by field. */
export async function readSpreadsheet<Field extends string>(
  file: Buffer,
  layout: SpreadsheetLayout<Field>,
): Promise<Spreadsheet<Field>> {
  const csvTexts = isWorkbook(file)
    ? await convertWorkbookToCsv(file)
    : [legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'euc-kr')];
  const sheets = csvTexts.map((csvText) => Buffer.from(csvText));
  const header = await findHeader(sheets, layout);
  assertRowLimit(header);

  const usedIndexes = new Set(header.columnIndexes.values());
  return {
    usedColumns: header.columnNames.filter((_, index) => usedIndexes.has(index)),
    ignoredColumns: header.columnNames.filter((name, index) => name && !usedIndexes.has(index)),
    rows: readDataRows(header),
  };
}
