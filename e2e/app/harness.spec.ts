import { expect, test } from '../support/fixtures';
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
