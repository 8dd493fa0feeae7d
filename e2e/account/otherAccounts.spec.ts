import { changeAddress } from '../../server/features/accounts/staff/changeAddress';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, field, shown } from '../support/steps/screenParts';
import { signInByMail } from '../support/steps/signIn';

test('after a change of address, the old one leads to no empty account unasked', async ({ page, server, shopper }) => {
  const [from, to] = [shopper.user.email, 'new@example.com'];
  await changeAddress(server.context.db, { login: 'operator' }, { userId: shopper.user.id, from, to }, new Date());
  await page.reload();
  await expect.soft(shown(page, 'Your account has a new address')).toBeVisible();
  await expect.soft(field(page, 'E-mail address')).toHaveValue('');

  await signInByMail(page, server, from);
  await expect(shown(page, 'was moved to another one')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use the new address').click();
  await expect(field(page, 'E-mail address')).toHaveValue('');

  await signInByMail(page, server, from);
  await button(page, 'Start a new account here').click();
  await expect(field(page, 'Your name')).toHaveValue('');
});

test("a link to another account's claim does not call it deleted, and leads to it", async ({
  page,
  server,
  shopper: _signedIn,
}) => {
  const owner = await server.signIn('owner@example.com');
  const reviewer = await server.reviewer();
  const { id } = await reviewer.approve(await owner.claim(), {});
  await reviewer.ok('POST', `/review/${id}/reopen`);
  await page.goto(`/app/claim/${id}`);
  await expect(shown(page, 'You are signed in as shopper@example.com')).toBeVisible();
  await expect(shown(page, 'deleted')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Switch account').click();
  await signInByMail(page, server, owner.user.email);
  await expect(shown(page, 'Approval taken back')).toBeVisible();
  await expectAccessible(page);
});
