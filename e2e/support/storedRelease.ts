import { expect, type Page } from '@playwright/test';
import type { Account } from '../../server/testing/account';
import { enterBestBy } from './steps/claimSteps';
import { button, field } from './steps/screenParts';

type Texts = Record<string, string>;

/** What a release's web build left in a browser. */
type StoredRelease = {
  localStorage?: Texts;
  records?: Texts;
  photos: Record<string, { type: string; base64: string }>;
};

/** Puts the stored data back as it was, with this server's user id and token in place of the old server's. */
export async function restoreStorage(page: Page, release: StoredRelease, { user, token }: Account): Promise<void> {
  const [oldUserId, oldToken] = { ...release.localStorage, ...release.records }.sessionToken.split(' ');
  const stored: StoredRelease = JSON.parse(
    JSON.stringify(release).replaceAll(oldUserId, user.id).replaceAll(oldToken, token),
  );
  await page.goto('/program');
  await page.evaluate(async ({ localStorage: texts = {}, records, photos }) => {
    async function fill(database: string, storeName: string, entries: [string, unknown][]): Promise<void> {
      const request = indexedDB.open(database);
      request.onupgradeneeded = () => {
        const store = request.result.createObjectStore(storeName);
        for (const [key, value] of entries) store.put(value, key);
      };
      await new Promise((resolve) => request.addEventListener('success', resolve));
    }
    for (const [key, text] of Object.entries(texts)) localStorage.setItem(key, text);
    if (records) await fill('food-waste-rewards-records', 'texts', Object.entries(records));
    const files = Object.entries(photos).map(([name, { type, base64 }]): [string, unknown] => [
      name,
      { type, bytes: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer },
    ]);
    await fill('food-waste-rewards', 'photos', files);
  }, stored);
}

/** Each release left this draft at its last step, with its line of the receipt chosen. Ends at Review & submit. */
export async function finishStoredYogurt(page: Page, shopper: Account): Promise<void> {
  await button(page, /^Greek yogurt.*Corner Market.*Draft/).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: /GREEK YOGURT/ })).toBeChecked();
  await expect(field(page, 'Price paid')).toHaveValue('4.00');
  await button(page, 'Next').click();
  await enterBestBy(page, shopper.today(1));
}
