import type { CardCredentials } from '@gadeuk/contracts/cards';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Note } from '@/components/ui/Note';
import { FormScrollView, ScreenFooter } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError } from '@/store/api-error';
import { cardsApi } from '@/store/endpoints/cards';
import { getRegistrationErrorText, registrationFormSchema } from '@/utils/card-registration';
import { playHaptic } from '@/utils/haptics';
import { CardAdded } from './CardAdded';
import { CardNumberField, CardNumberPreview, CardPinField } from './RegistrationFields';

export function RegistrationForm(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [registerCard, registration] = cardsApi.useRegisterCardMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(registrationFormSchema),
    defaultValues: { number: '', pin: '' },
    mode: 'onTouched',
  });

  const submitForm = handleSubmit(async (credentials: CardCredentials) => {
    Keyboard.dismiss();
    const { error } = await registerCard(credentials);
    if (!error) return;
    if (getApiError(error).code !== 'consent_required') return playHaptic('error');
    registration.reset();
    router.push('/consent');
  });

  if (registration.data) return <CardAdded card={registration.data} />;
  return (
    <>
      <FormScrollView>
        <ConnectionBanner offlineMessage={t('membership.register.offline')} />
        <CardNumberPreview control={control} />
        {registration.error && (
          <Banner
            tone="danger"
            icon="alert-circle"
            {...getRegistrationErrorText(registration.error, t)}
          />
        )}
        <CardNumberField control={control} />
        <CardPinField control={control} />
        <Note icon="lock-closed-outline" text={t('membership.register.hint')} />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label={t('membership.register.submit')}
          disabled={!isOnline}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
