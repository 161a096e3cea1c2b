export interface ServerConfig {
  databaseUrl: string;
  /** The origin that phones and OAuth providers reach this server at. */
  publicUrl: string;
  /** The app URIs that a sign-in may return to. */
  redirectUris: string[];
  /** The key of every keyed hash: verification codes, card PINs and phone numbers. */
  hashSecret: string;
  gatewayTimeoutMs: number;
  supportPhone: string;
  supportEmail: string;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  /** Requests a minute, counted by each replica. */
  addressRateLimit: number;
  userRateLimit: number;
  /** A request gets 503 while this many queries wait for a database connection. */
  maxWaitingQueryCount: number;
  /** Whether the station and place indexes are built at the start, or by the first search. */
  preloadsSearchIndexes: boolean;
}
