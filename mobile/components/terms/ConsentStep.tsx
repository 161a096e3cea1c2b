import { type Consents, hasRequiredConsents } from '@gadeuk/contracts/accounts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckboxCard } from '@/components/ui/CheckboxCard';
import { FieldError } from '@/components/ui/FieldError';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessageKey } from '@/store/api-error';
import { accountsApi } from '@/store/endpoints/accounts';
import { playHaptic } from '@/utils/haptics';
import { ConsentRow } from './ConsentRow';

const CONSENT_ITEMS = [
  { name: 'terms', isRequired: true },
  { name: 'privacy', isRequired: true },
  { name: 'isAge14OrOver', isRequired: true },
  { name: 'location', isRequired: false },
  { name: 'marketing', isRequired: false },
] as const;

function buildUniformConsents(isGranted: boolean): Consents {
  return Object.fromEntries(CONSENT_ITEMS.map(({ name }) => [name, isGranted])) as Consents;
}

interface ConsentStepProps {
  heading: ReactNode;
  savedConsents: Consents;
  /** Shown below the consents. */
  children?: ReactNode;
}

/** Saving updates the cached user, from which the parent decides what follows. */
export function ConsentStep({ heading, savedConsents, children }: ConsentStepProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [consents, setConsents] = useState(savedConsents);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [updateConsents, { error, isLoading }] = accountsApi.useUpdateConsentsMutation();
  const isComplete = hasRequiredConsents(consents);

  function submitConsents(): void {
    setWasSubmitted(true);
    if (isComplete) void updateConsents(consents);
    else playHaptic('error');
  }

  return (
    <>
      <ScreenScrollView>
        {heading}
        <View className="mt-2 gap-2">
          <CheckboxCard
            label={t('auth.consents.agreeToAll')}
            isChecked={Object.values(consents).every(Boolean)}
            onChange={(isChecked) => setConsents(buildUniformConsents(isChecked))}
          />
          <View>
            {CONSENT_ITEMS.map((item) => (
              <ConsentRow
                key={item.name}
                {...item}
                isChecked={consents[item.name]}
                onChange={(isChecked) => setConsents({ ...consents, [item.name]: isChecked })}
              />
            ))}
          </View>
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        {wasSubmitted && !isComplete && <FieldError message={t('auth.consents.missingRequired')} />}
        {error && <FieldError message={t(getErrorMessageKey(error))} />}
        <Button
          label={t('auth.consents.submit')}
          disabled={!isOnline}
          isLoading={isLoading}
          onPress={submitConsents}
        />
      </ScreenFooter>
    </>
  );
}
