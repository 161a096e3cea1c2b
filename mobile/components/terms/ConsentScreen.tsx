import { hasRequiredConsents } from '@gadeuk/contracts/accounts';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';
import { ConsentStep } from './ConsentStep';
import { StepHeading } from './StepHeading';
import { UserContent } from './UserContent';

/** Asks a user who skipped Terms for the required consents, then returns to the previous screen. */
export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const hasConsented = useAppSelector(
    ({ offlineCache: { user } }) => user !== undefined && hasRequiredConsents(user.consents),
  );

  useFocusEffect(
    useCallback(() => {
      if (hasConsented) navigateBack();
    }, [hasConsented]),
  );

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
