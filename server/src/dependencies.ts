import type { Provider } from '@gadeuk/contracts/accounts';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import type { OAuthProvider } from './modules/accounts/oauth-provider';
import type { SmsGateway } from './modules/accounts/sms-gateway';
import type { PurchaseVerifier } from './modules/cards/purchase-verifier';
import type { PaymentGateway } from './modules/payments/payment-gateway';

/** Everything that an entry point hands to the API and the worker. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  paymentGateway: PaymentGateway;
  smsGateway: SmsGateway;
  /** A provider without credentials is absent. */
  oauthProviders: Partial<Record<Provider, OAuthProvider>>;
  purchaseVerifier: PurchaseVerifier;
  logger: FastifyBaseLogger;
  config: ServerConfig;
}
