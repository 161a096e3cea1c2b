import type { Settings, SettingsUpdate } from '@gadeuk/contracts/settings';
import { settingsApi } from '@/store/endpoints/settings';
import type { QueryResult } from '@/store/query-result';
import { playHaptic } from '@/utils/haptics';
import { useCachedQuery } from './useCachedQuery';

interface SettingsEditor {
  /** Its data includes the update that is being saved. */
  settingsQuery: QueryResult<Settings>;
  updateSettings: (update: SettingsUpdate) => Promise<void>;
  /** The error of the last update, for `SettingsErrorBanner`. */
  saveError: unknown;
}

/** The offline cache stores only confirmed settings, so a failed update rolls back by itself. */
export function useUpdateSettings(): SettingsEditor {
  const query = useCachedQuery('settings');
  const [sendUpdate, { isLoading, originalArgs, error }] = settingsApi.useUpdateSettingsMutation();
  const data = query.data && isLoading ? { ...query.data, ...originalArgs } : query.data;

  async function updateSettings(update: SettingsUpdate): Promise<void> {
    const result = await sendUpdate(update);
    if (result.error) playHaptic('error');
  }

  return { settingsQuery: { ...query, data }, updateSettings, saveError: error };
}
