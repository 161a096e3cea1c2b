import type { Settings, SettingsUpdate } from '@gadeuk/contracts/settings';
import { api } from '../api';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({ query: () => '/settings' }),
    updateSettings: build.mutation<Settings, SettingsUpdate>({
      query: (body) => ({ url: '/settings', method: 'PATCH', body }),
    }),
  }),
});
