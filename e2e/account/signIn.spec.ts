import { formatDate } from '../../src/utils/domain/calendarDate';
import type { Program } from '../../src/utils/domain/schemas/program';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, expectErrorBeside, field, shown } from '../support/steps/screenParts';
import { openApp, signInByMail } from '../support/steps/signIn';

const EMAIL = 'shopper@example.com';

test('a newcomer reads the offer, signs up and lands on an empty Home', async ({ page, server }) => {
  const { endDate } = await server.stranger.ok<Program>('GET', '/program');
  await openApp(page);
  await expect(shown(page, `Runs until ${formatDate(endDate)}`)).toBeVisible();
  await expect(shown(page, 'No real money moves.')).toBeVisible();
  await expectAccessible(page);

  await signInByMail(page, server, ' Shopper@Example.com ');
  await button(page, 'Continue').click();
  await expectErrorBeside(page, 'Your name', 'Enter your name.');
  await expect(shown(page, EMAIL)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Your name').fill('Test Shopper');
  await field(page, 'Your name').press('Enter');
  await expect(page.getByRole('heading', { name: 'Hi, Test Shopper' })).toBeVisible();
  await expect(shown(page, /^[123]\. /)).toHaveCount(3);
  await expect(button(page, /^Reviewer queue/)).toBeHidden();
  await expectAccessible(page);
});

test('a wrong code is refused beside its field, and a new code signs in', async ({ page, server }) => {
  await server.signIn(EMAIL);
  await openApp(page);
  await field(page, 'E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  await expect(shown(page, /printed in the terminal/)).toBeVisible();

  await field(page, 'Code').fill(server.mailbox.codeFor(EMAIL) === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expectErrorBeside(page, 'Code', /wrong or has expired/);
  await expect(field(page, 'Code')).toBeFocused();
  await expectAccessible(page);

  await button(page, 'Send a new code').click();
  await expect(page.getByRole('status')).toHaveText('We sent a new code');
  expect(server.mailbox.messages).toHaveLength(2);
  await field(page, 'Code').fill(server.mailbox.codeFor(EMAIL).replace(/^.../, '$& '));
  await button(page, 'Sign in').click();
  await expect(button(page, 'New claim')).toBeEnabled();
});

test('a mistyped address can be corrected, before and after the code is sent', async ({ page }) => {
  await openApp(page);
  await field(page, 'E-mail address').fill('shopper.example.com');
  await button(page, 'Send code').click();
  await expectErrorBeside(page, 'E-mail address', /Enter an e-mail address/);

  await field(page, 'E-mail address').fill('shoper@example.com');
  await button(page, 'Send code').click();
  await button(page, 'Use a different address').click();
  await expect(field(page, 'E-mail address')).toHaveValue('shoper@example.com');
});

test('a sign-in that the server has ended returns to Welcome, and the draft is there afterwards', async ({
  page,
  server,
  shopper: _signedIn,
}) => {
  await button(page, 'New claim').click();
  await field(page, 'Store').fill('Hillside Foods');
  await server.context.db.deleteFrom('sessions').execute();
  await button(page, 'Save and close').click();
  await expect(shown(page, 'Please sign in again')).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue(EMAIL);

  await signInByMail(page, server, EMAIL);
  await expect(button(page, /^Unfinished claim.*Hillside Foods/)).toBeVisible();
});

test('a code can be entered after a restart, pasted with its direction marks', async ({ page, server }) => {
  await server.signIn(EMAIL);
  await openApp(page);
  await field(page, 'E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();

  await page.reload();
  await expect(shown(page, `sent to ${EMAIL}`)).toBeVisible();
  await field(page, 'Code').fill(`\u202d${server.mailbox.codeFor(EMAIL)}\u202c`);
  await button(page, 'Sign in').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a code whose request seemed to fail can be entered, and used-up tries are named', async ({ page, server }) => {
  await openApp(page);
  await page.route('/auth/code', (route) => route.fetch().then(() => route.abort()));
  await field(page, 'E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('could not reach the server');
  await button(page, 'I already have a code').click();

  const wrongCode = server.mailbox.codeFor(EMAIL) === '000000' ? '111111' : '000000';
  let message = '';
  for (let tries = 0; tries < 6; tries++) {
    await field(page, 'Code').fill(wrongCode);
    const [reply] = await Promise.all([page.waitForResponse('/auth/verify'), button(page, 'Sign in').click()]);
    ({ message } = await reply.json());
    await expect(page.getByRole('alert')).toContainText(message);
  }
  expect(message).toMatch(/tries/);
});

test('a sign-in stored by release 0.1.0 opens, even with a field missing from its account', async ({
  page,
  server,
}) => {
  const { user, token } = await server.signIn(EMAIL);
  await openApp(page);
  await page.evaluate((records) => Object.assign(localStorage, records), {
    sessionToken: `${user.id} ${token}`,
    [`account:${user.id}`]: JSON.stringify({ user: { ...user, country: undefined }, latest: [] }),
  });
  await page.route('/me', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'You are still signed in.')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'New claim')).toBeEnabled();
});

test('the right code signs in after its reply was lost, even past a reload', async ({ page, server }) => {
  await server.signIn(EMAIL);
  await openApp(page);
  await page.route('**/auth/verify', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await signInByMail(page, server, EMAIL);
  await expect(page.getByRole('alert')).toContainText('could not reach');
  await page.reload();
  await field(page, 'Code').fill(server.mailbox.codeFor(EMAIL));
  await button(page, 'Sign in').click();
  await expect(button(page, 'New claim')).toBeVisible();
});
