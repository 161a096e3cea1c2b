import { z } from 'zod';
import { deviceValuesSchema } from '../device-values';
import { offlineCacheSchema } from '../offline-cache-schema';
import type { AppThunk, RootState } from '../root-reducer';
import type { EntryStorage } from './entry-storage';

const sessionSchema = z.object({ token: z.string().optional() });

export async function loadPersistedState(entryStorage: EntryStorage): Promise<Partial<RootState>> {
  const [session, deviceValues, offlineCache] = await Promise.all([
    entryStorage.readEntries(sessionSchema),
    entryStorage.readEntries(deviceValuesSchema),
    entryStorage.readEntries(offlineCacheSchema),
  ]);
  return { session, deviceValues, offlineCache };
}

/** Runs after every action. Await it before a request that must survive the app being killed. */
export function saveState(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { entryStorage }) => {
    const { session, deviceValues, offlineCache } = getState();
    return entryStorage.writeEntries({ token: session.token, ...deviceValues, ...offlineCache });
  };
}
