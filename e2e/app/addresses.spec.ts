import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openQueue } from '../support/steps/accountSteps';
import { enterReceipt } from '../support/steps/claimSteps';
import { button, field, figure, shown } from '../support/steps/screenParts';
import { signInByMail } from '../support/steps/signIn';

const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });

test('a link leads through sign-in to its screen, which has a way Home', async ({ page, server }) => {
  const shopper = await server.signIn();
  const { id } = await shopper.claim();
  await page.goto(`/app/claim/${id}`);
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await signInByMail(page, server, shopper.user.email);
  await expect(figure(page, 'reward')).toContainText('$0.80');
  await expect(page).toHaveURL(`/app/claim/${id}`);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'New claim')).toBeVisible();
  await expect(page).toHaveURL('/');

  await page.goto('/app/wallet/bank');
  await expect(heading(page, 'Bank details')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/wallet');

  for (const address of [
    `/app/review/${id}`,
    '/app/queue',
    '/app/nothing',
    '/app/claim/..%2Fme',
    '/app/drafts/x/submit',
  ]) {
    await page.goto(address);
    await expect(button(page, 'New claim')).toBeVisible();
    await expect(page).toHaveURL('/');
  }
  for (const path of ['/nothing', '/review/x/y', '/apple']) {
    expect(await shopper.send('GET', path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  }

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test("a reload stays on a step of a draft, and the browser's Back and Forward still work", async ({
  page,
  shopper: _signedIn,
}) => {
  await button(page, 'New claim').click();
  await enterReceipt(page);
  await expect(page).toHaveURL(/\/app\/drafts\/.*\/barcode$/);
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Store')).toHaveValue(/./);
  await page.goBack();
  await expect(button(page, 'New claim')).toBeVisible();
  await page.goForward();
  await expect(shown(page, 'Step 1 of 3')).toBeVisible();
});

test("a word in place of a submission's id opens Home, though the server has a list by that name", async ({
  page,
  server,
}) => {
  await openQueue(page, server);
  await page.goto('/app/review/queue');
  await expect(button(page, 'New claim')).toBeVisible();
});
