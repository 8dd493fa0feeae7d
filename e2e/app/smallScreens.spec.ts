import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import type { RootStackParams } from '../../src/screens/routes';
import { expect, test } from '../support/fixtures';
import { expectToFitSmallScreens, SMALL_SCREENS } from '../support/layout';
import { barcodePicture, labelPicture, receiptPicture } from '../support/pictures';
import { endTransfer, saveBankDetails } from '../support/steps/accountSteps';
import { enterReceipt, expectPending, YOGURT } from '../support/steps/claimSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, figure, openedDialog, shown } from '../support/steps/screenParts';
import { openApp, signInByMail } from '../support/steps/signIn';

const STAFF_SCREENS = ['ReviewQueue', 'ReviewDetail', 'Decisions', 'Program', 'Shopper'];
const EMAIL = 'maximiliana.featherstonehaugh@example.com';
const NAME = 'Maximiliana Featherstonehaugh';
const PRODUCT = 'Organic whole milk Greek yogurt with honey and toasted almonds';
const STORE = 'Corner Market and Garden Center of North Sacramento';

/** Read from the routes, so that a new screen fails the tour until it is on it. */
function shopperScreens(): string[] {
  const [, routes = ''] = /RootStackParams = \{(.*?)^\}/ms.exec(readFileSync('src/screens/routes.ts', 'utf8')) ?? [];
  return [...routes.matchAll(/^ {2}(\w+):/gm)].map(([, name]) => name).filter((name) => !STAFF_SCREENS.includes(name));
}

/** With no scrolling, and clear of the footer. */
function expectInSight(part: Locator): Promise<void> {
  return expect.soft(part).toBeInViewport({ ratio: 0.99, timeout: 1_500 });
}

async function onEachSmallPhone(page: Page, check: () => Promise<void>): Promise<void> {
  for (const size of [SMALL_SCREENS['320 px'], { width: 360, height: 640 }]) {
    await page.setViewportSize(size);
    await check();
  }
}

test("every shopper's screen fits 320 px and 200% text, with a long name and $104.40", async ({ page, server }) => {
  test.slow();
  const seen = new Set<string>();
  async function see(screen: keyof RootStackParams, landmark: Locator): Promise<void> {
    await landmark.waitFor();
    await expectToFitSmallScreens(page, screen);
    seen.add(screen);
  }
  async function seeDialog(screen: keyof RootStackParams, title: RegExp): Promise<Locator> {
    const dialog = await openedDialog(page, title);
    await see(screen, dialog);
    return dialog;
  }

  await page.goto(server.context.publicUrl ?? '');
  await see('Welcome', button(page, 'Use a passkey'));
  await field(page, 'E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  await see('Welcome', field(page, 'Code'));
  await field(page, 'Code').fill(server.mailbox.codeFor(EMAIL));
  await button(page, 'Sign in').click();
  await see('ProfileSetup', field(page, 'Your name'));
  await field(page, 'Your name').fill(NAME);
  await button(page, 'Continue').click();
  await see('Home', button(page, 'New claim'));

  const [shopper, reviewer] = [await server.signIn(EMAIL), await server.reviewer()];
  for (let claims = 0; claims < 4; claims++) await shopper.earn(2610, reviewer);
  await page.reload();
  await see('Home', shown(page, '$104.40 earned'));
  await expect(figure(page, 'available-balance')).toContainText('$104.40');

  await button(page, 'New claim').click();
  await see('ClaimReceipt', button(page, 'Take photo'));
  await chooseFromLibrary(page, receiptPicture('CORNER MARKET', ['GREEK YOGURT     14.40', 'TOTAL           104.40']));
  await shown(page, 'Receipt read').waitFor();
  await field(page, 'Store').fill(STORE);
  await page.getByRole('radio', { name: /^Today/ }).click();
  await field(page, 'Receipt total').fill('104.40');
  await see('ClaimReceipt', button(page, 'Retake'));
  await button(page, 'Next').click();
  await see('ClaimBarcode', button(page, 'No barcode?'));
  await chooseFromLibrary(page, barcodePicture(YOGURT));
  await field(page, 'Barcode number').fill(YOGURT);
  await field(page, 'Product name').fill(PRODUCT);
  await field(page, 'Price paid').fill('14.40');
  await see('ClaimBarcode', figure(page, 'reward'));
  await button(page, 'Next').click();
  await see('ClaimDate', shown(page, 'Step 3 of 3'));
  await chooseFromLibrary(page, labelPicture());
  await page.getByRole('radio', { name: /^Today/ }).click();
  await see('ClaimDate', button(page, 'Retake'));
  await button(page, 'Next').click();
  await see('ClaimSubmit', button(page, 'Submit'));
  await page.context().setOffline(true);
  await button(page, 'Submit').click();
  await see('ClaimSubmit', shown(page, 'Saved as a draft'));
  await page.context().setOffline(false);
  await expectPending(page, '$2.88');
  await see('SubmissionDetail', figure(page, 'reward'));
  await button(page, 'Back').click();

  await button(page, 'New Shelfie').click();
  await see('NewShelfie', button(page, 'Take photo'));
  await chooseFromLibrary(page.getByRole('group', { name: 'Shelf photo' }), labelPicture());
  await field(page, 'Product name').fill(PRODUCT);
  await field(page, 'Shelf price').fill('104.40');
  await button(page, 'Submit').click();
  await see('NewShelfie', page.getByRole('alert').first());
  await button(page, 'Back').click();

  await button(page, /^Food you rescued/).click();
  await see('History', page.getByRole('heading', { name: 'History' }));
  await button(page, /^Whole milk/)
    .first()
    .click();
  await see('SubmissionDetail', figure(page, 'reward'));
  await page.goto(server.context.publicUrl ?? '');
  await button(page, 'Help').click();
  await see('Help', page.getByRole('heading', { name: 'Help', exact: true }));
  await button(page, 'Back').click();

  await button(page, /^Wallet/).click();
  await button(page, 'Add bank details').click();
  await see('BankDetails', field(page, 'Routing number'));
  await saveBankDetails(page);
  await see('Wallet', button(page, 'Withdraw $104.40'));
  await button(page, 'Withdraw $104.40').click();
  await button(await seeDialog('Wallet', /^Withdraw/), 'Confirm withdrawal').click();
  await expect(figure(page, 'available-balance')).toContainText('$0.00');
  await endTransfer(server, 'FAILED', 'Account closed');
  await see('Wallet', shown(page, /^Failed$/));
  await button(page, 'Back').click();
  await see('Home', button(page, 'Settings'));

  await button(page, 'Settings').click();
  await see('Settings', field(page, 'Your name'));
  await button(page, /^Delete account/).click();
  await seeDialog('Settings', /^Delete your account/);

  expect([...seen].sort()).toEqual(shopperScreens().sort());
});

test('on a small phone Welcome shows the offer, and two errors leave the form in sight', async ({ page, server }) => {
  // With a challenge in hand, the passkey's prompt would open even offline.
  await page.route('**/auth/passkeys/options', (route) => route.abort());
  await page.goto(server.context.publicUrl ?? '');
  await button(page, 'Use a passkey').waitFor();
  await onEachSmallPhone(page, () => expectInSight(shown(page, '20% back')));

  await page.context().setOffline(true);
  await button(page, 'Use a passkey').click();
  await field(page, 'E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expectToFitSmallScreens(page, 'Welcome');
  await field(page, 'E-mail address').scrollIntoViewIfNeeded();
  await expectInSight(field(page, 'E-mail address'));
});

test('on a small phone every way to a photo is in sight, with the shutter', async ({ page, server, timezoneId }) => {
  const shopper = await server.signIn(EMAIL, { timeZone: timezoneId });
  const reading = { upc: YOGURT.padStart(14, '0'), bestByDate: shopper.today(1), isDateInCode: true };
  await page.route('/barcodes/read', (route) => route.fulfill({ json: reading }));
  const expectSources = (...others: Locator[]): Promise<void> =>
    onEachSmallPhone(page, async () => {
      await Promise.all(
        [button(page, 'Take photo'), button(page, 'Choose from library'), ...others].map(expectInSight),
      );
    });
  await openApp(page);
  await signInByMail(page, server, EMAIL);

  await button(page, 'New claim').click();
  await expectSources(button(page, 'Choose a PDF'));
  await enterReceipt(page);
  await expectSources(button(page, 'No barcode?'));
  await chooseFromLibrary(page, barcodePicture(YOGURT));
  await field(page, 'Product name').fill('Greek yogurt');
  await field(page, 'Price paid').fill('4');
  await button(page, 'Next').click();
  await shown(page, 'Your barcode photo shows it').waitFor();
  await expectSources(shown(page, 'Your barcode photo shows it'), button(page, 'Use the barcode photo'));
});
