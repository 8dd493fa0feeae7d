import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/components/theme/colors';

const LAYOUT_MS = 400;
const RULES_ABOUT_COLOR = ['color-contrast', 'link-in-text-block'];
const SIZES = {
  phone: { width: 390, height: 844 },
  /** A phone's page at 150% zoom, which is how a browser gives large text. */
  large: { width: 260, height: 563 },
  desk: { width: 1280, height: 800 },
};

let screensSeen = 0;

/** The app has no frames, so axe need not open a second page to put their results together. */
function axeOn(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function expectNothingSerious(axe: AxeBuilder): Promise<void> {
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(serious).toEqual([]);
}

/** Waits until nothing is left on the other appearance's ground. */
export async function turnTo(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const { ground } = colorScheme === 'dark' ? LIGHT_COLORS : DARK_COLORS;
  const channels = [...Buffer.from(ground.slice(1), 'hex')].join(', ');
  await page.waitForFunction(
    (other) => [...document.querySelectorAll('div')].every((part) => getComputedStyle(part).backgroundColor !== other),
    `rgb(${channels})`,
  );
}

async function savePictures(page: Page, folder: string): Promise<void> {
  const { file, line } = test.info();
  const name = `${path.basename(file, '.spec.ts')}-${line}-${screensSeen++}`;
  const ownSize = page.viewportSize() ?? SIZES.phone;
  for (const [sizeName, size] of Object.entries(SIZES)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await turnTo(page, colorScheme);
      await page.screenshot({ path: path.join(folder, `${name}-${sizeName}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(ownSize);
}

/**
 * Fails on anything that axe rates serious or critical in what the page shows now, in light or in dark.
 * With `SCREENSHOTS_DIR`, it also saves pictures of the page in both, at three sizes.
 */
export async function expectAccessible(page: Page): Promise<void> {
  await expectNothingSerious(axeOn(page));
  await turnTo(page, 'dark');
  await expectNothingSerious(axeOn(page).withRules(RULES_ABOUT_COLOR));
  await turnTo(page, 'light');
  if (process.env.SCREENSHOTS_DIR) await savePictures(page, process.env.SCREENSHOTS_DIR);
}
