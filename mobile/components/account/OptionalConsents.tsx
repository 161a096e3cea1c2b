import type { Consents } from '@gadeuk/contracts/accounts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { getErrorMessageKey } from '@/store/api-error';
import { accountsApi } from '@/store/endpoints/accounts';

const OPTIONAL_CONSENT_NAMES = ['location', 'marketing'] as const;
type OptionalConsentName = (typeof OPTIONAL_CONSENT_NAMES)[number];

interface OptionalConsentsProps {
  savedConsents: Consents;
  names?: readonly OptionalConsentName[];
}

export function OptionalConsents({
  savedConsents,
  names = OPTIONAL_CONSENT_NAMES,
}: OptionalConsentsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const [changedName, setChangedName] = useState<OptionalConsentName>();
  const [updateConsents, { error, isLoading, isSuccess, originalArgs: pendingConsents }] =
    accountsApi.useUpdateConsentsMutation();
  const consents = isLoading && pendingConsents ? pendingConsents : savedConsents;

  function changeConsent(name: OptionalConsentName, isGranted: boolean): void {
    // Each request replaces all the consents, so two at once could undo each other.
    if (isLoading) return;
    setChangedName(name);
    void updateConsents({ ...savedConsents, [name]: isGranted });
  }

  return (
    <>
      <SectionHeader title={t('auth.account.optionalConsents')} />
      <CardList>
        {names.map((name) => (
          <SwitchRow
            key={name}
            title={t(`auth.account.${name}Title`)}
            subtitle={t(`auth.account.${name}Message`)}
            isOn={consents[name]}
            disabled={!isOnline}
            onChange={(isOn) => changeConsent(name, isOn)}
          />
        ))}
      </CardList>
      {error && <FieldError message={t(getErrorMessageKey(error))} />}
      {/* Korean law requires a dated acknowledgement of a change to the marketing consent. */}
      {isSuccess && changedName && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t(`auth.account.${changedName}Title`)}
          message={t(
            consents[changedName] ? 'auth.account.consentGranted' : 'auth.account.consentWithdrawn',
            { changedAt: now.toISOString() },
          )}
        />
      )}
    </>
  );
}
