import { PROVIDERS } from '@gadeuk/contracts/accounts';
import type { ServerConfig } from '@gadeuk/server/config';
import { connectToDatabase } from '@gadeuk/server/database/connection';
import type { Dependencies } from '@gadeuk/server/dependencies';
import { createLogger } from '@gadeuk/server/logger';
import { FakeClock } from './fakes/fake-clock';
import { FakeOAuthProvider } from './fakes/fake-oauth-provider';
import { FakePaymentGateway } from './fakes/fake-payment-gateway';
import { PostgresGatewayStore } from './fakes/fake-payment-gateway-store';
import { FakePurchaseVerifier } from './fakes/fake-purchase-verifier';
import { FakeSmsGateway } from './fakes/fake-sms-gateway';

export interface DevDependencies extends Dependencies {
  clock: FakeClock;
  paymentGateway: FakePaymentGateway;
  smsGateway: FakeSmsGateway;
  purchaseVerifier: FakePurchaseVerifier;
}

export function createDevDependencies(config: ServerConfig): DevDependencies {
  const database = connectToDatabase(config);
  return {
    config,
    database,
    logger: createLogger('warn'),
    clock: new FakeClock(),
    paymentGateway: new FakePaymentGateway({ store: new PostgresGatewayStore(database), config }),
    smsGateway: new FakeSmsGateway(),
    purchaseVerifier: new FakePurchaseVerifier(),
    oauthProviders: Object.fromEntries(
      PROVIDERS.map((provider) => [provider, new FakeOAuthProvider(provider)]),
    ),
  };
}
