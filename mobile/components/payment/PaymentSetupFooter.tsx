import type { PaymentMethodKind } from '@gadeuk/contracts/payments';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PaymentSetupState } from '@/hooks/usePaymentSetup';

interface PaymentSetupFooterProps {
  kind: PaymentMethodKind;
  state: PaymentSetupState;
  disabled?: boolean;
  onSubmit: () => void;
}

export function PaymentSetupFooter({
  kind,
  state,
  disabled,
  onSubmit,
}: PaymentSetupFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The footer rides on the keyboard, where the banner would cover the focused field.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { from } = useLocalSearchParams<{ from?: string }>();
  return (
    <ScreenFooter isRaised>
      {state.status === 'failed' && !isKeyboardVisible && (
        <Banner
          tone={state.messageKey === 'payment.failures.cancelled' ? 'tint' : 'danger'}
          icon="alert-circle"
          title={t(`payment.${kind}.failed`)}
          message={t(state.messageKey)}
        />
      )}
      <Button
        label={t(`payment.${kind}.${from === 'order' ? 'submitForOrder' : 'submit'}`)}
        disabled={disabled || !isOnline}
        isLoading={state.status === 'submitting' || state.status === 'added'}
        onPress={onSubmit}
      />
    </ScreenFooter>
  );
}
