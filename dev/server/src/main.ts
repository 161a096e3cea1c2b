import { exitUnlessPortIsFree, readAddressesOrExit } from './dev-addresses';
import { exitUnlessPostgresIsReachable, getDevDatabaseUrl } from './dev-database';
import { DEV_OPERATOR_KEY } from './dev-operator-key';
import { startDevServer } from './start-dev-server';

await exitUnlessPostgresIsReachable();
const addresses = readAddressesOrExit();
await exitUnlessPortIsFree(addresses, 'PORT');

const { url } = await startDevServer({
  databaseUrl: getDevDatabaseUrl(),
  host: addresses.HOST,
  port: addresses.PORT,
  previewUrl: `http://${addresses.HOST}:${addresses.PREVIEW_PORT}`,
});

console.log(`Dev console:  ${url}/dev`);
console.log(`Operator CLI: API_URL=${url} OPERATOR_KEY=${DEV_OPERATOR_KEY}`);
