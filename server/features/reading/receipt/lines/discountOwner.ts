import type { Entry } from '../rows/entries';
import { squash, words } from '../rows/words';
import type { Charge } from './purchases';

const FOR_EMPTIES = words`BAGS?(CREDIT|REFUND) | (BOTTLE|BTL|CAN|CONTAINER)S?(RETURN|REFUND)`;
const FOR_THE_ORDER = words`
  \dOFF\d{2,3}($|COUPON|CPN|PURCH) | (?<!B)ORDER | BASKET | SENIOR | EMPLOYEE | ASSOCIATE | MILITARY | VETERAN | STUDENT | REDCARD`;
/** A shorter name or code may stand in a discount's row by chance. */
const SHORTEST_MENTION = 5;

function isMentioned({ purchase }: Charge, { label }: Entry): boolean {
  const { text } = purchase.named.row;
  const marks = [...text.split('  '), ...(text.match(/\d+|\D+/g) ?? [])].map(squash);
  return marks.some((mark) => mark.length >= SHORTEST_MENTION && label.endsWith(mark));
}

/** Some tills share such a discount out, and print a part of it under each item. */
function isForTheOrder({ label }: Entry, items: Charge[]): boolean {
  const hasShare = ({ purchase }: Charge): boolean => purchase.details.some((row) => FOR_THE_ORDER.test(row.label));
  return FOR_THE_ORDER.test(label) && items.length > 1 && !items.slice(0, -1).some(hasShare);
}

/**
 * The item that a discount lowers, among the `charges` above it: the one whose name or code ends its row, else the
 * nearest. `isAtEnd` says that no purchase follows.
 */
export function ownerOf(discount: Entry, charges: Charge[], isAtEnd: boolean): Charge | undefined {
  if (discount.role === 'fee' || FOR_EMPTIES.test(discount.label)) return undefined;
  // A deposit may stand between an item and its discount.
  const items = charges.filter(({ purchase }) => !purchase.isFee);
  const mentioned = items.findLast((item) => isMentioned(item, discount));
  return mentioned ?? (isAtEnd && isForTheOrder(discount, items) ? undefined : items.at(-1));
}
