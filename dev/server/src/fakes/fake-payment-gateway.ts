import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { type GatewayPayment, gatewayPaymentSchema } from '@gadeuk/contracts/finance';
import type { ServerConfig } from '@gadeuk/server/config';
import {
  type AuthorizationRequest,
  type AuthorizationResult,
  type GatewaySetup,
  type OperationResult,
  type PaymentGateway,
  type SetupRequest,
  UNKNOWN_REFERENCE,
} from '@gadeuk/server/modules/payments/payment-gateway';
import type { TestToken } from './fake-payment-gateway-cards';
import { GatewayFaults } from './fake-payment-gateway-faults';
import {
  buildLedgerEntry,
  decideCapture,
  decideRefund,
  decideVoid,
  type LedgerDecision,
} from './fake-payment-gateway-rules';
import type { GatewayStore, LedgerEntry } from './fake-payment-gateway-store';

interface FakePaymentGatewayOptions {
  store: GatewayStore;
  config: Pick<ServerConfig, 'publicUrl' | 'gatewayTimeoutMs'>;
}

interface RegisteredMethod {
  token: string;
  label: string;
  last4: string;
}

type CapturedPayment = Pick<
  LedgerEntry,
  'reference' | 'customerId' | 'authorizedAmount' | 'capturedAmount'
>;

/** A token determines its payments' outcomes. A setup issues `<test token>.<unique suffix>`. */
export class FakePaymentGateway implements PaymentGateway {
  readonly faults = new GatewayFaults();
  readonly revokedTokens: string[] = [];
  private readonly setups = new Map<string, SetupRequest & { method?: RegisteredMethod }>();
  private readonly store: GatewayStore;
  private readonly config: FakePaymentGatewayOptions['config'];

  constructor({ store, config }: FakePaymentGatewayOptions) {
    this.store = store;
    this.config = config;
  }

  createSetup(request: SetupRequest): Promise<{ url: string }> {
    return this.faults.runCall('createSetup', async () => {
      this.setups.set(request.reference, request);
      return {
        url: `${this.config.publicUrl}/dev/gateway/setups/${request.reference}/${request.kind}`,
      };
    });
  }

  getSetup(reference: string): Promise<GatewaySetup | null> {
    return this.faults.runCall('getSetup', async () => {
      const setup = this.setups.get(reference);
      if (!setup) return null;
      const { customerId, kind, method } = setup;
      if (!method) return { status: 'pending', customerId, kind };
      return { status: 'completed', customerId, kind, ...method };
    });
  }

  revokeToken(token: string): Promise<void> {
    return this.faults.runCall('revokeToken', async () => {
      this.revokedTokens.push(token);
    });
  }

  authorizePayment(request: AuthorizationRequest): Promise<AuthorizationResult> {
    return this.faults.runCall('authorizePayment', async () => {
      const token = this.resolveTestToken(request.token);
      if (token === 'tok_timeout') return this.timeOutCall();
      await this.store.insertEntries([buildLedgerEntry({ ...request, token })]);
      if (token === 'tok_late_approval') return this.timeOutCall();
      return (await this.store.getEntry(request.reference))!.authorization;
    });
  }

  capturePayment(reference: string, amount: number): Promise<OperationResult> {
    return this.faults.runCall('capturePayment', async () => {
      const entry = await this.store.getEntry(reference);
      if (entry?.captureFailureCount) {
        const captureFailureCount = entry.captureFailureCount - 1;
        await this.store.replaceEntry(entry, { ...entry, captureFailureCount });
        throw new Error(`The capture of ${reference} failed, as tok_capture_retry specifies`);
      }
      return this.applyDecision(reference, (current) => decideCapture(current, amount));
    });
  }

  voidPayment(reference: string): Promise<OperationResult> {
    return this.faults.runCall('voidPayment', () => this.applyDecision(reference, decideVoid));
  }

  refundPayment(reference: string): Promise<OperationResult> {
    return this.faults.runCall('refundPayment', () => this.applyDecision(reference, decideRefund));
  }

  getPayment(reference: string): Promise<GatewayPayment | null> {
    return this.faults.runCall('getPayment', async () => {
      const entry = await this.store.getEntry(reference);
      return entry ? gatewayPaymentSchema.parse(entry) : null;
    });
  }

  /** Oldest first. */
  async listPayments(customerId?: string): Promise<GatewayPayment[]> {
    return gatewayPaymentSchema.array().parse(await this.store.listEntries(customerId));
  }

  /** For orders that were inserted by SQL, so that they can be refunded. */
  recordCapturedPayments(payments: CapturedPayment[]): Promise<void> {
    return this.store.insertEntries(
      payments.map(({ reference, customerId, authorizedAmount: amount, capturedAmount }) => ({
        ...buildLedgerEntry({ reference, customerId, amount, token: 'tok_approve' }),
        status: 'captured',
        capturedAmount,
      })),
    );
  }

  findPendingSetup(reference: string): SetupRequest | undefined {
    const setup = this.setups.get(reference);
    return setup?.method ? undefined : setup;
  }

  completeSetup(setup: SetupRequest, method: RegisteredMethod & { token: TestToken }): void {
    const token = `${method.token}.${randomUUID()}`;
    this.setups.set(setup.reference, { ...setup, method: { ...method, token } });
  }

  /** A bare test token is shared by many users, so revoking it has no effect. */
  private resolveTestToken(token: string): string {
    const [testToken = '', suffix] = token.split('.');
    return suffix && this.revokedTokens.includes(token) ? 'tok_card_declined' : testToken;
  }

  private async timeOutCall(): Promise<never> {
    await setTimeout(this.config.gatewayTimeoutMs);
    throw new Error(`The gateway did not respond within ${this.config.gatewayTimeoutMs} ms`);
  }

  private async applyDecision(
    reference: string,
    decideChange: (entry: LedgerEntry) => LedgerDecision,
  ): Promise<OperationResult> {
    const entry = await this.store.getEntry(reference);
    if (!entry) return { status: 'refused', reason: UNKNOWN_REFERENCE };
    const decision = decideChange(entry);
    if ('reason' in decision) return { status: 'refused', reason: decision.reason };
    const isReplaced = await this.store.replaceEntry(entry, { ...entry, ...decision.changes });
    return isReplaced ? { status: 'succeeded' } : this.applyDecision(reference, decideChange);
  }
}
