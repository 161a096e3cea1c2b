import { consentsRequestSchema, userSchema } from '@gadeuk/contracts/accounts';
import { settingsSchema, settingsUpdateSchema } from '@gadeuk/contracts/settings';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { updateConsents } from './consents';
import { getSettings, updateSettings } from './settings';
import { getUser, serializeUser } from './users';

export function registerProfileRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  api.get('/me', {
    config: { audience: 'user' },
    schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    handler: async (request) => serializeUser(await getUser(database, request.userId)),
  });

  api.put('/me/consents', {
    config: { audience: 'user' },
    schema: {
      summary: 'Grant or withdraw consents',
      body: consentsRequestSchema,
      response: { 200: userSchema },
    },
    handler: (request) => updateConsents(dependencies, request.userId, request.body),
  });

  api.get('/settings', {
    config: { audience: 'user' },
    schema: { summary: 'Get the settings', response: { 200: settingsSchema } },
    handler: (request) => getSettings(database, request.userId),
  });

  api.patch('/settings', {
    config: { audience: 'user' },
    schema: {
      summary: 'Change settings',
      body: settingsUpdateSchema,
      response: { 200: settingsSchema },
    },
    handler: (request) => updateSettings(database, request.userId, request.body),
  });
}
