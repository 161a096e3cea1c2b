import { phoneSchema } from '@gadeuk/contracts/verification';
import { getApiError } from '@/store/api-error';

/** Groups a number as it is typed. Text that does not start like a mobile number stays as it is. */
export function formatPhone(text: string): string {
  const completePhone = phoneSchema.safeParse(text).data;
  if (completePhone) return completePhone.replace(/^(\d{3})(\d+)(\d{4})$/, '$1-$2-$3');
  if (!/^01[\d-]*$/.test(text)) return text;
  const digits = text.replaceAll('-', '');
  return [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)].filter(Boolean).join('-');
}

export type CodeStatus = 'active' | 'invalid' | 'expired' | 'locked';

/** `confirmError` is the error of the last `POST /verify/confirm`, if any. */
export function getCodeStatus(confirmError: unknown, remainingSecondCount: number): CodeStatus {
  const { code, remainingAttemptCount } = getApiError(confirmError);
  if (code === 'code_locked' || remainingAttemptCount === 0) return 'locked';
  if (code === 'code_expired' || remainingSecondCount === 0) return 'expired';
  return code === 'code_invalid' ? 'invalid' : 'active';
}

export function needsResend(status: CodeStatus): status is 'expired' | 'locked' {
  return status === 'expired' || status === 'locked';
}
