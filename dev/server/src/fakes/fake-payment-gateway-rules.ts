// How each request changes a ledger entry.
import {
  type AuthorizationRequest,
  type AuthorizationResult,
} from '@gadeuk/server/modules/payments/payment-gateway';
import { generateDigits } from '@gadeuk/server/utils/secrets';
import type { LedgerEntry } from './fake-payment-gateway-store';

/** The fields that change, or the reason for a refusal. */
export type LedgerDecision = { changes: Partial<LedgerEntry> } | { reason: string };

const APPROVED_TOKENS = ['tok_approve', 'tok_late_approval', 'tok_capture_retry'];

function decideAuthorization(token: string): AuthorizationResult {
  if (APPROVED_TOKENS.includes(token)) {
    return { status: 'authorized', approvalNumber: `3${generateDigits(7)}` };
  }
  if (token === 'tok_insufficient_funds') {
    return { status: 'declined', reason: 'insufficient_funds', message: '잔액이 부족합니다' };
  }
  return { status: 'declined', reason: 'card_declined', message: '카드사가 승인을 거절했습니다' };
}

export function buildLedgerEntry({
  reference,
  customerId,
  token,
  amount,
}: AuthorizationRequest): LedgerEntry {
  const authorization = decideAuthorization(token);
  return {
    reference,
    customerId,
    authorization,
    status: authorization.status,
    authorizedAmount: authorization.status === 'authorized' ? amount : 0,
    capturedAmount: 0,
    refundedAmount: 0,
    captureFailureCount: token === 'tok_capture_retry' ? 2 : 0,
  };
}

export function decideCapture(entry: LedgerEntry, amount: number): LedgerDecision {
  if (entry.status === 'captured' && entry.capturedAmount === amount) return { changes: {} };
  if (entry.status !== 'authorized') return { reason: `already_${entry.status}` };
  if (amount < 1 || amount > entry.authorizedAmount) return { reason: 'invalid_amount' };
  return { changes: { status: 'captured', capturedAmount: amount } };
}

export function decideVoid({ status }: LedgerEntry): LedgerDecision {
  if (status === 'captured') return { reason: 'already_captured' };
  return { changes: status === 'authorized' ? { status: 'voided' } : {} };
}

export function decideRefund({ status, capturedAmount }: LedgerEntry): LedgerDecision {
  if (status !== 'captured') return { reason: 'not_captured' };
  return { changes: { refundedAmount: capturedAmount } };
}
