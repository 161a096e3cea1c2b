import { randomUUID } from 'node:crypto';
import { type ApiRequest, fetchAllPages, type Fields, sendRequest } from './api-client';
import type { ApiCommand } from './api-command';
import { CliError } from './cli-error';
import { saveResponse } from './files';
import { formatRecord, formatRows, formatRowsAsCsv } from './formatting';

const PROGRESS_INTERVAL_MS = 2_000;

/** The options that control the CLI. Every other option is a field of the request. */
interface ControlOptions {
  json?: boolean;
  csv?: boolean;
  output?: string;
  all?: boolean;
  dryRun?: boolean;
  idempotencyKey?: string;
}

async function buildRequest(
  command: ApiCommand,
  commandArguments: string[],
  options: ControlOptions & Fields,
): Promise<ApiRequest> {
  const [method, pathPattern] = command.route.split(' ') as [string, string];
  const pathValues = commandArguments.map(encodeURIComponent);
  const path = pathPattern.replace(/:\w+/g, () => pathValues.shift() ?? '');
  const fieldNames = (command.options ?? []).map((option) => option.attributeName());
  const fields = Object.fromEntries(
    Object.entries(options).filter(([name]) => fieldNames.includes(name)),
  );
  if (method === 'GET') return { method, path, query: fields };

  return {
    method,
    path,
    query: { dryRun: options.dryRun },
    body: command.buildBody ? await command.buildBody(fields, commandArguments) : fields,
    idempotencyKey: command.isGrant ? options.idempotencyKey || randomUUID() : undefined,
  };
}

/** Progress goes to stderr, so that stdout contains only the result. */
async function sendWithProgress(
  request: ApiRequest,
  { all, dryRun }: ControlOptions,
): Promise<Fields> {
  // Printed first, so that the operator has it after a lost connection or Ctrl+C.
  if (request.idempotencyKey && !dryRun) {
    console.error(
      `To retry without granting twice, add --idempotency-key ${request.idempotencyKey}`,
    );
  }
  const startTime = Date.now();
  const progressTimer = setInterval(() => {
    console.error(`Waiting for the server: ${Math.round((Date.now() - startTime) / 1000)} s`);
  }, PROGRESS_INTERVAL_MS);
  try {
    return await (all ? fetchAllPages(request) : sendRequest(request));
  } finally {
    clearInterval(progressTimer);
  }
}

function formatCsvExport(command: ApiCommand, body: Fields): string {
  // Only a command with csvExport has the options that lead here.
  const { field, columns } = command.csvExport!;
  return formatRowsAsCsv(body[field] as Fields[], columns);
}

function formatResponse(command: ApiCommand, body: Fields, options: ControlOptions): string {
  if (options.json) return JSON.stringify(body, null, 2);
  if (options.csv) return formatCsvExport(command, body).trimEnd();
  if (command.formatResponse) return command.formatResponse(body);
  if (!Array.isArray(body.items)) return formatRecord(body);
  // The rows are in the file, and they can contain keys or PINs.
  if (options.output) return formatRecord({ rowCount: body.items.length });
  return formatRows(body.items, command.columns);
}

export async function runApiCommand(
  command: ApiCommand,
  commandArguments: string[],
  options: ControlOptions & Fields,
): Promise<void> {
  // Without the `--` separator, npm takes --dry-run as its own flag and runs the real change.
  if (process.env.npm_config_dry_run === 'true' && !options.dryRun) {
    throw new CliError('usage', 'npm consumed --dry-run. Put -- after `npm run operator`.');
  }
  const request = await buildRequest(command, commandArguments, options);
  const outputPath = options.dryRun ? undefined : options.output;
  const body = outputPath
    ? await saveResponse(
        outputPath,
        () => sendWithProgress(request, options),
        (body) => formatCsvExport(command, body),
      )
    : await sendWithProgress(request, options);

  console.log(formatResponse(command, body, options));
  if (outputPath) console.error(`Wrote ${outputPath}`);
  if (body.nextCursor) console.error('There are more rows. Add --all to list them.');
  if (body.isTruncated) console.error('There are more rows than one report lists.');
  if (options.dryRun) console.error('Dry run: nothing was changed.');
  command.checkResponse?.(body);
}
