import type { PaymentMethodKind } from '@gadeuk/contracts/payments';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { getApiError, getErrorMessageKey } from '@/store/api-error';
import { paymentsApi } from '@/store/endpoints/payments';
import type { GatewaySetupFailure, GatewaySetupResult } from '@/utils/gateway-setup';
import { playHaptic } from '@/utils/haptics';
import { useServices } from './useServices';

export type PaymentSetupState =
  | { status: 'idle' | 'submitting' | 'added' }
  | {
      status: 'failed';
      messageKey: `payment.failures.${GatewaySetupFailure}` | ReturnType<typeof getErrorMessageKey>;
    };

type GatewayStep = (url: string) => Promise<GatewaySetupResult>;

export interface PaymentSetupFlow {
  state: PaymentSetupState;
  /** `inputKey` identifies what the user entered, so that a retry can be told from another card. */
  submitSetup: (inputKey: string, runGatewayStep: GatewayStep) => Promise<void>;
}

/** Creates a setup, completes it at the gateway, and adds its method as the default. */
export function usePaymentSetup(kind: PaymentMethodKind): PaymentSetupFlow {
  const { redirectUri } = useServices().authSession;
  const [createPaymentSetup] = paymentsApi.useCreatePaymentSetupMutation();
  const [addPaymentMethod] = paymentsApi.useAddPaymentMethodMutation();
  const [state, setState] = useState<PaymentSetupState>({ status: 'idle' });
  const isSubmittingRef = useRef(false);
  // One setup yields one method, so a retry after a lost response reuses it and adds no duplicate.
  const completedSetupRef = useRef<{ id: string; inputKey: string }>(undefined);

  async function runSetup(
    inputKey: string,
    runGatewayStep: GatewayStep,
  ): Promise<PaymentSetupState> {
    if (completedSetupRef.current?.inputKey !== inputKey) {
      const { id, url } = await createPaymentSetup({ kind, redirectUri }).unwrap();
      const result = await runGatewayStep(url);
      if (result !== 'completed')
        return { status: 'failed', messageKey: `payment.failures.${result}` };
      completedSetupRef.current = { id, inputKey };
    }
    await addPaymentMethod(completedSetupRef.current.id).unwrap();
    return { status: 'added' };
  }

  function handleError(error: unknown): PaymentSetupState {
    const { code } = getApiError(error);
    if (code === 'consent_required') {
      router.navigate('/consent');
      return { status: 'idle' };
    }
    if (code === 'not_found' || code === 'payment_setup_incomplete')
      completedSetupRef.current = undefined;
    return { status: 'failed', messageKey: getErrorMessageKey(error) };
  }

  async function submitSetup(inputKey: string, runGatewayStep: GatewayStep): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setState({ status: 'submitting' });
    const finalState = await runSetup(inputKey, runGatewayStep).catch(handleError);
    playHaptic(finalState.status === 'added' ? 'success' : 'error');
    setState(finalState);
    isSubmittingRef.current = false;
  }

  return { state, submitSetup };
}
