import type { ImportReport } from '@gadeuk/contracts/imports';
import type { ApiCommand } from '../api-command';
import { CliError } from '../cli-error';
import { readImportFile, resolveUserPath } from '../files';
import { formatRecord, formatRows } from '../formatting';

const MAX_PRINTED_REJECTION_COUNT = 20;

function formatImportReport({ rejectedRows, ignoredColumns, ...counts }: ImportReport): string {
  const sections = [
    formatRecord({ ...counts, rejectedCount: rejectedRows.length, ignoredColumns }),
  ];
  if (rejectedRows.length > 0)
    sections.push(formatRows(rejectedRows.slice(0, MAX_PRINTED_REJECTION_COUNT)));
  const omittedCount = rejectedRows.length - MAX_PRINTED_REJECTION_COUNT;
  if (omittedCount > 0)
    sections.push(
      `${omittedCount} more rows were rejected. --output FILE or --json lists them all.`,
    );
  return sections.join('\n');
}

function assertSomeRowAccepted(report: ImportReport): void {
  if (report.createdCount + report.updatedCount + report.unchangedCount === 0) {
    throw new CliError('refused', 'No row of the file was accepted');
  }
}

export function createImportCommand(
  fields: Pick<ApiCommand, 'description' | 'examples' | 'route'>,
): ApiCommand {
  return {
    ...fields,
    usage: 'import <file>',
    csvExport: { field: 'rejectedRows', columns: ['rowNumber', 'reason'] },
    async buildBody(_options, [file = '']) {
      const path = resolveUserPath(file);
      const content = await readImportFile(path);
      console.error(`Importing ${path} (${Math.ceil(content.length / 1024)} KB)`);
      return content;
    },
    formatResponse: formatImportReport,
    checkResponse: assertSomeRowAccepted,
  };
}
