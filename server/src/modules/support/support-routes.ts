import { supportInfoSchema } from '@gadeuk/contracts/support';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { getSupportStatus, SUPPORT_HOURS } from './support-hours';

export function registerSupportRoutes(api: Api, { clock, config }: Dependencies): void {
  api.get('/support', {
    config: { audience: 'public' },
    schema: { summary: 'Get the support hours and contacts', response: { 200: supportInfoSchema } },
    handler: () => ({
      hours: SUPPORT_HOURS,
      ...getSupportStatus(clock.getTime()),
      phone: config.supportPhone,
      email: config.supportEmail,
    }),
  });
}
