import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const AIRWALLEX = {
  AIRWALLEX_BASE_URL: 'https://api.airwallex.com',
  AIRWALLEX_CLIENT_ID: 'id',
  AIRWALLEX_API_KEY: 'key',
  AIRWALLEX_WEBHOOK_SECRET: 'secret',
};
const LIVE = {
  MODE: 'live',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Rewards <rewards@example.com>',
  TRUST_PROXY: 'none',
  ...AIRWALLEX,
};

test('with nothing set, or blanks, it is a trial on loopback with no outside service', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toEqual({
    mode: 'trial',
    host: '127.0.0.1',
    port: 3000,
    dataDir: resolve('data'),
    androidCertificates: [],
    trustedProxies: [],
    mailPerDay: 500,
    productApiUrl: 'https://world.openfoodfacts.org',
  });
});

test('complete live settings are accepted', () => {
  expect(readSettings({ ...LIVE, TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' })).toMatchObject({
    mode: 'live',
    airwallex: { baseUrl: 'https://api.airwallex.com', apiKey: 'key' },
    trustedProxies: ['127.0.0.1', '10.0.0.0/8'],
  });
});

test('the public address and the certificates are taken as people paste them', () => {
  const fingerprint = Array(32).fill('A5').join(':');
  expect(
    readSettings({
      ...LIVE,
      PUBLIC_URL: 'HTTPS://Rewards.Example.com:443/',
      ANDROID_CERT_SHA256: `${fingerprint}, ${'a5'.repeat(32)}`,
    }),
  ).toMatchObject({ publicUrl: 'https://rewards.example.com', androidCertificates: [fingerprint, fingerprint] });
});

test.each(['none', 'None'])('TRUST_PROXY=%s trusts no one', (word) => {
  expect(readSettings({ ...LIVE, TRUST_PROXY: word }).trustedProxies).toEqual([]);
});

test.each(Object.keys(LIVE).slice(1))('live mode refuses to go without %s', (name) => {
  expect(() => readSettings({ ...LIVE, [name]: '' })).toThrow(`${name} is needed in live mode`);
});

test.each([
  [{ MODE: 'production' }, 'MODE must be trial or live'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://host/db' }, 'DATABASE_URL must be'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  [{ TRUST_PROXY: 'none, 127.0.0.1' }, 'TRUST_PROXY must list'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL must be'],
  [{ SMTP_URL: 'smtp://mail.example.com' }, 'MAIL_FROM is needed'],
  [{ AIRWALLEX_API_KEY: 'key' }, 'AIRWALLEX_CLIENT_ID is needed'],
  [{ ...LIVE, AIRWALLEX_BASE_URL: 'airwallex' }, 'AIRWALLEX_BASE_URL must be an address'],
  [{ ...LIVE, AIRWALLEX_BASE_URL: 'https://api.airwallex.com/api/v1' }, 'leave out /api/v1'],
  [{ ...LIVE, AIRWALLEX_BASE_URL: 'http://api.airwallex.com' }, 'must use https'],
  [{ ...LIVE, AIRWALLEX_BASE_URL: 'https://api-demo.airwallex.com' }, 'live mode refuses'],
  [{ ...LIVE, AIRWALLEX_BASE_URL: 'https://api.sandbox.airwallex.com' }, 'live mode refuses'],
  [{ PUBLIC_URL: 'rewards.example.com' }, 'PUBLIC_URL must be an address'],
  [{ PUBLIC_URL: 'https://example.com/rewards' }, 'PUBLIC_URL must have nothing after'],
  [{ ...LIVE, PUBLIC_URL: 'http://rewards.example.com' }, 'PUBLIC_URL must use https'],
  [{ APPLE_APP_ID: 'org.foodwasterewards.app' }, 'APPLE_APP_ID must be the team id'],
  [{ APPLE_APP_ID: 'ABCDE12345.org.foodwasterewards.app' }, 'PUBLIC_URL is needed'],
  [{ ANDROID_CERT_SHA256: 'A5:A5' }, 'ANDROID_CERT_SHA256 must list'],
  [{ PHOTO_BUCKET: 's3://rewards-photos' }, "PHOTO_BUCKET must be a bucket's name alone"],
  [{ PHOTO_BUCKET: 'rewards-photos' }, 'AWS_REGION is needed'],
  [{ DATA_DIR: '~/rewards' }, 'DATA_DIR must be written out'],
  [AIRWALLEX, 'trial mode refuses'],
  [{ ...AIRWALLEX, AIRWALLEX_BASE_URL: 'https://API.Airwallex.com.:443/' }, 'trial mode refuses'],
])('%j is refused: %s', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test("a bucket is at AWS's general endpoint, unless one is given for S3", () => {
  const environment = { PHOTO_BUCKET: 'photos', AWS_REGION: 'any', AWS_ENDPOINT_URL: 'https://all.example.com' };
  expect(readSettings(environment).photoBucket.endpoint).toBe('https://all.example.com');
  const forS3 = { ...environment, AWS_ENDPOINT_URL_S3: 'https://s3.example.com' };
  expect(readSettings(forS3).photoBucket.endpoint).toBe('https://s3.example.com');
});
