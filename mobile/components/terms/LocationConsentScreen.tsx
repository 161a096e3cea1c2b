import type { Consents } from '@gadeuk/contracts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReturnOnConsent } from '@/hooks/useReturnOnConsent';
import { useServices } from '@/hooks/useServices';
import { getErrorMessageKey } from '@/store/api-error';
import { accountsApi } from '@/store/endpoints/accounts';
import { LocationArtwork } from './LocationArtwork';
import { UserContent } from './UserContent';

function LocationConsentForm({ savedConsents }: { savedConsents: Consents }): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const isOnline = useIsOnline();
  const [updateConsents, { error, isLoading }] = accountsApi.useUpdateConsentsMutation();

  async function grantConsent(): Promise<void> {
    // The OS prompt comes first, so the screen beneath finds its answer when the consent changes.
    await location.requestPermission();
    await updateConsents({ ...savedConsents, location: true });
  }

  return (
    <>
      <ScreenScrollView>
        <ConnectionBanner offlineMessage={t('auth.flow.offlineMessage')} />
        <EmptyState
          illustration={<LocationArtwork />}
          title={t('auth.locationConsent.heading')}
          message={t('auth.locationConsent.message')}
        />
        <CardList>
          <ListRow
            icon="document-text-outline"
            title={t('auth.consents.names.location')}
            onPress={() => router.navigate('/legal/location')}
          />
        </CardList>
      </ScreenScrollView>
      <ScreenFooter>
        {error && <FieldError message={t(getErrorMessageKey(error))} />}
        <Button
          label={t('auth.consents.submit')}
          disabled={!isOnline}
          isLoading={isLoading}
          onPress={grantConsent}
        />
      </ScreenFooter>
    </>
  );
}

/** Asks for the optional location consent and the OS permission, then goes back. */
export function LocationConsentScreen(): ReactNode {
  const { t } = useTranslation();
  useReturnOnConsent((consents) => consents.location);
  return (
    <Screen>
      <Header title={t('auth.account.locationTitle')} />
      <UserContent>{(user) => <LocationConsentForm savedConsents={user.consents} />}</UserContent>
    </Screen>
  );
}
