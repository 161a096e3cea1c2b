import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/native');

const STORE_BUILD_VARIABLES = {
  NODE_ENV: 'production',
  API_URL: 'https://api.gadeuk.example',
  BUILD_NUMBER: '42',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs a script of an installed package with the variables of a store build. Returns its output. */
export async function runPackageScript(
  scriptPath: string,
  scriptArguments: string[],
  projectDirectory = APP_DIRECTORY,
) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'node_modules', scriptPath), ...scriptArguments],
    { cwd: projectDirectory, env: { ...process.env, ...STORE_BUILD_VARIABLES } },
  );
  return stdout;
}
