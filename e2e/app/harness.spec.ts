import { expect, test } from '../support/fixtures';
import { findLayoutFaults } from '../support/layout';
import { openApp } from '../support/steps/signIn';

test('the checks that run after every journey notice what they are for', async ({ page, pageProblems }) => {
  await openApp(page);
  await page.route('https://outside.invalid/**', (route) =>
    route.fulfill({ body: 'Answered without leaving the browser' }),
  );
  await page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'document.title = "inline"' }));
    console.error('Logged');
    setTimeout(() => {
      throw new Error('On purpose');
    });
  });
  await expect.poll(() => pageProblems.length).toBe(3);
  await page.goto('https://outside.invalid/');

  expect(pageProblems.splice(0).sort()).toEqual([
    'Content security policy refused inline (script-src-elem)',
    'Logged',
    'Request beyond loopback: https://outside.invalid/',
    expect.stringContaining('On purpose'),
  ]);
});

test('the check of a layout notices each kind of fault, and allows what scrolling shows', async ({ page }) => {
  await page.setContent(`
    <p style="width: 30px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap">$104.40</p>
    <p style="width: 30px; overflow-wrap: anywhere">$23.40</p>
    <p style="height: 20px; overflow: hidden">Bought<br>Jan 5, 2027</p>
    <p style="width: 20px; overflow-wrap: anywhere">Yogurt</p>
    <button style="position: fixed; left: 380px">Settings</button>
    <div style="height: 60px; overflow: auto"><button style="margin-top: 900px">Withdraw $11.40</button></div>
    <button style="position: fixed; bottom: 0">Library</button>
    <div style="position: fixed; bottom: 0; width: 100%; height: 80px"></div>`);

  expect(await page.evaluate(findLayoutFaults)).toEqual([
    '"$104.40" is cut off in "$104.40"',
    '"$23.40" is broken across lines in "$23.40"',
    '"Jan 5, 2027" is cut off in "Jan 5, 2027"',
    '"Jan" is cut off in "Jan 5, 2027"',
    '"Yogurt" is broken across lines in "Yogurt"',
    '"Settings" is cut off in "Settings"',
    '"Settings" is cut off',
    '"Library" is out of reach',
  ]);
});
