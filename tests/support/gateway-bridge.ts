import type {
  AuthorizationRequest,
  PaymentGateway,
  SetupRequest,
} from '@gadeuk/server/modules/payments/payment-gateway';
import Fastify from 'fastify';
import { onTestFinished } from 'vitest';

export const BRIDGE_API_KEY = 'bridge-key';

/** Serves `gateway` over the HTTP contract of docs/payment-gateway.md until the test ends. */
export async function startGatewayBridge(gateway: PaymentGateway) {
  const operations: Record<
    string,
    (body: AuthorizationRequest & SetupRequest) => Promise<unknown>
  > = {
    'setups/create': (body) => gateway.createSetup(body),
    'setups/get': ({ reference }) => gateway.getSetup(reference),
    'tokens/revoke': ({ token }) => gateway.revokeToken(token).then(() => ({})),
    'payments/authorize': (body) => gateway.authorizePayment(body),
    'payments/capture': ({ reference, amount }) => gateway.capturePayment(reference, amount),
    'payments/void': ({ reference }) => gateway.voidPayment(reference),
    'payments/refund': ({ reference }) => gateway.refundPayment(reference),
    'payments/get': ({ reference }) => gateway.getPayment(reference),
  };

  const bridge = Fastify({ forceCloseConnections: true });
  for (const [path, runOperation] of Object.entries(operations)) {
    bridge.post<{ Body: AuthorizationRequest & SetupRequest }>(`/v1/${path}`, (request, reply) =>
      request.headers.authorization === `Bearer ${BRIDGE_API_KEY}`
        ? runOperation(request.body)
        : reply.code(401).send(),
    );
  }
  onTestFinished(() => bridge.close());
  return `${await bridge.listen({ host: '127.0.0.1', port: 0 })}/v1`;
}
