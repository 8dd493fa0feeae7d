import type { Locator } from '@playwright/test';

/** Taps one spot twice, 60 ms apart by the page's own timer, which no stall of the test can stretch. */
export async function tapTwice(target: Locator): Promise<void> {
  await target.click({ trial: true });
  await target.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = (): unknown =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        ?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
    const pause = new Promise((resolve) => setTimeout(resolve, 60));
    tap();
    await pause;
    tap();
  });
}
