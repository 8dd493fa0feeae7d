import type { Page } from '../../text/page';
import { findBill } from '../bill';
import { CHAIN_FORMS } from '../fields/chains';
import { findStore } from '../fields/store';
import { squash, words } from '../rows/words';

const SUM = words`TOTAL | BALANCE`;
/** The answer is worked out again only after this many more boxes. */
const BOXES_BETWEEN_CHECKS = 4;
const MOST_CHECKS = 6;

/**
 * A third of a chain's receipt is policies and advertising. Once the chain and the total are known, the rest matters
 * only for its figures: the date, and the numbers that tell one paper from another. Gives a test for one reading.
 */
export function footerWatch(): (above: Page) => boolean {
  let [checkedAt, checks] = [0, 0];
  return (above) => {
    const { boxes } = above;
    if (checks >= MOST_CHECKS || boxes.length < checkedAt + BOXES_BETWEEN_CHECKS) return false;
    if (!boxes.some(({ text }) => SUM.test(squash(text)))) return false;
    [checkedAt, checks] = [boxes.length, checks + 1];
    const bill = findBill(above);
    const store = bill.total?.isConfirmed && bill.sections.payment.length > 0 && findStore(bill);
    return !!store && CHAIN_FORMS.some(({ name }) => name === store.value);
  };
}
