import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const { resolve: resolveModule } = createRequire(import.meta.url);
const NODE_ARGUMENTS = ['--import', resolveModule('tsx'), resolveModule('@gadeuk/server/cli/main')];

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'gadeuk-cli-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Runs the CLI with only the given variables, in a directory that has no .env file. */
export function runCli(commandLine: string, variables: Record<string, string>) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [...NODE_ARGUMENTS, ...commandLine.split(' ')],
      { cwd: import.meta.dirname, env: variables },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
