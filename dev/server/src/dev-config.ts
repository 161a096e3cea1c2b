import type { ServerConfig } from '@gadeuk/server/config';

/** Every client shares one address and one busy machine, so the dev server refuses no load. */
const UNLIMITED = Number.MAX_SAFE_INTEGER;

export function buildDevConfig(
  overrides: Pick<ServerConfig, 'databaseUrl' | 'publicUrl'> & Partial<ServerConfig>,
): ServerConfig {
  return {
    // The browser preview cannot receive a custom scheme, so it returns to a page of the dev server.
    redirectUris: ['gadeuk://oauth', `${overrides.publicUrl}/dev/auth-return`],
    hashSecret: 'dev-hash-secret',
    gatewayTimeoutMs: 8_000,
    supportPhone: '1588-0000',
    supportEmail: 'help@gadeuk.example',
    trustedProxies: [],
    addressRateLimit: UNLIMITED,
    userRateLimit: UNLIMITED,
    maxWaitingQueryCount: UNLIMITED,
    // Each test starts a server, and few tests search.
    preloadsSearchIndexes: false,
    ...overrides,
  };
}
