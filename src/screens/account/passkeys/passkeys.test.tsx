import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { NativeModules, Platform } from 'react-native';
import { startServe } from '../../../../server/testing/command';
import { createStorage } from '../../../../server/testing/database/storage';
import { App } from '../../../App';
import { settle, waitOutDoubleTap } from '../../../components/testing/renderOnScreen';
import { SoftAuthenticator } from '../../../utils/testing/softAuthenticator';

jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
jest.mock('../../../utils/device/settings', () => ({ API_URL: 'https://rewards.example.com' }));
jest.mock('react-native-passkey', () => {
  require('react-native').NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
  return jest.requireActual('react-native-passkey');
});

const CERTIFICATE = Buffer.alloc(32, 0xfb);
const PHONE = {
  ios: { version: '18.0', tooOld: '14.8', origin: 'https://rewards.example.com' },
  android: { version: 35, tooOld: 27, origin: `android:apk-key-hash:${CERTIFICATE.toString('base64url')}` },
}[Platform.OS];
const PATIENT = { timeout: 30_000 };

let storage = null;
let server = null;

/** Stands for the proxy that serves the public address. */
function toServer({ method, url, headers, data }) {
  return new Promise((resolve, reject) => {
    const sent = Object.fromEntries(Object.entries(headers).filter(([, value]) => value));
    request(server.url + url, { method, headers: sent }, async (reply) =>
      resolve({ status: reply.statusCode, headers: reply.headers, data: await text(reply) }),
    )
      .on('error', reject)
      .end(data);
  });
}

beforeAll(async () => {
  storage = await createStorage('');
  server = await startServe({
    ...storage.environment,
    PUBLIC_URL: 'https://rewards.example.com',
    APPLE_APP_ID: 'ABCDE12345.org.foodwasterewards.app',
    ANDROID_CERT_SHA256: CERTIFICATE.toString('hex'),
  });
  axios.defaults.adapter = toServer;
});

afterAll(async () => {
  await server.stop();
  await storage.remove();
});

async function press(name) {
  const control = await screen.findByRole('button', { name, disabled: false }, PATIENT);
  await waitOutDoubleTap();
  await settle(() => void fireEvent.press(control));
}

const expectShown = async (words) => expect(await screen.findByText(words, {}, PATIENT)).toBeOnTheScreen();
const runOn = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

/** Android's half answers in JSON text, and iOS's with an object. */
function answerWith(nativeCall, answer) {
  nativeCall.mockImplementationOnce(async (options) => {
    const credential = answer(JSON.parse(options));
    return Platform.OS === 'android' ? JSON.stringify(credential) : credential;
  });
}

it('shows no button on a phone that is too old', async () => {
  runOn(PHONE.tooOld);
  render(<App />);
  await expectShown(/^Runs until/);
  expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
});

it('adds a passkey and signs in with it, and refuses a replayed, a foreign and a removed one', async () => {
  runOn(PHONE.version);
  const { create, get } = NativeModules.Passkey;
  const device = new SoftAuthenticator(PHONE.origin);
  const signInWith = (answer) => {
    answerWith(get, answer);
    return press('Use a passkey');
  };
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'shopper@example.com');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code', {}, PATIENT), await server.printed(/code.*?\b(\d{6})\b/));
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Your name', {}, PATIENT), 'Sam');
  await press('Continue');

  create.mockRejectedValueOnce({ code: 'UserCancelled' });
  await press('Add a passkey');
  await screen.findByRole('button', { name: 'Add a passkey', busy: false }, PATIENT);
  expect([create.mock.calls.length, screen.queryByText(/could not/)]).toEqual([1, null]);
  create.mockRejectedValueOnce({ code: 'NoCreateOption' });
  await press('Add a passkey');
  await expectShown(/Turn on a password manager/);
  answerWith(create, (options) => device.create(options));
  await press('Add a passkey');
  await expectShown('Passkey added');
  await press('Settings');
  await press('Sign out');

  let used = null;
  await signInWith((options) => {
    used = device.get(options);
    return used;
  });
  await expectShown('Hi, Sam');
  await press('Settings');
  await press('Sign out');
  await signInWith(() => used);
  await expectShown(/could not be checked/);
  await signInWith((options) => new SoftAuthenticator(PHONE.origin).get(options));
  await expectShown(/no longer opens an account/);

  await signInWith((options) => device.get(options));
  await press('Settings');
  await press(/^Remove the passkey/);
  await press('Remove passkey');
  await expectShown('Passkey removed');
  await press('Sign out');
  await signInWith((options) => device.get(options));
  await expectShown(/no longer opens an account/);
});
