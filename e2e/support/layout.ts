import path from 'node:path';
import { expect, type Page } from '@playwright/test';

export const SMALL_SCREENS = {
  '320 px': { width: 320, height: 568 },
  /** A 390×844 phone at 200% zoom, which is how a browser gives large text. */
  '200% text': { width: 195, height: 422 },
};

/** Runs in the page, on the open dialog or else on the screen that is shown. */
export function findLayoutFaults(): string[] {
  const SLACK = 1.5;
  // Anything longer, such as an address, may have to break.
  const WORD = /(?<!\S)[\p{L}']{2,9}(?=[.,:?]?(\s|$))/gu;
  const AMOUNT = /\$[\d,]+\.\d\d/g;
  const DATE = /\b[A-Z][a-z]{2} \d{1,2}, \d{4}/g;
  const CONTROL =
    'button, a, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch]';

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults: string[] = [];
  const isShown = (part: Element): boolean => part.checkVisibility() && !part.closest('[aria-hidden=true]');
  const ancestry = (part: Element | null): Element[] =>
    part && part !== document.body ? [part, ...ancestry(part.parentElement)] : [];
  const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';

  /** Whether part of `box` lies where no scrolling would show it. */
  function isCut(box: DOMRect, within: Element | null): boolean {
    return (
      [
        ['overflowX', 'left', 'right', innerWidth],
        ['overflowY', 'top', 'bottom', innerHeight],
      ] as const
    ).some(([axis, start, end, windowEnd]) => {
      for (const part of ancestry(within)) {
        const overflow = getComputedStyle(part)[axis];
        if (scrolls(overflow)) return false;
        const edge = part.getBoundingClientRect();
        if (overflow !== 'visible' && (box[start] < edge[start] - SLACK || box[end] > edge[end] + SLACK)) return true;
      }
      return box[start] < -SLACK || box[end] > windowEnd + SLACK;
    });
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: holder, textContent } = texts.currentNode;
    if (!holder || !textContent || !isShown(holder) || holder.closest('[data-testid=announcement]')) continue;
    for (const pattern of [AMOUNT, DATE, WORD]) {
      for (const { 0: found, index } of textContent.matchAll(pattern)) {
        const range = document.createRange();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + found.length);
        const boxes = [...range.getClientRects()];
        const isBroken = pattern !== DATE && new Set(boxes.map(({ top }) => Math.round(top))).size > 1;
        // A name may end in an ellipsis.
        const mayBeCut = pattern === WORD && getComputedStyle(holder).textOverflow === 'ellipsis';
        if (isBroken) faults.push(`"${found}" is broken across lines in "${textContent}"`);
        else if (!mayBeCut && boxes.some((box) => isCut(box, holder))) {
          faults.push(`"${found}" is cut off in "${textContent}"`);
        }
      }
    }
  }

  for (const control of [...root.querySelectorAll(CONTROL)].filter(isShown)) {
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (isCut(control.getBoundingClientRect(), control.parentElement)) {
      faults.push(`"${name}" is cut off`);
      continue;
    }
    const offsets = ancestry(control).map((part) => ({ part, scrollLeft: part.scrollLeft, scrollTop: part.scrollTop }));
    control.scrollIntoView({ block: 'center', inline: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const touched = document.elementFromPoint(x + width / 2, y + height / 2);
    const isReached = control.contains(touched) || (control.ariaDisabled === 'true' && touched?.contains(control));
    if (!isReached) faults.push(`"${name}" is out of reach`);
    for (const { part, ...offset } of offsets) Object.assign(part, offset);
  }
  return faults;
}

let screensSeen = 0;

/**
 * Fails, at the end of the test, on an amount, date or word that is cut off or broken, and on a control that scrolling
 * cannot bring under a finger. With `SCREENSHOTS_DIR`, it also saves a picture at each size.
 */
export async function expectToFitSmallScreens(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS_DIR;
  screensSeen += 1;
  for (const [sizeName, size] of Object.entries(SMALL_SCREENS)) {
    await page.setViewportSize(size);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    // New buttons take no taps at first.
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutFaults), { message: `${name} at ${sizeName}`, timeout: 1_500 })
      .toEqual([]);
    if (folder) await page.screenshot({ path: path.join(folder, `small-${size.width}-${screensSeen}-${name}.png`) });
  }
}
