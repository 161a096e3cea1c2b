import { hasRequiredConsents } from '@gadeuk/contracts/accounts';
import type { PurchaseResult } from '@/services/billing';
import { addPendingPurchase, type PendingPurchase } from './card-storage';
import { accountsApi } from './endpoints/accounts';
import { saveState } from './persistence/persisted-state';
import type { AppThunk } from './root-reducer';

/** The store has charged nothing after any of these. */
export type PaymentFailure = 'cancelled' | 'failed' | 'unavailable' | 'unreachable';

type PaymentOutcome =
  | { status: 'paid'; purchase: PendingPurchase }
  | { status: 'consentRequired' }
  | { status: PaymentFailure };

/** Pays in the store and stores the token, which `PendingPurchaseRecovery` sends to the server. */
export function payForCard(productId: string): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch, _getState, { services }) => {
    // The user is read live, so that the store never charges for a card that the server would refuse.
    const { data: user, error } = await dispatch(
      accountsApi.endpoints.getUser.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    if (error || !user) return { status: 'unreachable' };
    if (!hasRequiredConsents(user.consents)) return { status: 'consentRequired' };

    const result = await services.billing
      .purchase(productId)
      .catch((): PurchaseResult => ({ status: 'failed' }));
    if (result.status !== 'purchased') return result;

    const purchase = { userId: user.id, productId, purchaseToken: result.purchaseToken };
    dispatch(addPendingPurchase(purchase));
    await dispatch(saveState());
    return { status: 'paid', purchase };
  };
}
