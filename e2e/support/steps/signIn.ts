import { expect, type Page } from '@playwright/test';
import type { Account } from '../../../server/testing/account';
import type { TestServer } from '../../../server/testing/testServer';

/** From the Welcome screen, with the code that the server mails. Does not wait for the next screen. */
export async function signInByMail(page: Page, server: TestServer, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(server.mailbox.codeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Loads the app and waits until it has fetched what it needs to work offline. */
export async function openApp(page: Page): Promise<void> {
  const preloads = [/zxing_reader.*\.wasm$/, /gestureParts.*\.js$/].map((file) =>
    page.waitForEvent('requestfinished', (request) => file.test(request.url())),
  );
  await Promise.all([page.goto('/'), ...preloads]);
}

/** Opens the app on Home, signed in as `account`, whose profile is already set up. */
export async function openAs(page: Page, server: TestServer, account: Account): Promise<void> {
  await openApp(page);
  await signInByMail(page, server, account.user.email);
  await expect(page.getByRole('button', { name: 'New claim' })).toBeVisible();
}
