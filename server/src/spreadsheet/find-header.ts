import { ProblemError } from '../http/problem-error';
import { readCsvRecords } from './read-csv-records';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is among this many non-empty rows at the top of a sheet. */
const MAX_HEADER_POSITION = 30;
const MAX_COLUMN_LIST_LENGTH = 500;

export interface SpreadsheetLayout<Field extends string> {
  /** Column names of each field, most preferred first. A field's own name precedes them all. */
  synonyms: Record<Field, readonly string[]>;
  /** The header has every field of at least one set. */
  requiredFieldSets: readonly (readonly NoInfer<Field>[])[];
}

export interface Header<Field extends string> {
  csv: Buffer;
  delimiter: string;
  rowNumber: number;
  /** The count of non-empty rows up to and including the header. */
  position: number;
  columnNames: string[];
  columnIndexes: Map<Field, number>;
}

/** `휘발유 가격(원/L)` becomes `휘발유가격`, and `Car_Wash` becomes `carwash`. */
function normalizeColumnName(columnName: string): string {
  return columnName
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([](원|₩|won|krw|리터|l|y|n|wgs84|도|°|[/ ])*[)\]]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumnIndexes<Field extends string>(
  columnNames: string[],
  { synonyms }: SpreadsheetLayout<Field>,
): Map<Field, number> {
  const normalizedNames = columnNames.map(normalizeColumnName);
  const columnIndexes = new Map<Field, number>();
  for (const field of Object.keys(synonyms) as Field[]) {
    const columnIndex = [field, ...synonyms[field]]
      .map((synonym) => normalizedNames.indexOf(normalizeColumnName(synonym)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnIndexes.set(field, columnIndex);
  }
  return columnIndexes;
}

async function* readHeaderCandidates<Field extends string>(
  csv: Buffer,
  layout: SpreadsheetLayout<Field>,
): AsyncGenerator<Header<Field>> {
  for (const delimiter of DELIMITERS) {
    let position = 0;
    for await (const { rowNumber, values } of readCsvRecords(csv, delimiter)) {
      position += 1;
      const columnIndexes = findColumnIndexes(values, layout);
      yield { csv, delimiter, rowNumber, position, columnNames: values, columnIndexes };
      if (position === MAX_HEADER_POSITION) break;
    }
  }
}

function assertUniqueColumns({ columnNames, columnIndexes, rowNumber }: Header<string>): void {
  const normalizedNames = columnNames.map(normalizeColumnName);
  for (const columnIndex of columnIndexes.values()) {
    if (normalizedNames.lastIndexOf(normalizedNames[columnIndex]!) !== columnIndex) {
      throw new ProblemError(
        'import_file_invalid',
        `Row ${rowNumber} has more than one column named ${columnNames[columnIndex]}. Remove or rename one`,
      );
    }
  }
}

function createMissingHeaderError<Field extends string>(
  columnNames: string[],
  { synonyms, requiredFieldSets }: SpreadsheetLayout<Field>,
): ProblemError {
  const foundColumns = columnNames.filter(Boolean).join(', ').slice(0, MAX_COLUMN_LIST_LENGTH);
  const describeField = (field: Field): string => [field, ...synonyms[field].slice(0, 1)].join('/');
  const requiredColumns = requiredFieldSets
    .map((fields) => fields.map(describeField).join(' + '))
    .join(', or ');
  return new ProblemError(
    'import_file_invalid',
    `No row has the required column names. Found: ${foundColumns || 'none'}. Required: ${requiredColumns}`,
  );
}

/** Returns the first row, of any sheet and with any delimiter, that names the required fields. */
export async function findHeader<Field extends string>(
  sheets: Buffer[],
  layout: SpreadsheetLayout<Field>,
): Promise<Header<Field>> {
  let closestCandidate: Header<Field> | undefined;
  for (const csv of sheets) {
    for await (const candidate of readHeaderCandidates(csv, layout)) {
      const hasField = (field: Field): boolean => candidate.columnIndexes.has(field);
      if (layout.requiredFieldSets.some((fields) => fields.every(hasField))) {
        assertUniqueColumns(candidate);
        return candidate;
      }
      if (!closestCandidate || candidate.columnIndexes.size > closestCandidate.columnIndexes.size) {
        closestCandidate = candidate;
      }
    }
  }
  throw createMissingHeaderError(closestCandidate?.columnNames ?? [], layout);
}
