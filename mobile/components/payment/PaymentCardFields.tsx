import type { CardDetails } from '@gadeuk/contracts/payments';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { useSeoulDate } from '@/hooks/useSeoulDate';
import { extractDigits } from '@/utils/digits';
import {
  formatCardExpiry,
  formatCardNumber,
  isCardExpired,
  isCardNumberValid,
  maskCardNumber,
} from '@/utils/payment-card-form';
import { PaymentCardPreview } from './PaymentCardPreview';

export function PaymentCardFields({ control }: { control: Control<CardDetails> }): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulDate();
  const [number, expiry] = useWatch({ control, name: ['number', 'expiry'] });
  const isNumberValid = isCardNumberValid(number);

  return (
    <>
      <PaymentCardPreview number={number} expiry={expiry} />
      <Field
        control={control}
        name="number"
        label={t('payment.card.number')}
        errorMessage={t('payment.card.errors.number')}
        placeholder="0000 0000 0000 0000"
        inputMode="numeric"
        autoComplete="cc-number"
        formatText={formatCardNumber}
        // A mistyped number stays readable, so that the user can find the wrong digit.
        formatBlurredText={isNumberValid ? maskCardNumber : undefined}
        trailing={isNumberValid && <Icon name="checkmark-circle" size={20} color="success" />}
      />
      <View className="flex-row gap-2.5">
        <Field
          control={control}
          name="expiry"
          label={t('payment.card.expiry')}
          errorMessage={t(
            `payment.card.errors.${isCardExpired(expiry, today) ? 'expired' : 'expiry'}`,
          )}
          placeholder="MM/YY"
          inputMode="numeric"
          autoComplete="cc-exp"
          formatText={formatCardExpiry}
          className="flex-1"
        />
        <Field
          control={control}
          name="passwordPrefix"
          label={t('payment.card.passwordPrefix')}
          errorMessage={t('payment.card.errors.passwordPrefix')}
          inputMode="numeric"
          autoComplete="off"
          secureTextEntry
          formatText={(text) => extractDigits(text, 2)}
          className="flex-1"
        />
      </View>
      <Field
        control={control}
        name="birthDateOrBusinessNumber"
        label={t('payment.card.birthDateOrBusinessNumber')}
        errorMessage={t('payment.card.errors.birthDateOrBusinessNumber')}
        placeholder="YYMMDD"
        inputMode="numeric"
        autoComplete="off"
        formatText={(text) => extractDigits(text, 10)}
      />
    </>
  );
}
