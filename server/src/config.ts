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
}
