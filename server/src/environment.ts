import { type Provider, PROVIDERS } from '@gadeuk/contracts/accounts';
import { z } from 'zod';

type Variables = Record<string, string | undefined>;

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  const message = `must be an integer from ${min} to ${max}`;
  return z.string().transform(Number).pipe(z.int(message).min(min, message).max(max, message));
}

function createCommaSeparatedSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: baseUrlSchema,
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  PAYMENT_GATEWAY_URL: baseUrlSchema,
  PAYMENT_GATEWAY_API_KEY: z.string(),
  KANNEL_URL: httpUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  KANNEL_SENDER: z.string(),
  SUPPORT_PHONE: z.string(),
  SUPPORT_EMAIL: z.email('must be an email address'),

  SERVER_ROLE: z.enum(['all', 'api', 'worker'], 'must be all, api or worker').default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(1, 65_535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  REDIRECT_URIS: createCommaSeparatedSchema(z.url('must list URIs')).default(['gadeuk://oauth']),
  TRUSTED_PROXIES: createCommaSeparatedSchema(proxyAddressSchema).default([]),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1_000).default(10),
  MAX_WAITING_QUERIES: createIntegerSchema(1, 1_000_000).default(200),
  ADDRESS_RATE_LIMIT: createIntegerSchema(1, 1_000_000_000).default(30_000),
  USER_RATE_LIMIT: createIntegerSchema(1, 1_000_000_000).default(600),
  // A pending payment is voided after 60 s, so the gateway must time out well before that.
  PAYMENT_GATEWAY_TIMEOUT_MS: createIntegerSchema(100, 20_000).default(8_000),
  FACEBOOK_API_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/, 'must be a version such as v26.0')
    .optional(),
});

type OAuthCredentials = Partial<Record<Provider, { clientId: string; clientSecret: string }>>;

export type Environment = z.infer<typeof environmentSchema> & {
  oauthCredentials: OAuthCredentials;
};

/** A provider has both of its variables, or neither. */
function parseOAuthCredentials(variables: Variables): {
  oauthCredentials: OAuthCredentials;
  problems: string[];
} {
  const oauthCredentials: OAuthCredentials = {};
  const problems: string[] = [];
  for (const provider of PROVIDERS) {
    const idName = `${provider.toUpperCase()}_CLIENT_ID`;
    const secretName = `${provider.toUpperCase()}_CLIENT_SECRET`;
    const { [idName]: clientId, [secretName]: clientSecret } = variables;
    if (clientId && clientSecret) oauthCredentials[provider] = { clientId, clientSecret };
    else if (clientId) problems.push(`${secretName} is required with ${idName}`);
    else if (clientSecret) problems.push(`${idName} is required with ${secretName}`);
  }
  return { oauthCredentials, problems };
}

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseEnvironment(rawVariables: Variables): Environment {
  // An empty variable counts as unset, as in a copy of .env.example.
  const variables: Variables = Object.fromEntries(
    Object.entries(rawVariables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  const { oauthCredentials, problems: oauthProblems } = parseOAuthCredentials(variables);
  if (data && oauthProblems.length === 0) return { ...data, oauthCredentials };

  const schemaProblems = (error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${variables[name] === undefined ? 'is required' : message}`;
  });
  const lines = [
    'The configuration is invalid (see .env.example):',
    ...schemaProblems,
    ...oauthProblems,
  ];
  throw new Error(lines.join('\n  '));
}
