import { createRequire } from 'node:module';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from '@gadeuk/server/http/api';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../../public');
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve(
    'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2',
  ),
);

export async function registerAssetRoutes(server: Api): Promise<void> {
  await server.register(fastifyStatic, { root: PUBLIC_DIRECTORY, prefix: '/dev/assets/' });
  await server.register(fastifyStatic, {
    root: FONT_DIRECTORY,
    prefix: '/dev/fonts/',
    decorateReply: false,
  });
}
