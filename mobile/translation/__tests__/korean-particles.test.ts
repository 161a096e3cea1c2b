import { expect, it } from 'vitest';
import { i18n } from '../i18n';

const t = i18n.getFixedT('ko');

it.each([
  ['신한카드 4821', '신한카드 4821을 삭제할까요?'],
  ['신한카드 4820', '신한카드 4820을 삭제할까요?'],
  ['신한카드 4242', '신한카드 4242를 삭제할까요?'],
])('selects the accusative particle for %s', (name, expectedText) => {
  expect(t('payment.manage.removeTitle', { name })).toBe(expectedText);
});

it.each([
  ['현대카드 1177', '현대카드 1177로 결제하기'],
  ['현대카드 4242', '현대카드 4242로 결제하기'],
  ['카카오페이 2903', '카카오페이 2903으로 결제하기'],
])('selects the instrumental particle for %s', (name, expectedText) => {
  expect(t('order.declined.payWith', { name })).toBe(expectedText);
});
