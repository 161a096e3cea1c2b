import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { accountsApi } from '@/store/endpoints/accounts';
import { formatCountdown } from '@/utils/format';
import { SendCodeError } from './SendCodeError';
import type { SentCode } from './sent-code';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
}

export function ResendButton({
  sentCode: { recipient, resendAvailableAt },
  onResent,
  ...buttonProps
}: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useServerTime(1_000);
  const [sendCode, { error, isLoading }] = accountsApi.useSendVerificationCodeMutation();
  // useCountdown rounds down, which would enable the button before the server accepts a resend.
  const waitSecondCount = Math.ceil((Date.parse(resendAvailableAt) - now.getTime()) / 1_000);
  const isWaiting = waitSecondCount > 0;

  async function resendCode(): Promise<void> {
    const { data } = await sendCode(recipient);
    if (data) onResent({ ...data, recipient, isResend: true });
  }

  return (
    <>
      <SendCodeError error={error} />
      <Button
        icon="refresh"
        label={
          isWaiting
            ? t('auth.code.resendIn', { countdown: formatCountdown(waitSecondCount) })
            : t('auth.code.resend')
        }
        disabled={isWaiting || !isOnline}
        isLoading={isLoading}
        onPress={resendCode}
        {...buttonProps}
      />
    </>
  );
}
