import { expect, it } from 'vitest';
import { en } from '../en';
import { ko } from '../ko';
import { resolveLanguage } from '../languages';

function listKeys(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

it('has a Korean text for every English key except the singular forms', () => {
  const expectedKeys = listKeys(en).filter((key) => !key.endsWith('_one'));

  expect(listKeys(ko).sort()).toEqual(expectedKeys.sort());
});

it("selects the phone's first supported language", () => {
  expect(resolveLanguage('system', [{ languageCode: 'ja' }, { languageCode: 'ko' }])).toBe('ko');
});

it('selects English when the phone has no supported language', () => {
  expect(resolveLanguage('system', [{ languageCode: 'ja' }])).toBe('en');
});

it("prefers the user's choice to the phone's language", () => {
  expect(resolveLanguage('en', [{ languageCode: 'ko' }])).toBe('en');
});
