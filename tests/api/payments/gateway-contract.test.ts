import type { PaymentGateway } from '@gadeuk/server/modules/payments/payment-gateway';
import { HttpPaymentGateway } from '@gadeuk/server/adapters/http-payment-gateway';
import { loseResponse } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import type { FakePaymentGateway } from '@gadeuk/dev-server/fakes/fake-payment-gateway';
import { beforeEach, describe, expect, it } from 'vitest';
import { BRIDGE_API_KEY, startGatewayBridge } from '../../support/gateway-bridge';
import { createMemoryGateway } from '../../support/memory-gateway';

const AUTHORIZATION = {
  reference: 'payment-1',
  customerId: 'user-1',
  token: 'tok_approve',
  amount: 50_000,
};
const SETUP = {
  reference: 'setup-1',
  customerId: 'user-1',
  kind: 'card',
  redirectUri: 'gadeuk://oauth',
} as const;
const SUCCEEDED = { status: 'succeeded' };

let fake: FakePaymentGateway;

beforeEach(() => {
  fake = createMemoryGateway();
});

async function createAdapter(options = {}) {
  const baseUrl = await startGatewayBridge(fake);
  return new HttpPaymentGateway({ baseUrl, apiKey: BRIDGE_API_KEY, timeoutMs: 30_000, ...options });
}

describe.each([
  ['FakePaymentGateway', async () => fake],
  ['HttpPaymentGateway', createAdapter],
])('%s', (_name, createGateway) => {
  let gateway: PaymentGateway;

  beforeEach(async () => {
    gateway = await createGateway();
  });

  async function registerCard() {
    await gateway.createSetup(SETUP);
    fake.completeSetup(SETUP, { token: 'tok_approve', label: '신한카드', last4: '4242' });
    return (await gateway.getSetup('setup-1')) as { token: string };
  }

  it('returns the URL of a new setup, which is pending', async () => {
    expect((await gateway.createSetup(SETUP)).url).toMatch(/^https:\/\/gateway\.example\//);
    expect(await gateway.getSetup('setup-1')).toEqual({
      status: 'pending',
      customerId: 'user-1',
      kind: 'card',
    });
  });

  it('authorizes the token of a completed setup', async () => {
    const { token } = await registerCard();

    expect(await gateway.authorizePayment({ ...AUTHORIZATION, token })).toMatchObject({
      status: 'authorized',
    });
  });

  it('declines a revoked token', async () => {
    const { token } = await registerCard();

    await gateway.revokeToken(token);

    expect(await gateway.authorizePayment({ ...AUTHORIZATION, token })).toMatchObject({
      status: 'declined',
    });
  });

  it('returns null for an unknown setup or payment', async () => {
    expect(await gateway.getSetup('unknown')).toBeNull();
    expect(await gateway.getPayment('unknown')).toBeNull();
  });

  it('returns the reason and the message of a decline', async () => {
    const result = await gateway.authorizePayment({
      ...AUTHORIZATION,
      token: 'tok_insufficient_funds',
    });

    expect(result).toEqual({
      status: 'declined',
      reason: 'insufficient_funds',
      message: '잔액이 부족합니다',
    });
  });

  it('returns the first result for a repeated reference', async () => {
    const first = await gateway.authorizePayment(AUTHORIZATION);

    expect(await gateway.authorizePayment(AUTHORIZATION)).toEqual(first);
  });

  it('rejects when a response is lost, although the call was applied', async () => {
    fake.faults.failNextCall('authorizePayment', loseResponse);

    await expect(gateway.authorizePayment(AUTHORIZATION)).rejects.toThrow();

    expect(await gateway.getPayment('payment-1')).toMatchObject({ status: 'authorized' });
  });

  it('refuses to void an unknown reference', async () => {
    expect(await gateway.voidPayment('unknown')).toEqual({
      status: 'refused',
      reason: 'unknown_reference',
    });
  });

  it('accepts a void of a declined payment', async () => {
    await gateway.authorizePayment({ ...AUTHORIZATION, token: 'tok_card_declined' });

    expect(await gateway.voidPayment('payment-1')).toEqual(SUCCEEDED);
  });

  describe('with an authorization of 50,000 won', () => {
    beforeEach(async () => {
      await gateway.authorizePayment(AUTHORIZATION);
    });

    it('captures a smaller amount once, however often it is repeated', async () => {
      await gateway.capturePayment('payment-1', 42_800);

      expect(await gateway.capturePayment('payment-1', 42_800)).toEqual(SUCCEEDED);
      expect(await gateway.getPayment('payment-1')).toEqual({
        reference: 'payment-1',
        status: 'captured',
        authorizedAmount: 50_000,
        capturedAmount: 42_800,
        refundedAmount: 0,
      });
    });

    it('refuses to capture more than that', async () => {
      expect((await gateway.capturePayment('payment-1', 50_001)).status).toBe('refused');
    });

    it('refuses a second capture of another amount', async () => {
      await gateway.capturePayment('payment-1', 42_800);

      expect((await gateway.capturePayment('payment-1', 1_000)).status).toBe('refused');
    });

    it('accepts a repeated void', async () => {
      await gateway.voidPayment('payment-1');

      expect(await gateway.voidPayment('payment-1')).toEqual(SUCCEEDED);
    });

    it('refuses a capture after a void', async () => {
      await gateway.voidPayment('payment-1');

      expect((await gateway.capturePayment('payment-1', 42_800)).status).toBe('refused');
    });

    it('refuses a void after a capture', async () => {
      await gateway.capturePayment('payment-1', 42_800);

      expect((await gateway.voidPayment('payment-1')).status).toBe('refused');
    });

    it('refuses a refund before a capture', async () => {
      expect((await gateway.refundPayment('payment-1')).status).toBe('refused');
    });

    it('refunds the captured amount once, however often it is repeated', async () => {
      await gateway.capturePayment('payment-1', 42_800);
      await gateway.refundPayment('payment-1');

      expect(await gateway.refundPayment('payment-1')).toEqual(SUCCEEDED);
      expect(await gateway.getPayment('payment-1')).toMatchObject({ refundedAmount: 42_800 });
    });
  });
});

describe('HttpPaymentGateway with a faulty bridge', () => {
  it('rejects after timeoutMs', async () => {
    const adapter = await createAdapter({ timeoutMs: 20 });
    void fake.faults.pauseNextCall('authorizePayment', 'before');

    await expect(adapter.authorizePayment(AUTHORIZATION)).rejects.toThrow(/timeout/);
  });

  it('rejects with the status when the API key is refused', async () => {
    const adapter = await createAdapter({ apiKey: 'wrong' });

    await expect(adapter.voidPayment('payment-1')).rejects.toThrow('status 401');
  });

  it('does not read the 404 of a wrong baseUrl as an unknown reference', async () => {
    const adapter = await createAdapter({ baseUrl: `${await startGatewayBridge(fake)}/wrong/` });

    await expect(adapter.getPayment('payment-1')).rejects.toThrow('status 404');
  });

  it('rejects an approval without an approval number', async () => {
    const adapter = await createAdapter();
    fake.faults.failNextCall('authorizePayment', async () => ({ status: 'authorized' }));

    await expect(adapter.authorizePayment(AUTHORIZATION)).rejects.toThrow('approvalNumber');
  });

  it('reports an unlisted decline reason as card_declined', async () => {
    const adapter = await createAdapter();
    fake.faults.failNextCall('authorizePayment', async () => ({
      status: 'declined',
      reason: 'E1234',
      message: '거절',
    }));

    expect(await adapter.authorizePayment(AUTHORIZATION)).toMatchObject({
      reason: 'card_declined',
    });
  });
});
