import type { Settings, SettingsUpdate } from '@gadeuk/contracts/settings';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/problem-error';

export function getSettings(database: Database, userId: string): Promise<Settings> {
  return database
    .selectFrom('userSettings')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}

export function updateSettings(
  database: Database,
  userId: string,
  update: SettingsUpdate,
): Promise<Settings> {
  if (Object.keys(update).length === 0) return getSettings(database, userId);
  return database
    .updateTable('userSettings')
    .set(update)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}
