import { HttpPaymentGateway } from './adapters/http-payment-gateway';
import { KannelSmsGateway } from './adapters/kannel-sms-gateway';
import { createOAuthProviders } from './adapters/oauth/create-oauth-providers';
import { unavailablePurchaseVerifier } from './adapters/unavailable-purchase-verifier';
import { systemClock } from './clock';
import type { ServerConfig } from './config';
import { connectToDatabase } from './database/connection';
import type { Dependencies } from './dependencies';
import type { Environment } from './environment';
import { createLogger } from './logger';

const STATEMENT_TIMEOUT_MS = 10_000;

function buildServerConfig(environment: Environment): ServerConfig {
  return {
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL,
    redirectUris: environment.REDIRECT_URIS,
    hashSecret: environment.HASH_SECRET,
    gatewayTimeoutMs: environment.PAYMENT_GATEWAY_TIMEOUT_MS,
    supportPhone: environment.SUPPORT_PHONE,
    supportEmail: environment.SUPPORT_EMAIL,
    trustedProxies: environment.TRUSTED_PROXIES,
    addressRateLimit: environment.ADDRESS_RATE_LIMIT,
    userRateLimit: environment.USER_RATE_LIMIT,
    maxWaitingQueryCount: environment.MAX_WAITING_QUERIES,
    preloadsSearchIndexes: true,
  };
}

export function createProductionDependencies(environment: Environment): Dependencies {
  return {
    config: buildServerConfig(environment),
    database: connectToDatabase({
      databaseUrl: environment.DATABASE_URL,
      poolSize: environment.DATABASE_POOL_SIZE,
      statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    }),
    logger: createLogger(environment.LOG_LEVEL),
    clock: systemClock,
    paymentGateway: new HttpPaymentGateway({
      baseUrl: environment.PAYMENT_GATEWAY_URL,
      apiKey: environment.PAYMENT_GATEWAY_API_KEY,
      timeoutMs: environment.PAYMENT_GATEWAY_TIMEOUT_MS,
    }),
    smsGateway: new KannelSmsGateway({
      url: environment.KANNEL_URL,
      username: environment.KANNEL_USERNAME,
      password: environment.KANNEL_PASSWORD,
      sender: environment.KANNEL_SENDER,
    }),
    oauthProviders: createOAuthProviders(environment.oauthCredentials, {
      facebookApiVersion: environment.FACEBOOK_API_VERSION,
    }),
    purchaseVerifier: unavailablePurchaseVerifier,
  };
}
