import { expect, it } from 'vitest';
import { i18n } from '@/translation/i18n';
import {
  formatCardNumberInput,
  formatCardPinInput,
  getRegistrationErrorText,
} from '../card-registration';

const t = i18n.getFixedT('en');

it.each([
  ['94100', '9410 0'],
  ['9410 ', '9410'],
  ['9410-0000-0000-2001', '9410 0000 0000 2001'],
  ['카드번호: 9410 – 0000 – 0000 – 2001\n', '9410 0000 0000 2001'],
  ['９４１０００００００００２００１', '9410 0000 0000 2001'],
  ['9410 0000 0000 20015', '9410 0000 0000 2001'],
])('formats the card number input %j as %j', (text, expectedText) => {
  expect(formatCardNumberInput(text)).toBe(expectedText);
});

it('removes the separators of a pasted PIN', () => {
  expect(formatCardPinInput(' 012 345\n')).toBe('012345');
});

it.each([
  ['card_credentials_invalid', "The number and PIN don't match"],
  ['card_already_linked', 'This card belongs to another account'],
  ['card_expired', 'This card has expired'],
  ['rate_limited', 'Too many wrong tries'],
  ['network_error', "We couldn't register this card"],
])('titles %s as %j', (code, expectedTitle) => {
  expect(getRegistrationErrorText({ code }, t).title).toBe(expectedTitle);
});

it('rounds the remaining lock time up to whole minutes', () => {
  const { message } = getRegistrationErrorText({ code: 'rate_limited', retryAfterSeconds: 61 }, t);

  expect(message).toBe('Registration is locked to protect the card. Try again in 2 minutes.');
});
