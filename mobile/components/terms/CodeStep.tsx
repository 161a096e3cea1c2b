import { providerSchema } from '@gadeuk/contracts/accounts';
import { VERIFICATION_CODE_LENGTH } from '@gadeuk/contracts/verification';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { FormScrollView, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getApiError } from '@/store/api-error';
import { accountsApi } from '@/store/endpoints/accounts';
import { playHaptic } from '@/utils/haptics';
import { formatPhone, getCodeStatus, needsResend } from '@/utils/verification';
import { CodeInput } from './CodeInput';
import { CodeStatusRow } from './CodeStatusRow';
import { PhoneInUseStep } from './PhoneInUseStep';
import { ResendButton } from './ResendButton';
import type { SentCode } from './sent-code';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeNumber: () => void;
}

/** A correct code updates the cached user, which moves the flow on. */
export function CodeStep({ sentCode, onResent, onChangeNumber }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [confirmCode, { error, isLoading, reset }] =
    accountsApi.useConfirmVerificationCodeMutation();
  const remainingSecondCount = useCountdown(sentCode.expiresAt);
  const status = getCodeStatus(error, remainingSecondCount);
  const phone = formatPhone(sentCode.recipient.phone);

  async function submitCode(completeCode: string): Promise<void> {
    const { data } = await confirmCode(completeCode);
    playHaptic(data ? 'success' : 'error');
  }

  function handleCodeChange(typedCode: string): void {
    setCode(typedCode);
    if (isLoading || typedCode === code) return;
    if (typedCode.length === VERIFICATION_CODE_LENGTH) void submitCode(typedCode);
    else reset();
  }

  function clearCode(): void {
    inputRef.current?.setValue('');
    inputRef.current?.focus();
  }

  const phoneOwnerProvider = providerSchema.safeParse(getApiError(error).provider).data;
  if (phoneOwnerProvider)
    return (
      <PhoneInUseStep phone={phone} provider={phoneOwnerProvider} onChangeNumber={onChangeNumber} />
    );

  return (
    <>
      <FormScrollView>
        <StepHeading stage="verification" title={t('auth.code.heading')} />
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text color="textMuted">{phone}</Text>
          <LinkButton label={t('auth.code.changeNumber')} onPress={onChangeNumber} />
        </View>
        <CodeInput
          ref={inputRef}
          isInvalid={status === 'invalid'}
          disabled={needsResend(status)}
          onChange={handleCodeChange}
        />
        <CodeStatusRow
          status={status}
          confirmError={error}
          remainingSecondCount={remainingSecondCount}
          isResend={sentCode.isResend}
        />
        {!needsResend(status) && (
          <ResendButton
            sentCode={sentCode}
            onResent={onResent}
            variant="secondary"
            size="small"
            className="self-start"
          />
        )}
      </FormScrollView>
      <ScreenFooter>
        {status === 'active' && (
          <Button
            label={t('auth.code.submit')}
            disabled={!isOnline || code.length < VERIFICATION_CODE_LENGTH}
            isLoading={isLoading}
            onPress={() => submitCode(code)}
          />
        )}
        {/* Submitting the same wrong code again would only spend an attempt. */}
        {status === 'invalid' && <Button label={t('auth.code.enterAgain')} onPress={clearCode} />}
        {needsResend(status) && <ResendButton sentCode={sentCode} onResent={onResent} />}
      </ScreenFooter>
    </>
  );
}
