import { type GatewayPayment, gatewayPaymentSchema } from '@gadeuk/contracts/finance';
import { declineReasonSchema, paymentMethodKindSchema } from '@gadeuk/contracts/payments';
import { createTextSchema } from '@gadeuk/contracts/primitives';
import { z } from 'zod';
import type {
  AuthorizationRequest,
  AuthorizationResult,
  GatewaySetup,
  OperationResult,
  PaymentGateway,
  SetupRequest,
} from '../modules/payments/payment-gateway';

const textSchema = createTextSchema(1_000);

const setupOwnerSchema = z.object({ customerId: textSchema, kind: paymentMethodKindSchema });
const setupSchema = z.discriminatedUnion('status', [
  setupOwnerSchema.extend({ status: z.literal('pending') }),
  setupOwnerSchema.extend({
    status: z.literal('completed'),
    token: textSchema,
    label: textSchema,
    last4: z.string().max(4),
  }),
]);

const authorizationResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('authorized'), approvalNumber: textSchema }),
  z.object({
    status: z.literal('declined'),
    reason: declineReasonSchema.catch('card_declined'),
    message: textSchema,
  }),
]);

const operationResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded') }),
  z.object({ status: z.literal('refused'), reason: textSchema }),
]);

interface HttpPaymentGatewayOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs: number;
}

/** An HTTP client of an acquirer's bridge. docs/payment-gateway.md defines the contract. */
export class HttpPaymentGateway implements PaymentGateway {
  constructor(private readonly options: HttpPaymentGatewayOptions) {}

  createSetup(request: SetupRequest): Promise<{ url: string }> {
    return this.postJson(
      'setups/create',
      request,
      z.object({ url: z.url({ protocol: /^https?$/ }) }),
    );
  }

  getSetup(reference: string): Promise<GatewaySetup | null> {
    return this.postJson('setups/get', { reference }, setupSchema.nullable());
  }

  async revokeToken(token: string): Promise<void> {
    await this.postJson('tokens/revoke', { token }, z.object({}));
  }

  authorizePayment(request: AuthorizationRequest): Promise<AuthorizationResult> {
    return this.postJson('payments/authorize', request, authorizationResultSchema);
  }

  capturePayment(reference: string, amount: number): Promise<OperationResult> {
    return this.postJson('payments/capture', { reference, amount }, operationResultSchema);
  }

  voidPayment(reference: string): Promise<OperationResult> {
    return this.postJson('payments/void', { reference }, operationResultSchema);
  }

  refundPayment(reference: string): Promise<OperationResult> {
    return this.postJson('payments/refund', { reference }, operationResultSchema);
  }

  getPayment(reference: string): Promise<GatewayPayment | null> {
    return this.postJson('payments/get', { reference }, gatewayPaymentSchema.nullable());
  }

  /** Only a 200 is a result, so that a proxy's 404 is never read as an unknown reference. */
  private async postJson<Result>(
    path: string,
    body: object,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const { baseUrl, apiKey, timeoutMs } = this.options;
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status !== 200) {
      await response.body?.cancel();
      throw new Error(`The payment gateway answered ${path} with status ${response.status}`);
    }
    return resultSchema.parse(await response.json());
  }
}
