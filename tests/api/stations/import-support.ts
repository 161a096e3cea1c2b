import type { TestServer } from '../../support/test-server';

export const IMPORT_PATH = '/operator/stations/import';

/** Imports a CSV file and returns the response body. */
export async function importLines(server: TestServer, lines: string[]) {
  return (await server.operator.post(IMPORT_PATH, Buffer.from(lines.join('\n')))).body;
}

/** In name order. */
export function listStoredStations(server: TestServer) {
  return server.database.selectFrom('stations').selectAll().orderBy('name').execute();
}
