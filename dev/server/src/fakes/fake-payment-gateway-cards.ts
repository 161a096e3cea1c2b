import { hasValidLuhnChecksum } from '@gadeuk/contracts/luhn';
import type { CardDetails, CardRefusal } from '@gadeuk/contracts/payments';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';

export const TEST_TOKENS = [
  'tok_approve',
  'tok_insufficient_funds',
  'tok_card_declined',
  'tok_timeout',
  'tok_late_approval',
  'tok_capture_retry',
] as const;
export type TestToken = (typeof TEST_TOKENS)[number];

/** The card number that registers each test token. Any other Luhn-valid number approves. */
export const TEST_CARD_NUMBERS: Record<TestToken, string> = {
  tok_approve: '4242424242424242',
  tok_insufficient_funds: '4000000000009995',
  tok_card_declined: '4000000000000002',
  tok_timeout: '4000000000000119',
  tok_late_approval: '4000000000000259',
  tok_capture_retry: '4000000000000341',
};

/** The one `passwordPrefix` that the card endpoint refuses. */
const INVALID_PASSWORD_PREFIX = '99';

export function getTestToken(cardNumber: string): TestToken {
  return TEST_TOKENS.find((token) => TEST_CARD_NUMBERS[token] === cardNumber) ?? 'tok_approve';
}

export function findCardRefusal(card: CardDetails, now: Date): CardRefusal | undefined {
  const [month, year] = card.expiry.split('/');
  if (!hasValidLuhnChecksum(card.number)) {
    return { reason: 'invalid_number', message: '카드 번호가 올바르지 않습니다' };
  }
  if (`20${year}-${month}-31` < getSeoulDate(now)) {
    return { reason: 'card_expired', message: '유효기간이 지난 카드입니다' };
  }
  if (card.passwordPrefix === INVALID_PASSWORD_PREFIX) {
    return { reason: 'invalid_credentials', message: '비밀번호 또는 생년월일이 일치하지 않습니다' };
  }
  return undefined;
}
