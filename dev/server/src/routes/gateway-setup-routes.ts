// The pages and endpoints of the fake gateway that the phone reaches directly.
import { cardDetailsSchema, type CardRefusal } from '@gadeuk/contracts/payments';
import { uuidParamsSchema } from '@gadeuk/contracts/primitives';
import type { Api } from '@gadeuk/server/http/api';
import { createNotFoundError } from '@gadeuk/server/http/problem-error';
import type { SetupRequest } from '@gadeuk/server/modules/payments/payment-gateway';
import { generateDigits } from '@gadeuk/server/utils/secrets';
import { z } from 'zod';
import type { DevDependencies } from '../dev-dependencies';
import { findCardRefusal, getTestToken } from '../fakes/fake-payment-gateway-cards';
import { renderWalletPage, WALLET_LABELS } from './wallet-page';

const SETUP_EXPIRED: CardRefusal = { reason: 'setup_expired', message: '등록 시간이 지났습니다' };

export function registerGatewaySetupRoutes(
  server: Api,
  { paymentGateway, clock }: DevDependencies,
): void {
  function getWalletSetup(reference: string): SetupRequest {
    const setup = paymentGateway.findPendingSetup(reference);
    if (setup?.kind !== 'wallet') throw createNotFoundError('Wallet setup', reference);
    return setup;
  }

  server.post('/dev/gateway/setups/:id/card', {
    schema: { params: uuidParamsSchema, body: cardDetailsSchema },
    handler: ({ params, body: card }, reply) => {
      const setup = paymentGateway.findPendingSetup(params.id);
      if (setup?.kind !== 'card') return reply.code(422).send(SETUP_EXPIRED);
      const refusal = findCardRefusal(card, clock.getTime());
      if (refusal) return reply.code(422).send(refusal);

      const token = getTestToken(card.number);
      paymentGateway.completeSetup(setup, {
        token,
        label: '신한카드',
        last4: card.number.slice(-4),
      });
      return {};
    },
  });

  server.get('/dev/gateway/setups/:id/wallet', {
    schema: { params: uuidParamsSchema },
    handler: ({ params }, reply) => {
      getWalletSetup(params.id);
      return reply.type('text/html; charset=utf-8').send(renderWalletPage());
    },
  });

  server.get('/dev/gateway/setups/:id/wallet/approve', {
    schema: { params: uuidParamsSchema, querystring: z.object({ label: z.enum(WALLET_LABELS) }) },
    handler: ({ params, query: { label } }, reply) => {
      const setup = getWalletSetup(params.id);
      paymentGateway.completeSetup(setup, {
        token: 'tok_approve',
        label,
        last4: generateDigits(4),
      });
      return reply.redirect(`${setup.redirectUri}?status=completed`);
    },
  });

  server.get('/dev/gateway/setups/:id/wallet/cancel', {
    schema: { params: uuidParamsSchema },
    handler: ({ params }, reply) =>
      reply.redirect(`${getWalletSetup(params.id).redirectUri}?status=cancelled`),
  });
}
