import { z } from 'zod';

export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;

const rejectedRowSchema = z.object({
  /** As a spreadsheet program shows it: the first row of the file is 1. */
  rowNumber: z.int(),
  reason: z.string(),
});
export type RejectedRow = z.infer<typeof rejectedRowSchema>;

/** Each data row is in exactly one of the three counts or in `rejectedRows`. */
export const importReportSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  ignoredColumns: z.array(z.string()),
  rejectedRows: z.array(rejectedRowSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;
