import { getSeoulDate, getSeoulTimeOfDay } from '@gadeuk/contracts/seoul-time';
import Table from 'cli-table3';
import { formatCsv } from '../utils/csv';
import type { Fields } from './api-client';

const TABLE_STYLE = { head: [], border: [], compact: true };
/** The layout time of cli-table3 is quadratic in the row count. */
const MAX_ROWS_PER_TABLE = 100;
/** Coordinates have up to 7 decimals. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 7 });
const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

function formatText(text: string): string {
  const time = new Date(UTC_TIME_PATTERN.test(text) ? text : NaN);
  if (!Number.isNaN(time.getTime())) return `${getSeoulDate(time)} ${getSeoulTimeOfDay(time)} KST`;
  // A control character in a name or a file's cell would be a command to the terminal.
  return text.replace(/\p{Cc}/gu, ' ');
}

function formatCell(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') return NUMBER_FORMAT.format(value);
  if (Array.isArray(value)) return value.map(formatCell).join('\n');
  if (typeof value !== 'object') return formatText(String(value));
  return Object.entries(value)
    .map(([name, fieldValue]) => `${name} ${formatCell(fieldValue)}`)
    .join(', ');
}

export function formatRecord(record: Fields): string {
  const table = new Table({ style: TABLE_STYLE });
  table.push(...Object.entries(record).map(([name, value]) => [name, formatCell(value)]));
  return table.toString();
}

export function formatRows(rows: Fields[], columns = Object.keys(rows[0] ?? {})): string {
  if (rows.length === 0) return 'No results.';
  const colAligns = columns.map((column) =>
    rows.some((row) => typeof row[column] === 'number') ? 'right' : 'left',
  );
  const tables: string[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_TABLE) {
    const table = new Table({ head: columns, colAligns, style: TABLE_STYLE });
    for (const row of rows.slice(startIndex, startIndex + MAX_ROWS_PER_TABLE)) {
      table.push(columns.map((column) => formatCell(row[column])));
    }
    tables.push(table.toString());
  }
  return tables.join('\n');
}

/** Each field of `rows` must be text, a number or `null`. */
export function formatRowsAsCsv(rows: Fields[], columns: string[]): string {
  const cells = rows.map((row) => columns.map((column) => row[column] as string | number | null));
  return formatCsv([columns, ...cells]);
}
