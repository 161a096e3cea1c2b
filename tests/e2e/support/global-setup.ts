import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import { exitUnlessPostgresIsReachable } from '@gadeuk/dev-server/dev-database';
import Fastify from 'fastify';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/mobile/dist');

/** Exports and serves the preview, unless `PREVIEW_URL` names one that `npm run dev` serves. */
export default async function servePreview() {
  await exitUnlessPostgresIsReachable();
  if (process.env.PREVIEW_URL) return;

  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.dirname(EXPORT_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
