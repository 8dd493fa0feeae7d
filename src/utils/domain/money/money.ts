import { LIMITS } from '../limits';
import { accepted, type Parsed, refused } from '../parsed';
import { plainCharacters } from '../typedText';
import { groupThousands } from '../wording/wording';

/** "$1,234.50". */
export function formatCents(cents: number): string {
  const [dollars, fraction] = centsToDecimal(Math.abs(cents)).split('.');
  return `${cents < 0 ? '-' : ''}$${groupThousands(Number(dollars))}.${fraction}`;
}

/** "1234.50", for a text field or a payment provider. */
export function centsToDecimal(cents: number): string {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

/** Halves round up. */
export function percentOf(cents: number, percent: number): number {
  return Math.floor((cents * percent + 50) / 100);
}

const AMOUNT_FORMS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{0,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?: \d{3})+)[.,](\d{1,2})$/,
  /^()(\d{2}) ?[¢c]$/,
];

/** Reads dollars as people type them, zero included, and gives cents. */
export function parseAmount(typed: string): Parsed<number> {
  const text = plainCharacters(typed).replace(/\$/g, '').trim();
  if (!/\d/.test(text)) return refused('Enter an amount, like 4.50.');
  if (/^[-−–]/.test(text)) return refused('The amount cannot be negative.');

  for (const form of AMOUNT_FORMS) {
    const [matched, dollars = '', fraction = ''] = form.exec(text) ?? [];
    if (matched === undefined) continue;
    const cents = Number(dollars.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
    return cents > LIMITS.receiptTotalCents
      ? refused(`The amount can be at most ${formatCents(LIMITS.receiptTotalCents)}.`)
      : accepted(cents);
  }

  if (/^\d{1,3},\d{3}$/.test(text)) {
    return refused(`That comma could mark thousands or cents. Add the cents, like ${text}.00.`);
  }
  if (/^\d*[.,]\d{3,}$/.test(text)) return refused('Use at most two digits for the cents, like 4.50.');
  return refused('Enter the amount in dollars, like 4.50.');
}

export function parsePrice(typed: string): Parsed<number> {
  const amount = parseAmount(typed);
  return amount.ok && amount.value === 0 ? refused('The amount must be more than $0.00.') : amount;
}
