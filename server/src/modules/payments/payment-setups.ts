// The gateway stores a setup's state. Its reference becomes the ID of the payment method.
import { randomUUID } from 'node:crypto';
import type {
  PaymentMethod,
  PaymentMethodRequest,
  PaymentSetup,
  PaymentSetupRequest,
} from '@gadeuk/contracts/payments';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { assertAllowedRedirectUri } from '../accounts/redirect-uris';
import { assertRequiredConsents, getUser } from '../accounts/users';
import { requireGatewayResponse } from './gateway-availability';
import { addPaymentMethod } from './payment-methods';

export async function createPaymentSetup(
  { database, config, logger, paymentGateway }: Dependencies,
  userId: string,
  { kind, redirectUri = config.redirectUris[0] ?? '' }: PaymentSetupRequest,
): Promise<PaymentSetup> {
  assertAllowedRedirectUri(config, redirectUri);
  assertRequiredConsents(await getUser(database, userId));

  const id = randomUUID();
  const { url } = await requireGatewayResponse(
    logger,
    paymentGateway.createSetup({ reference: id, customerId: userId, kind, redirectUri }),
  );
  return { id, kind, url };
}

export async function completePaymentSetup(
  { database, clock, logger, paymentGateway }: Dependencies,
  userId: string,
  { setupId, isDefault = false }: PaymentMethodRequest,
): Promise<PaymentMethod> {
  assertRequiredConsents(await getUser(database, userId));
  const setup = await requireGatewayResponse(logger, paymentGateway.getSetup(setupId));
  if (setup?.customerId !== userId) throw createNotFoundError('Setup', setupId);
  if (setup.status !== 'completed') {
    throw new ProblemError('payment_setup_incomplete', `Setup ${setupId} is ${setup.status}`);
  }

  const { kind, token, label, last4 } = setup;
  const createdAt = clock.getTime();
  return addPaymentMethod(database, {
    id: setupId,
    userId,
    kind,
    token,
    label,
    last4,
    isDefault,
    createdAt,
  });
}
