import type { CommandGroup } from './api-command';
import { auditLogGroup, keysGroup, usersGroup } from './commands/administration';
import { cardProductsGroup, cardsGroup } from './commands/cards';
import { eventsGroup } from './commands/events';
import { ordersGroup, paymentsGroup, reportsGroup } from './commands/finance';
import { couponsGroup, pointsGroup, washCouponsGroup } from './commands/grants';
import { placesGroup } from './commands/places';
import { posKeysGroup, stationsGroup } from './commands/stations';

export const COMMAND_GROUPS: CommandGroup[] = [
  stationsGroup,
  posKeysGroup,
  placesGroup,
  couponsGroup,
  washCouponsGroup,
  pointsGroup,
  cardProductsGroup,
  cardsGroup,
  eventsGroup,
  usersGroup,
  paymentsGroup,
  ordersGroup,
  reportsGroup,
  keysGroup,
  auditLogGroup,
];
