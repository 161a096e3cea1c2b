import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import type { OrderWarning } from '@/utils/order-warnings';
import type { PayButtonState } from './pay-button-state';

interface WarningSheetProps {
  warning: OrderWarning;
  buttonState: PayButtonState;
  onAccept: () => void;
  onClose: () => void;
  onChangeStation: () => void;
}

export function WarningSheet({
  warning,
  buttonState,
  onAccept,
  onClose,
  onChangeStation,
}: WarningSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const acceptAction = { ...buttonState, onPress: onAccept };

  function correctOrder(): void {
    onClose();
    if (warning.type === 'fuel') dispatch(cartChanged({ fuelType: warning.defaultFuelType }));
    else onChangeStation();
  }

  if (warning.type === 'distance') {
    return (
      <MessageSheet
        isOpen
        onClose={onClose}
        icon="navigate"
        title={t('order.warnings.distanceTitle', { distanceMeters: warning.distanceMeters })}
        message={t('order.warnings.distanceMessage', { name: warning.name })}
        primaryAction={{ ...acceptAction, label: t('order.warnings.distanceConfirm') }}
        secondaryAction={{ label: t('order.station.chooseAnother'), onPress: correctOrder }}
      />
    );
  }

  const fuelNames = {
    fuel: t(`common.fuelTypes.${warning.fuelType}`),
    defaultFuel: t(`common.fuelTypes.${warning.defaultFuelType}`),
  };
  return (
    <MessageSheet
      isOpen
      onClose={onClose}
      icon="warning"
      tone="danger"
      title={t('order.warnings.fuelTitle', fuelNames)}
      message={t('order.warnings.fuelMessage')}
      primaryAction={{
        ...acceptAction,
        variant: 'danger',
        label: t('order.warnings.fuelConfirm', fuelNames),
      }}
      secondaryAction={{
        variant: 'primary',
        label: t('order.warnings.fuelReject', fuelNames),
        onPress: correctOrder,
      }}
    />
  );
}
