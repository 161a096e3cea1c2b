import { benefitsSchema, pointEntrySchema } from '@gadeuk/contracts/benefits';
import { createListSchema, pageQuerySchema } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { getBenefits } from './benefit-summary';
import { listPointEntries } from './point-ledger';

export function registerBenefitRoutes(api: Api, { database, clock }: Dependencies): void {
  api.get('/benefits', {
    config: { audience: 'user' },
    schema: {
      summary: 'Get the benefits that can be spent now',
      response: { 200: benefitsSchema },
    },
    handler: ({ userId }) => getBenefits(database, userId, clock.getTime()),
  });

  api.get('/points', {
    config: { audience: 'user' },
    schema: {
      summary: 'List point entries, newest first',
      querystring: pageQuerySchema,
      response: { 200: createListSchema(pointEntrySchema) },
    },
    handler: ({ userId, query }) => listPointEntries(database, userId, query.cursor),
  });
}
