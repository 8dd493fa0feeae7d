import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/testing/testServer';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, field, openedDialog, shown } from '../support/steps/screenParts';
import { signInByMail } from '../support/steps/signIn';

const USE = 'Use a passkey';
const OFFER = 'Skip the code next time';

/** Opens the app by its name, as passkeys need, on a device that has a screen lock. */
async function openWithAuthenticator(page: Page, server: TestServer) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const device = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto(server.context.publicUrl ?? '');
  return {
    unlocks: (isUserVerified: boolean) => devTools.send('WebAuthn.setUserVerified', { ...device, isUserVerified }),
    credentials: async () => (await devTools.send('WebAuthn.getCredentials', device)).credentials,
  };
}

/** Like Safari before 17.4, it opens a prompt only within the tap that asks for it. */
function requireTapForPrompts(): void {
  for (const name of ['create', 'get']) {
    const prompt = navigator.credentials[name].bind(navigator.credentials);
    navigator.credentials[name] = (options) =>
      window.event?.isTrusted && /click|pointerup/.test(window.event.type)
        ? prompt(options)
        : Promise.reject(new DOMException('No user gesture', 'NotAllowedError'));
  }
}

async function signOut(page: Page): Promise<void> {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
}

test('a passkey is offered, signs in with nothing typed, and is refused once replayed or removed', async ({
  page,
  server,
  newDevice,
}) => {
  const device = await openWithAuthenticator(page, server);
  await expect(button(page, USE)).toBeVisible();
  await expectAccessible(page);
  await signInByMail(page, server, 'shopper@example.com');
  await field(page, 'Your name').fill('Sam');
  await button(page, 'Continue').click();
  await expect(shown(page, OFFER)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add a passkey').dblclick();
  await expect(page.getByRole('status')).toHaveText('Passkey added');
  await expect(shown(page, OFFER)).toBeHidden();
  expect(await device.credentials()).toMatchObject([{ isResidentCredential: true, rpId: 'localhost' }]);

  await signOut(page);
  const sent = page.waitForRequest('**/auth/passkeys/verify');
  await button(page, USE).click();
  await expect(page.getByRole('heading', { name: 'Hi, Sam' })).toBeVisible();
  const replay = await server.stranger.send('POST', '/auth/passkeys/verify', (await sent).postDataJSON());
  expect(replay).toMatchObject({ status: 401, body: { code: 'passkey_refused' } });

  await page.reload();
  await button(page, 'Settings').click();
  await expect(shown(page, /Last used/)).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(page.getByRole('alert')).toContainText('already has a passkey');
  await expectAccessible(page);

  // At an IP address no passkey can be used or added, but a lost phone's can be removed.
  const other = await newDevice();
  await other.goto('/');
  await expect(shown(other, /^Runs until/)).toBeVisible();
  await expect(button(other, USE)).toBeHidden();
  await signInByMail(other, server, 'shopper@example.com');
  await button(other, 'Settings').click();
  await button(other, /^Remove the passkey/).waitFor();
  await expect(button(other, 'Add a passkey')).toBeHidden();
  await button(other, /^Remove the passkey Chrome on/).click();
  const dialog = await openedDialog(other, 'Remove this passkey?');
  await expectAccessible(other);
  // The reply is lost, so the second try finds it gone.
  await other.route('**/me/passkeys/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(dialog, 'Remove passkey').click();
  await expect(dialog.getByRole('alert')).toBeVisible();
  await button(dialog, 'Remove passkey').click();
  await expect(other.getByRole('status')).toHaveText('Passkey removed');
  await expect(button(other, /^Remove the passkey/)).toBeHidden();

  // That has signed the lost phone out.
  await page.reload();
  await button(page, USE).click();
  await expect(page.getByRole('alert')).toContainText('no longer opens an account');
  await expectAccessible(page);
});

test("a closed prompt is no error, the offer comes once, and another server's passkey is refused", async ({
  page,
  server,
  newServer,
}) => {
  const shopper = await server.signIn('shopper@example.com');
  const device = await openWithAuthenticator(page, server);
  await device.unlocks(false);
  await signInByMail(page, server, shopper.user.email);
  await button(page, 'Add a passkey').click();
  await button(page, 'Not now').click();
  await expect(shown(page, OFFER)).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();

  await device.unlocks(true);
  await page.reload();
  await button(page, 'Settings').click();
  await button(page, 'Add a passkey').waitFor();
  await expect(page.getByText(OFFER)).toHaveCount(0);
  await button(page, 'Add a passkey').click();
  await expect(shown(page, /Not used yet/)).toBeVisible();

  await page.goto((await newServer()).context.publicUrl ?? '');
  await button(page, USE).click();
  await expect(page.getByRole('alert')).toContainText('no longer opens an account');
});

test('the prompt opens within the tap, as an older Safari needs', async ({ page, server }) => {
  await page.addInitScript(requireTapForPrompts);
  await openWithAuthenticator(page, server);
  const tapOnceReady = async (name: string): Promise<void> => {
    await expect(async () => {
      await button(page, name).click({ timeout: 1000 });
      await expect(button(page, name)).toBeHidden({ timeout: 1000 });
    }).toPass({ timeout: 10_000 });
  };
  await signInByMail(page, server, (await server.signIn('shopper@example.com')).user.email);
  await tapOnceReady('Add a passkey');
  await signOut(page);
  await tapOnceReady(USE);
  await expect(button(page, 'New claim')).toBeVisible();
});

test.describe('on a server whose passkeys belong to another host', () => {
  test.use({ serverOptions: { environment: { PUBLIC_URL: 'https://rewards.example.com' } } });

  test('no button shows', async ({ page, server }) => {
    await Promise.all([
      page.waitForResponse('**/auth/passkeys'),
      page.goto(server.url.replace('127.0.0.1', 'localhost')),
    ]);
    await expect(shown(page, /^Runs until/)).toBeVisible();
    await expect(button(page, USE)).toBeHidden();
  });
});
