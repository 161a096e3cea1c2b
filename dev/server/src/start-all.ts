// `npm run dev`: runs the dev server and the Expo CLI, and ends both when either one exits.
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DEFAULT_HOST, exitUnlessPortIsFree, readAddressesOrExit } from './dev-addresses';
import { exitUnlessPostgresIsReachable } from './dev-database';

const EXPO_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/');
const EXPO_CLI_PATH = createRequire(EXPO_PROJECT_DIRECTORY).resolve('expo/bin/cli');

await exitUnlessPostgresIsReachable();
const addresses = readAddressesOrExit();
await exitUnlessPortIsFree(addresses, 'PORT');
await exitUnlessPortIsFree(addresses, 'PREVIEW_PORT');

const hostFlag = addresses.HOST === DEFAULT_HOST ? '--localhost' : '--lan';
const expoArguments = ['start', '--dev-client', hostFlag, '--port', String(addresses.PREVIEW_PORT)];

const childProcesses = {
  'The dev server': fork(path.join(import.meta.dirname, 'main.ts')),
  Expo: fork(EXPO_CLI_PATH, expoArguments, {
    cwd: EXPO_PROJECT_DIRECTORY,
    // Without this, Expo and its workers would inherit the tsx loader.
    execArgv: [],
    env: {
      ...process.env,
      API_URL: `http://${addresses.HOST}:${addresses.PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: addresses.HOST,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
    },
  }),
};

function stopChildProcesses(): void {
  for (const childProcess of Object.values(childProcesses)) childProcess.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildProcesses);

for (const [name, childProcess] of Object.entries(childProcesses)) {
  childProcess.on('exit', (exitCode, signal) => {
    if (!childProcess.killed && exitCode !== 0) {
      console.error(`${name} exited with ${signal ?? `code ${exitCode}`}.`);
      process.exitCode = 1;
    }
    stopChildProcesses();
  });
}
