import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { getApiError, getErrorMessageKey } from '@/store/api-error';
import { formatCountdown } from '@/utils/format';
import { type CodeStatus, needsResend } from '@/utils/verification';

function getCodeErrorMessage(status: CodeStatus, error: unknown, t: TFunction): string | undefined {
  if (needsResend(status)) return t(`auth.code.${status}`);
  if (status === 'invalid')
    return t('auth.code.invalid', { count: getApiError(error).remainingAttemptCount });
  return error ? t(getErrorMessageKey(error)) : undefined;
}

interface CodeStatusRowProps {
  status: CodeStatus;
  confirmError: unknown;
  remainingSecondCount: number;
  isResend: boolean;
}

export function CodeStatusRow({
  status,
  confirmError,
  remainingSecondCount,
  isResend,
}: CodeStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = getCodeErrorMessage(status, confirmError, t);
  const countdown = formatCountdown(remainingSecondCount);
  return (
    <View className="flex-row items-start justify-between gap-3">
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <Text size="caption" color={isResend ? 'success' : 'textMuted'} className="shrink">
          {t(isResend ? 'auth.code.resent' : 'auth.code.deliveryHint')}
        </Text>
      )}
      {!needsResend(status) && (
        <Text
          role="timer"
          aria-label={t('auth.code.timeLeft', { countdown })}
          size="caption"
          weight="bold"
          isTabular
        >
          {countdown}
        </Text>
      )}
    </View>
  );
}
