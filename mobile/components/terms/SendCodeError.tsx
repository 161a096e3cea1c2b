import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/ui/FieldError';
import { getApiError, getErrorMessageKey } from '@/store/api-error';

function getSendErrorMessage(error: unknown, t: TFunction): string {
  const { code, retryAfterSeconds } = getApiError(error);
  if (code === 'sms_unavailable') return t('auth.sendErrors.smsUnavailable');
  if (code !== 'rate_limited' || !retryAfterSeconds) return t(getErrorMessageKey(error));
  if (retryAfterSeconds <= 60)
    return t('auth.sendErrors.waitSeconds', { count: retryAfterSeconds });
  return t('auth.sendErrors.waitMinutes', { minuteCount: Math.ceil(retryAfterSeconds / 60) });
}

export function SendCodeError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? <FieldError message={getSendErrorMessage(error, t)} /> : null;
}
