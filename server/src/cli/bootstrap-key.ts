import { type CreatedOperatorKey, operatorKeyRequestSchema } from '@gadeuk/contracts/operators';
import { systemClock } from '../clock';
import { connectToDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { finishAuditEntry, startAuditEntry } from '../modules/operators/audit-log';
import { createOperatorKey } from '../modules/operators/operator-keys';
import { CliError } from './cli-error';
import { readVariables } from './variables';

/** Creates an operator key directly in the database, which it migrates first. */
export async function bootstrapOperatorKey(name: string): Promise<CreatedOperatorKey> {
  const { DATABASE_URL: databaseUrl } = readVariables('DATABASE_URL');
  const request = operatorKeyRequestSchema.safeParse({ name });
  if (!request.success) throw new CliError('usage', `name: ${request.error.issues[0]?.message}`);

  const database = connectToDatabase({ databaseUrl });
  try {
    await migrateDatabase(databaseUrl);
    return await database.transaction().execute(async (transaction) => {
      const createdAt = systemClock.getTime();
      const entryId = await startAuditEntry(transaction, {
        operatorKeyId: null,
        action: 'keys bootstrap',
        createdAt,
      });
      const operatorKey = await createOperatorKey(transaction, request.data.name, createdAt);
      await finishAuditEntry(transaction, entryId, { statusCode: 201, body: operatorKey });
      return operatorKey;
    });
  } catch (error) {
    throw new CliError('unavailable', 'Cannot create the key', { cause: error });
  } finally {
    await database.destroy();
  }
}
