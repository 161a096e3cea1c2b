import { hasRequiredConsents } from '@gadeuk/contracts/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useReturnOnConsent } from '@/hooks/useReturnOnConsent';
import { ConsentStep } from './ConsentStep';
import { StepHeading } from './StepHeading';
import { UserContent } from './UserContent';

/** Asks a user who skipped Terms for the required consents, then returns to the previous screen. */
export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  useReturnOnConsent(hasRequiredConsents);
  return (
    <Screen>
      <Header title={t('auth.flow.consentTitle')} />
      <UserContent>
        {(user) => (
          <ConsentStep
            heading={<StepHeading title={t('auth.consents.heading')} />}
            savedConsents={user.consents}
          />
        )}
      </UserContent>
    </Screen>
  );
}
