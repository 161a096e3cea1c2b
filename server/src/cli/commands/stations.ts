import { FUEL_TYPES } from '@gadeuk/contracts/fuel';
import type { Option } from 'commander';
import type { Fields } from '../api-client';
import type { CommandGroup } from '../api-command';
import {
  createBooleanOption,
  createNumberOption,
  createTextOption,
  requireOption,
} from '../options';
import { createImportCommand } from './import-command';

function createIdentityOptions(): Option[] {
  return [
    createTextOption('--name <text>', "the station's name"),
    createTextOption('--brand <brand>', 'a code or a usual spelling, such as sk or GS칼텍스'),
    createTextOption('--address <text>', 'the road address'),
    createNumberOption('--lat <degrees>', 'latitude'),
    createNumberOption('--lng <degrees>', 'longitude'),
  ];
}

const DETAIL_OPTIONS = [
  ...FUEL_TYPES.map((fuelType) =>
    createNumberOption(`--${fuelType} <won>`, 'price per litre; 0 is "not sold"'),
  ),
  createNumberOption('--member-discount-per-litre <won>', "full members' discount"),
  createBooleanOption('--is-self', 'self-service'),
  createBooleanOption('--has-car-wash', 'redeems wash vouchers'),
  createBooleanOption('--is-suspended', 'a suspended station takes no new orders'),
  createTextOption('--business-number <text>', 'printed on receipts'),
  createTextOption('--external-id <id>', "its ID in imported files, such as Opinet's 고유번호"),
];

function buildStationBody({ gasoline, premium, diesel, lpg, ...fields }: Fields): Fields {
  const prices = { gasoline, premium, diesel, lpg };
  const hasPrice = Object.values(prices).some((price) => price !== undefined);
  return hasPrice ? { ...fields, prices } : fields;
}

export const stationsGroup: CommandGroup = {
  name: 'stations',
  description: 'Import, find and edit stations and their prices',
  commands: [
    createImportCommand({
      description: 'Import stations or prices from a CSV, .xls or .xlsx file',
      examples: ['stations.csv --dry-run', 'prices.xls --output rejected.csv'],
      route: 'POST /operator/stations/import',
    }),
    {
      usage: 'list',
      description: 'List stations',
      examples: ['-q 역삼'],
      route: 'GET /operator/stations',
      options: [createTextOption('-q <text>', 'part of the name')],
      columns: ['id', 'name', 'brand', 'address', 'prices', 'acceptsOrders'],
      isPaginated: true,
    },
    {
      usage: 'show <station-id>',
      description: 'Show a station',
      examples: ['yeoksam-1'],
      route: 'GET /operator/stations/:id',
    },
    {
      usage: 'put <station-id>',
      description: 'Create or replace a station; any price option replaces its whole price list',
      examples: [
        'yeoksam-1 --name 역삼셀프주유소 --brand sk --address "서울 강남구 테헤란로 212" --lat 37.5006 --lng 127.0364 --gasoline 1650',
      ],
      route: 'PUT /operator/stations/:id',
      options: [...createIdentityOptions().map(requireOption), ...DETAIL_OPTIONS],
      buildBody: buildStationBody,
    },
    {
      usage: 'update <station-id>',
      description: 'Change only the given prices or fields of a station',
      examples: ['yeoksam-1 --gasoline 1659 --diesel 1549', 'yeoksam-1 --is-suspended yes'],
      route: 'PATCH /operator/stations/:id',
      options: [...createIdentityOptions(), ...DETAIL_OPTIONS],
      buildBody: buildStationBody,
    },
  ],
};

export const posKeysGroup: CommandGroup = {
  name: 'pos-keys',
  description: 'Issue and revoke the keys that let stations take orders',
  commands: [
    {
      usage: 'create <station-id>',
      description: 'Issue a POS key, which is shown once',
      examples: ['yeoksam-1'],
      route: 'POST /operator/stations/:id/pos-keys',
    },
    {
      usage: 'create-missing',
      description: 'Issue a POS key to every station that has no active one',
      examples: ['--output pos-keys.csv'],
      route: 'POST /operator/pos-keys',
      csvExport: { field: 'items', columns: ['id', 'stationId', 'stationName', 'key'] },
    },
    {
      usage: 'list <station-id>',
      description: "List a station's POS keys",
      examples: ['yeoksam-1'],
      route: 'GET /operator/stations/:id/pos-keys',
    },
    {
      usage: 'revoke <station-id> <key-id>',
      description: 'Revoke a POS key',
      examples: ['yeoksam-1 KEY_ID'],
      route: 'DELETE /operator/stations/:id/pos-keys/:keyId',
    },
  ],
};
