export interface AuthorizationRequest {
  /** Our payment ID. The gateway answers a repeated reference with its first result. */
  reference: string;
  token: string;
  amount: number;
}

export type AuthorizationResult =
  | { status: 'authorized'; approvalNumber: string }
  | { status: 'declined'; reason: string; message: string };

/** A rejected call has an unknown outcome: the gateway may have applied it. */
export interface PaymentGateway {
  authorizePayment(request: AuthorizationRequest): Promise<AuthorizationResult>;
}
