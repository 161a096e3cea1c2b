// Runs first in `npm test`, so that a missing prerequisite is reported within seconds.
import { exitUnlessPostgresIsReachable } from '@gadeuk/dev-server/dev-database';
import { findChromiumPath } from './find-chromium';

await exitUnlessPostgresIsReachable();
if (!findChromiumPath()) {
  console.error('Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
