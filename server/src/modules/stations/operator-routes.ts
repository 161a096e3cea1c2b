import { importReportSchema, MAX_IMPORT_FILE_BYTES } from '@gadeuk/contracts/imports';
import {
  operatorStationSchema,
  operatorStationsQuerySchema,
  stationInputSchema,
  stationUpdateSchema,
} from '@gadeuk/contracts/operator-stations';
import {
  createListSchema,
  dryRunQuerySchema,
  slugParamsSchema,
} from '@gadeuk/contracts/primitives';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { importFileSchema } from '../../spreadsheet/import-file-schema';
import { importStations, openStationFile } from './import/import-stations';
import { getOperatorStation, listOperatorStations } from './station-queries';
import { saveStation, updateStation } from './station-updates';

export function registerOperatorStationRoutes(api: Api, { database, clock }: Dependencies): void {
  api.get('/operator/stations', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Search stations by name',
      querystring: operatorStationsQuerySchema,
      response: { 200: createListSchema(operatorStationSchema) },
    },
    handler: (request) => listOperatorStations(database, request.query),
  });

  api.get('/operator/stations/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Get a station',
      params: slugParamsSchema,
      response: { 200: operatorStationSchema },
    },
    handler: (request) => getOperatorStation(database, request.params.id),
  });

  api.put('/operator/stations/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Create or overwrite a station',
      params: slugParamsSchema,
      querystring: dryRunQuerySchema,
      body: stationInputSchema,
      response: { 200: operatorStationSchema },
    },
    handler: ({ params, query, body }) =>
      runTransaction(database, query, (transaction) =>
        saveStation(transaction, params.id, body, clock.getTime()),
      ),
  });

  api.patch('/operator/stations/:id', {
    config: { audience: 'operator' },
    schema: {
      summary: 'Change some fields or prices of a station',
      params: slugParamsSchema,
      querystring: dryRunQuerySchema,
      body: stationUpdateSchema,
      response: { 200: operatorStationSchema },
    },
    handler: ({ params, query, body }) =>
      runTransaction(database, query, (transaction) =>
        updateStation(transaction, params.id, body, clock.getTime()),
      ),
  });

  api.post('/operator/stations/import', {
    config: { audience: 'operator' },
    bodyLimit: MAX_IMPORT_FILE_BYTES,
    schema: {
      summary: 'Import stations and prices from a CSV, .xls or .xlsx file',
      consumes: ['application/octet-stream'],
      querystring: dryRunQuerySchema,
      body: importFileSchema,
      response: { 200: importReportSchema },
    },
    handler: async ({ query, body }) => {
      // Unpacking a workbook needs no lock, so it precedes the transaction.
      const stationFile = await openStationFile(body);
      return runTransaction(database, query, (transaction) =>
        importStations(transaction, stationFile, clock.getTime()),
      );
    },
  });
}
