import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const RULES_ABOUT_COLOR = ['color-contrast', 'link-in-text-block'];
/** A phone's page at 150% zoom, which is how a browser gives large text. */
const OTHER_SIZES = { large: { width: 260, height: 563 }, desk: { width: 1280, height: 800 } };

let screensSeen = 0;

async function expectNothingSerious(axe: AxeBuilder): Promise<void> {
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(serious).toEqual([]);
}

/** The app hears of a change at the next frame, and has drawn it by the one after. */
async function redrawn(page: Page, change: Promise<void>): Promise<void> {
  await change;
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
}

async function savePictures(page: Page, folder: string): Promise<void> {
  const { file, line } = test.info();
  const name = `${path.basename(file, '.spec.ts')}-${line}-${screensSeen++}`;
  const ownSize = page.viewportSize() ?? OTHER_SIZES.desk;
  for (const [sizeName, size] of Object.entries({ ...OTHER_SIZES, own: ownSize })) {
    await redrawn(page, page.setViewportSize(size));
    for (const colorScheme of ['dark', 'light'] as const) {
      await redrawn(page, page.emulateMedia({ colorScheme }));
      await page.screenshot({ path: path.join(folder, `${name}-${sizeName}-${colorScheme}.png`) });
    }
  }
}

/**
 * Fails on anything that axe rates serious or critical in what the page shows now, in light or in dark.
 * With `SCREENSHOTS_DIR`, it also saves pictures of the page in both, at three sizes.
 */
export async function expectAccessible(page: Page): Promise<void> {
  await expectNothingSerious(new AxeBuilder({ page }));
  await redrawn(page, page.emulateMedia({ colorScheme: 'dark' }));
  await expectNothingSerious(new AxeBuilder({ page }).withRules(RULES_ABOUT_COLOR));
  await redrawn(page, page.emulateMedia({ colorScheme: 'light' }));
  if (process.env.SCREENSHOTS_DIR) await savePictures(page, process.env.SCREENSHOTS_DIR);
}
