import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerificationFlow } from './VerificationFlow';

export function VerifyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VerificationFlow
      title={t('auth.flow.verifyTitle')}
      consentHeading={t('auth.consents.heading')}
    />
  );
}
