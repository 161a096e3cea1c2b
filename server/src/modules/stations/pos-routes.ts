import { posPricesInputSchema, posPricesSchema } from '@gadeuk/contracts/operator-stations';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { completePriceList } from './station-prices';
import { updateStation } from './station-updates';

export function registerPosStationRoutes(api: Api, { database, clock }: Dependencies): void {
  api.put('/pos/prices', {
    config: { audience: 'pos' },
    schema: {
      summary: "Publish the station's whole price list",
      body: posPricesInputSchema,
      response: { 200: posPricesSchema },
    },
    handler: ({ stationId, body }) => {
      const update = { prices: completePriceList(body.prices) };
      return database
        .transaction()
        .execute((transaction) => updateStation(transaction, stationId, update, clock.getTime()));
    },
  });
}
