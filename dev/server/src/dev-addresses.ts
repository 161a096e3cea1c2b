import { once } from 'node:events';
import { createServer } from 'node:net';
import { config as loadEnvironmentFile } from 'dotenv';
import { z } from 'zod';

export const DEFAULT_HOST = '127.0.0.1';

const portSchema = z.coerce
  .number('must be a port number from 1 to 65535')
  .int()
  .min(1)
  .max(65_535);

const addressesSchema = z.object({
  HOST: z
    .hostname('must be a host name or an IPv4 address')
    .refine(
      (host) => host !== '0.0.0.0',
      'must be an address that clients can reach, such as the LAN address',
    )
    .default(DEFAULT_HOST),
  PORT: portSchema.default(4000),
  PREVIEW_PORT: portSchema.default(8081),
});
type DevAddresses = z.infer<typeof addressesSchema>;

export function readAddressesOrExit(): DevAddresses {
  loadEnvironmentFile({ quiet: true });
  const { data, error } = addressesSchema.safeParse(process.env);
  if (data) return data;
  for (const { path, message } of error.issues) console.error(`${path.join('.')} ${message}`);
  process.exit(1);
}

export async function exitUnlessPortIsFree(
  addresses: DevAddresses,
  variableName: 'PORT' | 'PREVIEW_PORT',
): Promise<void> {
  const port = addresses[variableName];
  const server = createServer().listen(port, addresses.HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    console.error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to another port.`
        : `Cannot listen on ${addresses.HOST}:${port} (${code}). Check HOST and ${variableName}.`,
    );
    process.exit(1);
  }
  await once(server.close(), 'close');
}
