import type { PaymentMethod } from '@gadeuk/contracts/payments';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { paymentsApi } from '@/store/endpoints/payments';
import { formatPaymentMethod } from '@/utils/payment-methods';
import { PaymentMethodIcon } from './PaymentMethodIcon';

export interface PaymentMethodActionResult {
  action: 'makeDefault' | 'remove';
  error: unknown;
}

interface PaymentMethodActionsProps {
  method: PaymentMethod;
  /** The method that becomes the default when `method` is removed. */
  nextDefaultMethod: PaymentMethod | undefined;
  onFinish: (result: PaymentMethodActionResult) => void;
  onCancel: () => void;
}

function RemovalConfirmation({
  method,
  nextDefaultMethod,
  onFinish,
  onCancel,
}: PaymentMethodActionsProps): ReactNode {
  const { t } = useTranslation();
  const [removePaymentMethod, { isUninitialized }] = paymentsApi.useRemovePaymentMethodMutation();

  async function confirmRemoval(): Promise<void> {
    const { error } = await removePaymentMethod(method.id);
    onFinish({ action: 'remove', error });
  }

  return (
    <>
      <PaymentMethodIcon kind={method.kind} />
      <Text role="heading" size="title" weight="bold">
        {t('payment.manage.removeTitle', { name: formatPaymentMethod(method) })}
      </Text>
      <Text color="textMuted">
        {nextDefaultMethod
          ? t('payment.manage.removeDefaultMessage', {
              name: formatPaymentMethod(nextDefaultMethod),
            })
          : t('payment.manage.removeMessage')}
      </Text>
      <View className="mt-2 gap-2.5">
        <Button
          variant="danger"
          label={t('payment.manage.confirmRemove')}
          isLoading={!isUninitialized}
          onPress={confirmRemoval}
        />
        <Button
          variant="secondary"
          label={t('payment.manage.keep')}
          disabled={!isUninitialized}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

/** The content of the sheet that a payment method's row opens. */
export function PaymentMethodActions(props: PaymentMethodActionsProps): ReactNode {
  const { method, onFinish } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [setDefaultPaymentMethod, { isLoading }] = paymentsApi.useSetDefaultPaymentMethodMutation();

  async function makeDefault(): Promise<void> {
    const { error } = await setDefaultPaymentMethod(method.id);
    onFinish({ action: 'makeDefault', error });
  }

  if (isConfirmingRemoval) return <RemovalConfirmation {...props} />;
  return (
    <>
      <PaymentMethodIcon kind={method.kind} />
      <Text role="heading" size="title" weight="bold">
        {formatPaymentMethod(method)}
      </Text>
      <Text color="textMuted">
        {t(`payment.manage.${method.isDefault ? 'defaultMessage' : 'otherMessage'}`)}
      </Text>
      <View className="mt-2 gap-2.5">
        {!method.isDefault && (
          <Button
            label={t('payment.manage.makeDefault')}
            disabled={!isOnline}
            isLoading={isLoading}
            onPress={makeDefault}
          />
        )}
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('payment.manage.remove')}
          disabled={!isOnline || isLoading}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </View>
    </>
  );
}
