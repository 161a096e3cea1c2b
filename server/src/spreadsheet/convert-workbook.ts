import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { ProblemError } from '../http/problem-error';

/** The first bytes of an .xlsx (ZIP) and an .xls (compound document) file. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const WORKER_HEAP_LIMIT_MB = 1024;
const WORKER_TIMEOUT_MS = 60_000;
const XLSX_PATH = createRequire(import.meta.url).resolve('@e965/xlsx');

/** Inline, so that the worker is the same in the TypeScript sources and in the bundle. */
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { read, utils } = require(workerData.xlsxPath);

  const workbook = read(Buffer.from(workerData.file), { dense: true, nodim: true });
  const sheets = workbook.SheetNames.map((name) => workbook.Sheets[name]);
  const csvTexts = sheets.filter((sheet) => sheet['!ref']).map((sheet) => {
    // A range from A1 keeps the sheet's row numbers.
    sheet['!ref'] = 'A1:' + sheet['!ref'].split(':').at(-1);
    return utils.sheet_to_csv(sheet, { rawNumbers: true });
  });
  parentPort.postMessage(csvTexts);
`;

export function isWorkbook(file: Buffer): boolean {
  return WORKBOOK_SIGNATURES.includes(file.toString('hex', 0, 4));
}

/** Returns each sheet as CSV. SheetJS parses synchronously, so it runs in a worker thread. */
export async function convertWorkbookToCsv(file: Buffer): Promise<string[]> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { file, xlsxPath: XLSX_PATH },
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
  });
  try {
    const [csvTexts] = await once(worker, 'message', {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    return csvTexts as string[];
  } catch (error) {
    throw new ProblemError(
      'import_file_invalid',
      `The workbook is unreadable (${(error as Error).message}). Save it as CSV and import that file`,
    );
  } finally {
    await worker.terminate();
  }
}
