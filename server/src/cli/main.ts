import { CommanderError } from 'commander';
import { config as loadEnvironmentFile } from 'dotenv';
import { formatErrorChain } from '../utils/format-error-chain';
import { CliError, EXIT_CODES } from './cli-error';
import { createProgram } from './create-program';

// EPIPE means that a reader such as `head` has all the output that it needs.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  loadEnvironmentFile({ quiet: true });
  await createProgram().parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    // Commander has printed its help or its error.
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
  } else if (error instanceof CliError) {
    console.error(`error: ${formatErrorChain(error)}`);
    process.exitCode = EXIT_CODES[error.kind];
  } else {
    throw error;
  }
}
