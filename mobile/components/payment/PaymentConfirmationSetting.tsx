import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/hooks/useServices';
import { deviceValuesChanged } from '@/store/device-values';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Read again when the user returns from the phone's settings. */
function useIsBiometricsEnrolled(): boolean | undefined {
  const { biometrics } = useServices();
  const [isEnrolled, setIsEnrolled] = useState<boolean>();

  useEffect(() => {
    const readEnrollment = (): void => void biometrics.isEnrolled().then(setIsEnrolled);
    readEnrollment();
    const subscription = AppState.addEventListener('change', readEnrollment);
    return () => subscription.remove();
  }, [biometrics]);

  return isEnrolled;
}

export function PaymentConfirmationSetting(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
  const isEnrolled = useIsBiometricsEnrolled();
  const confirmsPayments = useAppSelector((state) => state.deviceValues.confirmsPayments);
  const [wasRefused, setWasRefused] = useState(false);

  async function changeSetting(isOn: boolean): Promise<void> {
    // Otherwise anyone with the unlocked phone could turn the check off and then pay.
    const isAllowed = isOn || (await biometrics.authenticateUser(t('payment.confirmation.prompt')));
    setWasRefused(!isAllowed);
    if (isAllowed) dispatch(deviceValuesChanged({ confirmsPayments: isOn }));
  }

  if (isEnrolled === undefined) return null;
  return (
    <>
      <SectionHeader title={t('payment.confirmation.heading')} />
      <CardList>
        <SwitchRow
          icon="finger-print-outline"
          title={t('payment.confirmation.title')}
          subtitle={t(`payment.confirmation.${isEnrolled ? 'subtitle' : 'unavailable'}`)}
          disabled={!isEnrolled}
          isOn={isEnrolled && confirmsPayments}
          onChange={changeSetting}
        />
      </CardList>
      {wasRefused && <FieldError message={t('payment.confirmation.refused')} />}
    </>
  );
}
