import { turnTo } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, field } from '../support/steps/screenParts';

const INKS = { dark: 'rgb(255, 244, 226)', light: 'rgb(43, 27, 14)' };

test('the app follows a change of appearance that comes while it is drawing', async ({ page, shopper: _ }) => {
  await button(page, 'New Shelfie').click();
  const name = field(page, 'Product name');
  // A field is drawn again whenever it gains or loses the focus. Real focus would make the browser announce the change first.
  await name.evaluate((input) => {
    for (const type of ['focusin', 'focusout'])
      setInterval(() => input.dispatchEvent(new Event(type, { bubbles: true })));
  });
  for (const colorScheme of ['dark', 'light', 'dark', 'light'] as const) {
    await turnTo(page, colorScheme);
    await expect(name).toHaveCSS('color', INKS[colorScheme]);
  }
});
