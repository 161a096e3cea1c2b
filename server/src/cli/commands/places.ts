import type { CommandGroup } from '../api-command';
import { createImportCommand } from './import-command';

export const placesGroup: CommandGroup = {
  name: 'places',
  description: "Extend the map's place search",
  commands: [
    createImportCommand({
      description: 'Import place names and coordinates from a CSV, .xls or .xlsx file',
      examples: ['subway-stations.csv'],
      route: 'POST /operator/places/import',
    }),
  ],
};
