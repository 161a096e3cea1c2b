import {
  type CardDetails,
  type PaymentMethodKind,
  paymentMethodKindSchema,
} from '@gadeuk/contracts/payments';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { FormScrollView } from '@/components/ui/Screen';
import { usePaymentCardForm } from '@/hooks/usePaymentCardForm';
import { usePaymentSetup } from '@/hooks/usePaymentSetup';
import { useServices } from '@/hooks/useServices';
import { approveWallet, submitCardDetails } from '@/utils/gateway-setup';
import { navigateBack } from '@/utils/navigation';
import { DiscardCardSheet } from './DiscardCardSheet';
import { PaymentCardFields } from './PaymentCardFields';
import { PaymentSetupFooter } from './PaymentSetupFooter';
import { WalletIllustration } from './WalletIllustration';

export function AddPaymentMethodForm(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isFocused = useIsFocused();
  const [kind, setKind] = useState<PaymentMethodKind>('card');
  const { control, handleSubmit } = usePaymentCardForm();
  const fieldValues = Object.values(useWatch({ control }));
  const cardSetup = usePaymentSetup('card');
  const walletSetup = usePaymentSetup('wallet');
  const isAdded = cardSetup.state.status === 'added' || walletSetup.state.status === 'added';

  // An effect, so that DiscardCardSheet has stopped blocking the navigation by then.
  useEffect(() => {
    if (isAdded && isFocused) navigateBack();
  }, [isAdded, isFocused]);

  function addCard(cardDetails: CardDetails): Promise<void> {
    Keyboard.dismiss();
    return cardSetup.submitSetup(cardDetails.number, (url) =>
      submitCardDetails(services.fetch, url, cardDetails),
    );
  }

  function addWallet(): Promise<void> {
    return walletSetup.submitSetup('wallet', (url) => approveWallet(services.authSession, url));
  }

  return (
    <>
      <FormScrollView>
        <ConnectionBanner offlineMessage={t('payment.offlineMessage')} />
        <View role="radiogroup" className="flex-row gap-2">
          {paymentMethodKindSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`payment.add.kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
              className="flex-1"
            />
          ))}
        </View>
        {kind === 'card' ? (
          <>
            <PaymentCardFields control={control} />
            <Note icon="lock-closed-outline" text={t('payment.privacyNote')} />
          </>
        ) : (
          <EmptyState
            illustration={<WalletIllustration />}
            title={t('payment.wallet.title')}
            message={t('payment.wallet.message')}
          />
        )}
      </FormScrollView>
      {kind === 'card' ? (
        <PaymentSetupFooter
          kind="card"
          state={cardSetup.state}
          disabled={!fieldValues.every(Boolean)}
          onSubmit={handleSubmit(addCard)}
        />
      ) : (
        <PaymentSetupFooter kind="wallet" state={walletSetup.state} onSubmit={addWallet} />
      )}
      <DiscardCardSheet hasInput={!isAdded && fieldValues.some(Boolean)} />
    </>
  );
}
