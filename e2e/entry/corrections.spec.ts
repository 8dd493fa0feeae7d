import type { Page } from '@playwright/test';
import { drawReceipt } from '../../server/commands/drawn/receiptPicture';
import { changeProgram } from '../../server/features/program/changeProgram';
import { drawWornPaper } from '../../server/features/reading/testing/wornPaper';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { labelPicture } from '../support/pictures';
import { enterBestBy, enterItem, expectPending, fillClaim, SPINACH, submissionsOf } from '../support/steps/claimSteps';
import { chooseFromLibrary } from '../support/steps/photoSteps';
import { button, field, figure, openedDialog, shown } from '../support/steps/screenParts';
import { openApp } from '../support/steps/signIn';

const MOST_TAPS = 6;

/** From Home, changes the price of the $4.00 milk to $5.00. Gives the taps. */
async function correctPrice(page: Page, onDetail: () => Promise<unknown> = async () => {}): Promise<number> {
  let taps = 0;
  await page.exposeFunction('noteTap', () => taps++);
  await page.evaluate(`document.addEventListener('pointerdown', () => noteTap(), true)`);
  await button(page, /^Whole milk.*Pending/).click();
  await expect(button(page, 'Edit claim')).toBeInViewport();
  await onDetail();
  await button(page, 'Edit claim').click();
  await expect(button(page, 'Submit')).toBeDisabled();
  await expectAccessible(page);
  await button(page, /Whole milk.*\$4\.00/).click();
  await field(page, 'Price paid').click();
  await field(page, 'Price paid').fill('5');
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  return taps;
}

test('a price sent from another device is corrected in 6 taps, with no new photo', async ({
  page,
  server,
  shopper,
}) => {
  const [other, reviewer] = [await server.signIn(), await server.reviewer()];
  for (let reviewed = 0; reviewed < 5; reviewed++) await other.earn(80, reviewer);
  const claim = await shopper.claim();
  await openApp(page);
  const uploads: string[] = [];
  page.on('request', (request) => request.url().endsWith('/photos') && uploads.push(request.url()));

  expect(await correctPrice(page, () => expectAccessible(page))).toBe(MOST_TAPS);
  await expectPending(page, '$1.00');
  await expect(page.getByTestId('celebration')).toContainText('Correction submitted');
  await expect(shown(page, 'Replaces an earlier claim')).toBeVisible();
  await expect(shown(page, 'Review usually takes')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(figure(page, 'pending-balance')).toContainText('$1.00');
  const [{ id }, ...others] = await submissionsOf(shopper);
  expect(await shopper.ok('GET', `/claims/${id}`)).toMatchObject({ replaces: claim.id, receipt: claim.receipt });
  expect([uploads, others]).toEqual([[], []]);
  await button(page, /^Whole milk/).click();
  await expectPending(page, '$1.00');
  await expect(page.getByTestId('celebration')).toHaveCount(0);
});

test('a correction waits offline, and each screen says what stands meanwhile', async ({ page, context, shopper }) => {
  await shopper.claim();
  await openApp(page);
  expect(await correctPrice(page, () => context.setOffline(true))).toBe(MOST_TAPS);
  await expect(shown(page, /back online\.\s+It will replace the claim that you sent/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Whole milk.*\$1\.00, Waiting to send, It will replace/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Whole milk.*\$0\.80, Pending/).click();
  await expect(shown(page, 'Your correction is waiting to send')).toBeVisible();
  await expectPending(page, '$0.80');
  await expectAccessible(page);

  await context.setOffline(false);
  await expectPending(page, '$1.00');
  expect(await submissionsOf(shopper)).toMatchObject([{ rewardCents: 100 }]);
});

test('changes that are discarded after a failed Submit leave the claim as it was', async ({ page, shopper }) => {
  const claim = await shopper.claim();
  await openApp(page);
  await page.route('/claims', (route) => route.abort());
  await correctPrice(page);
  await expect(shown(page, 'We could not reach the server')).toBeVisible();
  await button(page, 'Discard changes').click();
  await button(await openedDialog(page, 'Discard your changes?'), 'Discard').click();
  await expect(page.getByRole('status')).toHaveText('Changes discarded');
  await expectPending(page, '$0.80');
  expect(await submissionsOf(shopper)).toMatchObject([{ id: claim.id, rewardCents: 80 }]);
});

test('a rejected claim and Shelfie name the unreadable photo, and go again once it is retaken', async ({
  page,
  server,
  shopper,
}) => {
  const reviewer = await server.reviewer();
  const reject = (id: string, photoKey: string) =>
    reviewer.ok('POST', `/review/${id}/reject`, { reason: 'unreadable_photo', note: 'It is blurred.', photoKey });
  const claim = await shopper.claim({ items: [{}, { productName: 'Rye loaf', upc: null }] });
  await reject(claim.id, claim.items[1].datePhotoKey);
  const shelfie = await shopper.shelfie();
  await reject(shelfie.id, shelfie.photoKey);
  await openApp(page);

  await button(page, /^Whole milk.*Rejected/).click();
  await expect(shown(page, /It is blurred\.\s+Photo to retake: Best-by date of item 2/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fix and send again').dblclick();
  await expect(shown(page, 'Photo to retake: Date photo of item 2')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, /Retake this photo/)).toHaveCount(1);
  await button(page, 'Go to that photo').click();
  await expect(shown(page, 'The reviewer could not read this photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retake').click();
  await chooseFromLibrary(page, labelPicture('SHARP'));
  await button(page, 'Next').click();
  await expect(shown(page, /Retake this photo|Photo to retake|not retaken/)).toHaveCount(0);
  await button(page, 'Submit').click();
  await expectPending(page, '$1.60');
  await button(page, /^Replaces an earlier claim.*Unreadable photo/).click();
  await expect(button(page, /^You sent a correction/)).toBeVisible();
  await expect(button(page, 'Fix and send again')).toHaveCount(0);

  await openApp(page);
  await button(page, /^Greek yogurt.*Rejected/).click();
  await button(page, 'Fix and send again').click();
  await expect(field(page, 'Shelf price')).toHaveValue('3.49');
  await expect(shown(page, 'Photo to retake: Shelf photo')).toHaveCount(1);
  await expectAccessible(page);
  const shelf = page.getByRole('group', { name: 'Shelf photo' });
  await button(shelf, 'Retake').click();
  await chooseFromLibrary(shelf, labelPicture('SHELF'));
  await button(page, 'Submit').click();
  await expectPending(page, '$0.25');
});

test('changes can be discarded, and those to a claim approved meanwhile are said to be too late', async ({
  page,
  server,
  shopper,
}) => {
  await server.setProgram({ maxUnitsPerItem: 4 });
  const loaf = { productName: 'Rye loaf', upc: null, priceCents: 129, quantity: 3 };
  const claim = await shopper.claim({ items: [{}, loaf] });
  await openApp(page);
  await button(page, /^Whole milk/).click();

  async function changeStore(): Promise<void> {
    await button(page, 'Edit claim').click();
    await expect(shown(page, '3 × $0.26 = $0.78')).toBeVisible();
    await button(page, /Corner Market/).click();
    await field(page, 'Store').fill('Hillside Foods');
    await button(page, 'Next').click();
  }

  await changeStore();
  await button(page, 'Save and close').click();
  await expect(shown(page, 'You have unsent changes')).toBeVisible();
  await button(page, 'Open your changes').click();
  await button(page, 'Discard changes').click();
  await button(await openedDialog(page, 'Discard your changes?'), 'Discard').click();
  await expectPending(page, '$1.58');

  await changeStore();
  const decision = { declinedItems: [1], note: 'The loaf is not on the receipt.' };
  await (await server.reviewer()).approve(claim, decision);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText(/Too late to change.*already been approved/);
  await expectAccessible(page);
  await button(page, 'Discard changes').click();
  await expect(figure(page, 'reward')).toContainText(/Approved.*\$0\.80/);
  await expect(shown(page, 'Lowered from $1.58')).toBeVisible();
  await expect(shown(page, /Not accepted: Rye loaf \(\$0\.78\)\s+The loaf is not on the receipt/)).toBeVisible();
  await expect(button(page, 'Edit claim')).toHaveCount(0);
  await expectAccessible(page);
});

test('a claim that the budget has no room for says why, and is submitted again later', async ({
  page,
  server,
  shopper,
}) => {
  const budget = (budgetCents: number | null) => changeProgram(server.context.db, { budgetCents }, server.clock.now());
  await fillClaim(page, shopper.today(2));
  await budget(50);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText(/Not sent.*budget.*Your draft is kept/s);
  await expectAccessible(page);
  await button(page, 'Save and close').click();
  await budget(null);
  await button(page, /^Greek yogurt/).click();
  await expect(shown(page, 'It will not be sent until you submit it again.')).toBeVisible();
  await button(page, 'Submit').click();
  await expectPending(page, '$0.80');
});

test.describe('on default settings', () => {
  test('a receipt that is already claimed leads to its claim, which takes a forgotten item as its last correction', async ({
    page,
    shopper,
  }) => {
    const paper = await drawReceipt({ date: shopper.today() });
    const first = await shopper.claim({ receipt: { photoKey: await shopper.upload(paper), totalCents: 1048 } });
    await shopper.correct(await shopper.correct(first, { priceCents: 390 }), { priceCents: 400 });
    await shopper.ok('POST', '/receipts/read', { photoKey: first.receipt.photoKey });

    await button(page, 'New claim').click();
    await chooseFromLibrary(page, paper);
    await button(page, 'Edit that claim').click();
    await button(page, 'Add another item').click();
    await enterItem(page, { barcode: SPINACH, name: 'Baby spinach', price: '3.49' });
    await enterBestBy(page, shopper.today(1));
    await button(page, 'Submit').click();
    await expectPending(page, '$1.50');
    await expect(shown(page, 'corrected 3 times, which is the limit')).toBeVisible();
    await expect(button(page, 'Edit claim')).toHaveCount(0);

    await button(page, 'Back').click();
    await expect(button(page, /^Whole milk \+ 1 more/)).toHaveCount(1);
    await expect(shown(page, 'Not sent yet')).toHaveCount(0);
  });

  test('a likely second photo of a claimed receipt, sent from offline, brings its item to that claim', async ({
    page,
    context,
    shopper,
  }) => {
    const photoKey = await shopper.upload(await drawReceipt({ date: shopper.today() }));
    await shopper.claim({ receipt: { photoKey, totalCents: 1048 } });
    await context.setOffline(true);
    const spinach = { barcode: SPINACH, name: 'Baby spinach', price: '3.49' };
    const picture = await drawWornPaper(shopper.today());
    await fillClaim(page, shopper.today(1), { picture, total: '10.48', ...spinach });
    await button(page, 'Submit').click();
    await context.setOffline(false);

    await expect(button(page, 'It is a different receipt')).toBeVisible();
    await expect(shown(page, 'Choose above how to go on.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Edit that claim').click();
    await expect(button(page, /Whole milk.*\$4\.00/)).toBeVisible();
    await button(page, 'Submit').click();
    await expectPending(page, '$1.50');
    expect(await submissionsOf(shopper)).toMatchObject([{ itemCount: 2 }]);
  });
});
