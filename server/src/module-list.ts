import { accountDeletionModule } from './modules/account-deletion/module';
import { accountsModule } from './modules/accounts/module';
import { benefitsModule } from './modules/benefits/module';
import { carWashModule } from './modules/car-wash/module';
import { cardsModule } from './modules/cards/module';
import { eventsModule } from './modules/events/module';
import { notificationsModule } from './modules/notifications/module';
import { operatorsModule } from './modules/operators/module';
import { ordersModule } from './modules/orders/module';
import { paymentsModule } from './modules/payments/module';
import { placesModule } from './modules/places/module';
import { stationSearchModule } from './modules/station-search/module';
import { stationsModule } from './modules/stations/module';
import { supportModule } from './modules/support/module';
import type { ServerModule } from './server-module';

export const SERVER_MODULES: ServerModule[] = [
  operatorsModule,
  accountsModule,
  notificationsModule,
  paymentsModule,
  stationsModule,
  placesModule,
  carWashModule,
  cardsModule,
  benefitsModule,
  eventsModule,
  ordersModule,
  stationSearchModule,
  accountDeletionModule,
  supportModule,
];
