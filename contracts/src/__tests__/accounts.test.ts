import { expect, it } from 'vitest';
import { hasRequiredConsents } from '../accounts';

const REQUIRED_CONSENTS = {
  terms: true,
  privacy: true,
  isAge14OrOver: true,
  location: false,
  marketing: false,
};

it('does not require the location or marketing consent', () => {
  expect(hasRequiredConsents(REQUIRED_CONSENTS)).toBe(true);
});

it.each(['terms', 'privacy', 'isAge14OrOver'])('requires the %s consent', (type) => {
  expect(hasRequiredConsents({ ...REQUIRED_CONSENTS, [type]: false })).toBe(false);
});
