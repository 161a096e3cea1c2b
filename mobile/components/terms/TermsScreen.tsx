import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { navigateBack } from '@/utils/navigation';
import { VerificationFlow } from './VerificationFlow';

/** The verification flow as a new user's first screen, above Home. */
export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VerificationFlow
      title={t('auth.flow.termsTitle')}
      consentHeading={t('auth.consents.onboardingHeading')}
      headerAction={
        <Touchable onPress={() => navigateBack()} className="min-h-11 justify-center px-2.5">
          <Text weight="semibold" color="onBar" maxFontSizeMultiplier={1.4}>
            {t('auth.flow.skip')}
          </Text>
        </Touchable>
      }
    />
  );
}
