import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type CsvRow = (string | number | null)[];

export function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, {
    // Without a byte order mark, Korean Excel reads the file as CP949.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}

export function setCsvHeaders(reply: FastifyReply, fileName: string): void {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
}
