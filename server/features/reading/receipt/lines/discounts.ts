import { isPriced, type PricedEntry } from '../rows/entries';
import { words } from '../rows/words';
import { ownerOf } from './discountOwner';
import type { Charge, Purchase } from './purchases';

/**
 * Some stores print the price paid and then the saving, for information. Others print the full price and then subtract.
 * `likely` judges each discount by its own rows. The others are tried when the lines do not add up that way.
 */
export const DISCOUNT_POLICIES = ['likely', 'none', 'signed', 'all'] as const;
export type DiscountPolicy = (typeof DISCOUNT_POLICIES)[number];

const ALWAYS_TAKEN_OFF = words`COUPON | CPN`;
const VOID = words`VOID | CANCEL | REMOVED | CORRECT`;

function discountsOf({ details }: Purchase): PricedEntry[] {
  return details
    .filter(isPriced)
    .filter(({ role, amount }) => role === 'discount' || (amount.isNegative && ['plain', 'fee'].includes(role)));
}

/** Whether a higher price is printed with the item, so that the price on its row already has the saving in it. */
function showsFullPrice({ priced, details }: Purchase, saving: number): boolean {
  const printed = [priced, ...details].flatMap(({ amounts }) => amounts);
  return printed.some(({ cents }) => cents === priced.amount.cents + saving);
}

function isTakenOff(discount: PricedEntry, purchase: Purchase, policy: DiscountPolicy): boolean {
  if (policy === 'none' || policy === 'all') return policy === 'all';
  const looksSubtracted = discount.amount.isNegative || ALWAYS_TAKEN_OFF.test(discount.label);
  if (policy === 'signed') return looksSubtracted;
  const together = discountsOf(purchase).reduce((sum, { amount }) => sum + amount.cents, 0);
  return looksSubtracted && !showsFullPrice(purchase, discount.amount.cents) && !showsFullPrice(purchase, together);
}

/** What each purchase cost after its own discounts, without those that were voided, and what all the rows come to. */
export function chargesFor(purchases: Purchase[], policy: DiscountPolicy): { charges: Charge[]; sum: number } {
  const charges: Charge[] = [];
  let sum = 0;
  for (const purchase of purchases) {
    const charge = { purchase, cents: purchase.priced.amount.cents };
    charges.push(charge);
    sum += charge.cents;
    for (const discount of discountsOf(purchase).filter((entry) => isTakenOff(entry, purchase, policy))) {
      const { cents } = discount.amount;
      sum -= cents;
      const before = purchase.details[purchase.details.indexOf(discount) - 1];
      const saysVoid = VOID.test(discount.label + (before?.label ?? ''));
      const voided = charges.findLastIndex(
        ({ purchase: { priced } }) => priced.amount.cents === cents && (saysVoid || priced.label === discount.label),
      );
      const owner = ownerOf(discount, charges, purchase === purchases.at(-1));
      if (voided >= 0) charges.splice(voided, 1);
      else if (owner && cents <= owner.cents) owner.cents -= cents;
    }
  }
  return { charges, sum };
}
