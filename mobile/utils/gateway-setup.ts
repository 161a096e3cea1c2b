// The phone's own part of a payment setup. It bypasses the store, whose actions can be inspected.
import {
  type CardDetails,
  type CardRefusalReason,
  cardRefusalSchema,
} from '@gadeuk/contracts/payments';
import type { AuthSession } from '@/services/auth-session';

const GATEWAY_TIMEOUT_MS = 15_000;

export type GatewaySetupFailure = CardRefusalReason | 'gateway_unreachable' | 'cancelled';
export type GatewaySetupResult = 'completed' | GatewaySetupFailure;

/** Posts the card to the gateway's `url`, without the session token. */
export async function submitCardDetails(
  fetchFunction: typeof fetch,
  url: string,
  cardDetails: CardDetails,
): Promise<GatewaySetupResult> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), GATEWAY_TIMEOUT_MS);
  try {
    const response = await fetchFunction(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(cardDetails),
      signal: controller.signal,
    });
    return response.ok ? 'completed' : cardRefusalSchema.parse(await response.json()).reason;
  } catch {
    return 'gateway_unreachable';
  } finally {
    clearTimeout(timeout);
  }
}

export async function approveWallet(
  authSession: AuthSession,
  url: string,
): Promise<GatewaySetupResult> {
  const redirectUrl = await authSession.openPage(url);
  const status = redirectUrl && new URL(redirectUrl).searchParams.get('status');
  return status === 'completed' ? 'completed' : 'cancelled';
}
