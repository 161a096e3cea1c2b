import { type FileHandle, open, readFile, rm, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { MAX_IMPORT_FILE_BYTES } from '@gadeuk/contracts/imports';
import { CliError } from './cli-error';

/** npm runs a script in the project's root, and puts the user's own directory in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export async function readImportFile(path: string): Promise<Buffer> {
  try {
    const { size } = await stat(path);
    if (size > MAX_IMPORT_FILE_BYTES) {
      throw new Error(
        `the file has ${size} bytes, and the limit is ${MAX_IMPORT_FILE_BYTES / 2 ** 20} MB`,
      );
    }
    return await readFile(path);
  } catch (error) {
    throw new CliError('usage', `Cannot read ${path}`, { cause: error });
  }
}

/** Only its owner can read the file, and an existing file is never replaced: it can contain keys. */
function createPrivateFile(path: string): Promise<FileHandle> {
  return open(path, 'wx', 0o600).catch((error) => {
    throw new CliError('usage', `Cannot create ${path}`, { cause: error });
  });
}

/**
 * Creates the file before it calls `fetchResponse`, so that a bad path cannot lose keys or PINs
 * that the server shows only once.
 */
export async function saveResponse<Body>(
  path: string,
  fetchResponse: () => Promise<Body>,
  formatContent: (body: Body) => string,
): Promise<Body> {
  const file = await createPrivateFile(path);
  try {
    const body = await fetchResponse().catch(async (error) => {
      await rm(path);
      throw error;
    });
    await file.writeFile(formatContent(body));
    return body;
  } finally {
    await file.close();
  }
}
