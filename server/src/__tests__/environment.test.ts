import { expect, it } from 'vitest';
import { parseEnvironment } from '../environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://gadeuk@database.example/gadeuk',
  PUBLIC_URL: 'https://api.gadeuk.example',
  HASH_SECRET: 'a'.repeat(32),
  PAYMENT_GATEWAY_URL: 'https://gateway.example',
  PAYMENT_GATEWAY_API_KEY: 'gateway-key',
  KANNEL_URL: 'http://kannel:13013',
  KANNEL_USERNAME: 'gadeuk',
  KANNEL_PASSWORD: 'kannel-password',
  KANNEL_SENDER: '15880000',
  SUPPORT_PHONE: '1588-0000',
  SUPPORT_EMAIL: 'help@gadeuk.example',
};

it('names every missing variable in one error', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name} is required`);

  expect(() => parseEnvironment({})).toThrow(expectedLines.join('\n'));
});

it('listens on the loopback address and trusts no proxy by default', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    TRUSTED_PROXIES: [],
  });
});

it('reads an empty variable as unset', () => {
  expect(parseEnvironment({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(4000);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const environment = parseEnvironment({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://a.example/' });

  expect(environment.PUBLIC_URL).toBe('https://a.example');
});

it('splits TRUSTED_PROXIES at commas', () => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(environment.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

it('has credentials only for the providers whose variables are set', () => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    NAVER_CLIENT_ID: 'id',
    NAVER_CLIENT_SECRET: 'secret',
  });

  expect(environment.oauthCredentials).toEqual({
    naver: { clientId: 'id', clientSecret: 'secret' },
  });
});

it.each([
  ['PORT', 'http', 'PORT must be an integer from 1 to 65535'],
  ['HASH_SECRET', 'dev-hash-secret', 'HASH_SECRET must have at least 32 characters'],
  ['DATABASE_URL', 'mysql://database.example', 'DATABASE_URL must be a postgres:// URL'],
  ['PUBLIC_URL', 'api.gadeuk.example', 'PUBLIC_URL must be an http or https URL'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must list IP addresses or CIDR ranges'],
  ['SERVER_ROLE', 'web', 'SERVER_ROLE must be all, api or worker'],
  ['KAKAO_CLIENT_ID', 'id', 'KAKAO_CLIENT_SECRET is required with KAKAO_CLIENT_ID'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(expectedMessage);
});
