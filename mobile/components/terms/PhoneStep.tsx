import {
  type VerificationSendRequest,
  verificationSendRequestSchema,
} from '@gadeuk/contracts/verification';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Note } from '@/components/ui/Note';
import { FormScrollView, ScreenFooter } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { accountsApi } from '@/store/endpoints/accounts';
import { formatPhone } from '@/utils/verification';
import { MemberBenefitBanner } from './MemberBenefitBanner';
import { SendCodeError } from './SendCodeError';
import type { SentCode } from './sent-code';
import { StepHeading } from './StepHeading';

interface PhoneStepProps {
  /** The code that the user came back from. */
  sentCode?: SentCode;
  onContinue: (sentCode: SentCode) => void;
}

export function PhoneStep({ sentCode, onContinue }: PhoneStepProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sendCode, { error, isLoading }] = accountsApi.useSendVerificationCodeMutation();
  const { name = '', phone = '' } = sentCode?.recipient ?? {};
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(verificationSendRequestSchema),
    defaultValues: { name, phone: formatPhone(phone) },
  });

  const submitForm = handleSubmit(async (recipient: VerificationSendRequest) => {
    if (isLoading) return;
    const { data } = await sendCode(recipient);
    if (data) onContinue({ ...data, recipient, isResend: false });
  });

  return (
    <>
      <FormScrollView>
        <StepHeading stage="verification" title={t('auth.phone.heading')} />
        <Field
          control={control}
          name="name"
          label={t('auth.phone.nameLabel')}
          placeholder={t('auth.phone.namePlaceholder')}
          errorMessage={t('auth.phone.nameError')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
          className="mt-2"
        />
        <Field
          control={control}
          name="phone"
          label={t('auth.phone.phoneLabel')}
          placeholder="010-1234-5678"
          errorMessage={t('auth.phone.phoneError')}
          formatText={formatPhone}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => submitForm()}
        />
        <Note icon="lock-closed-outline" text={t('auth.phone.privacyNote')} />
        {sentCode && (
          <Button
            variant="secondary"
            size="small"
            label={t('auth.phone.enterSentCode')}
            onPress={() => onContinue(sentCode)}
            className="self-start"
          />
        )}
        <MemberBenefitBanner />
      </FormScrollView>
      <ScreenFooter>
        <SendCodeError error={error} />
        <Button
          label={t('auth.phone.submit')}
          disabled={!isOnline}
          isLoading={isLoading}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
