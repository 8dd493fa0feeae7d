import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { deviceName } from './deviceName';

const APPLE_APP_ID = 'ABCDE12345.org.foodwasterewards.app';
const ANDROID_CERT_SHA256 = Array(32).fill('A5').join(':');
const PHONES = { APPLE_APP_ID, ANDROID_CERT_SHA256 };

test('a trial has passkeys on localhost, for the web alone', async () => {
  const { stranger, url } = await useServer();
  const origin = url.replace('127.0.0.1', 'localhost');
  expect(await stranger.ok('GET', '/auth/passkeys')).toEqual({ origin, platforms: ['web'] });
  for (const file of ['apple-app-site-association', 'assetlinks.json']) {
    expect((await stranger.send('GET', `/.well-known/${file}`)).status).toBe(404);
  }
});

test.each([
  ['https://rewards.example.com', ['web', 'ios', 'android']],
  ['https://rewards.example.com:8443', ['web']],
  ['http://rewards.example.com', []],
  ['https://192.0.2.1', []],
  ['https://[2001:db8::1]', []],
])('at %s passkeys work on %j', async (PUBLIC_URL, platforms) => {
  const { stranger } = await useServer({ environment: { PUBLIC_URL, ...PHONES } });
  expect((await stranger.ok('GET', '/auth/passkeys')).platforms).toEqual(platforms);
  expect((await stranger.send('POST', '/auth/passkeys/options')).status).toBe(platforms.length > 0 ? 200 : 404);
});

test('the well-known files name both apps, as JSON', async () => {
  const { stranger } = await useServer({ environment: { PUBLIC_URL: 'https://rewards.example.com', ...PHONES } });
  expect(await stranger.ok('GET', '/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: [APPLE_APP_ID] },
  });
  expect(await stranger.ok('GET', '/.well-known/assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'org.foodwasterewards.app',
        sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
      },
    },
  ]);
});

test.each([
  ['Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36', 'Chrome on Android'],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Version/18.6 Mobile/15E148 Safari/604.1',
    'Safari on iPhone',
  ],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0', 'Edge on Windows'],
  ['FoodWasteRewards/1 CFNetwork/3826.600.41 Darwin/24.6.0', 'iPhone'],
  ['okhttp/4.12.0', 'Android'],
  ['Call 555-0100 to keep your account', 'Unknown device'],
])('%s is named %s', (userAgent, name) => {
  expect(deviceName(userAgent)).toBe(name);
});
