import type { GatewayPayment } from '@gadeuk/contracts/finance';
import type { DeclineReason, PaymentMethodKind } from '@gadeuk/contracts/payments';

export interface SetupRequest {
  reference: string;
  customerId: string;
  kind: PaymentMethodKind;
  /** Where a wallet's page redirects to when the user is done. */
  redirectUri: string;
}

export type GatewaySetup = { customerId: string; kind: PaymentMethodKind } & (
  { status: 'pending' } | { status: 'completed'; token: string; label: string; last4: string }
);

export interface AuthorizationRequest {
  /** Our payment ID. The gateway answers a repeated reference with its first result. */
  reference: string;
  customerId: string;
  token: string;
  amount: number;
}

export type AuthorizationResult =
  | { status: 'authorized'; approvalNumber: string }
  | { status: 'declined'; reason: DeclineReason; message: string };

/** The `reason` of a refusal for a reference that the gateway has not received, or not yet. */
export const UNKNOWN_REFERENCE = 'unknown_reference';

/** Repeating a request that succeeded succeeds again and changes nothing. */
export type OperationResult = { status: 'succeeded' } | { status: 'refused'; reason: string };

/**
 * Every call settles within `gatewayTimeoutMs`. A rejected call has an unknown outcome: the
 * gateway may have applied it. docs/payment-gateway.md has the full contract.
 */
export interface PaymentGateway {
  createSetup(request: SetupRequest): Promise<{ url: string }>;
  getSetup(reference: string): Promise<GatewaySetup | null>;
  revokeToken(token: string): Promise<void>;
  authorizePayment(request: AuthorizationRequest): Promise<AuthorizationResult>;
  /** Charges `amount` and releases the rest of the authorization. */
  capturePayment(reference: string, amount: number): Promise<OperationResult>;
  voidPayment(reference: string): Promise<OperationResult>;
  /** Returns the whole captured amount. */
  refundPayment(reference: string): Promise<OperationResult>;
  getPayment(reference: string): Promise<GatewayPayment | null>;
}
