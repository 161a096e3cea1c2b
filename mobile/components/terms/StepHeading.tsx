import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { StepIndicator } from '@/components/ui/StepIndicator';
import { Text } from '@/components/ui/Text';

interface StepHeadingProps {
  title: string;
  /** Omitted in a flow that has one stage. */
  stage?: 'consent' | 'verification';
}

export function StepHeading({ title, stage }: StepHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {stage && (
        <StepIndicator
          labels={[t('auth.flow.consentStep'), t('auth.flow.verificationStep')]}
          currentIndex={stage === 'consent' ? 0 : 1}
        />
      )}
      <ConnectionBanner offlineMessage={t('auth.flow.offlineMessage')} />
      <Text role="heading" size="title" weight="bold" className="mt-3">
        {title}
      </Text>
    </>
  );
}
