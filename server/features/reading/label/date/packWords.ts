import type { DateOrder } from './datePatterns';
import { MONTH_NAME } from './monthNames';

/** `fresh` labels are best-by labels on food that keeps for days. `other` labels go with dates that are not best-by. */
export type LabelKind = 'bestBy' | 'fresh' | 'other';

export type Label = { kind: LabelKind; start: number; end: number };

/** The reader drops and adds spaces, so a space in a phrase is optional, and so is one's absence. */
function phrases(list: string): string {
  return list.trim().split(/,\s*/).join('|').replaceAll(' ', '[ .-]*');
}

/** An abbreviation counts only as a word of its own, or straight before its date. */
function abbreviations(list: string): string {
  return `(?<![A-Z])(?:${phrases(list)})(?:(?![A-Z])|(?=[A-Z]{3} ?\\d))`;
}

const HANDLED = '(?:BAKED|MADE|ROASTED|BOTTLED|CANNED|PREPARED|MANUFACTURED|HARVESTED|CAUGHT|SLICED|THAWED|PRINTED)';
/** Without ON, such a word is part of a product's name unless its date comes next. */
const HANDLED_THEN_DATE = `${HANDLED}(?=[ :]*(?:\\d\\d?/|(?:${MONTH_NAME}) ?\\d))`;

const LABELS: Record<LabelKind, string> = {
  fresh: phrases(`[S5]ELL (?:OR FREEZE )?(?:[B8]Y|THRU|THROUGH|UNTIL), FREEZE [B8]Y, ENJOY [B8]Y, DISPLAY UNTIL,
    FRESH (?:UNTIL|THRU|THROUGH|BY), USE (?:[B8]Y|THRU)`),
  bestBy: `${phrases(`[B8]E[S5]T (?:IF |WHEN )?(?:USED |PURCHASED |ENJOYED )?(?:[B8][YV]|[B8]EF(?:ORE)?)(?: END)?,
    USED [B8]Y, BETTER BY, USE BEFORE, GOOD (?:THRU|THROUGH|UNTIL), CONSUME (?:BY|BEFORE), EXPIR[A-Z]*, MEILLEUR AVANT,
    CONSOMMER, CONSUMIR, CONSUMARSI, CADUCIDAD, HALTBAR`)}|${abbreviations(
    'EXP, EXD, BBE, BBD, BBY, B B, BB/MA, BIUB, MHD, THT, CAD, SCAD, VENCE, DLC',
  )}`,
  other: `${phrases(`PACK(?:ED|AGED)(?!\\s*(?:BY|FOR|IN|AT|WITH)) (?:ON)?, PACK(?:ING|AGING)? DATE, MANUFACTUR(?:ED ON|ING DATE|E DATE),
    DATE OF (?:MANUFACTURE|PRODUCTION|PACKING), PRODUC(?:ED ON|TION), (?:${HANDLED}|BORN|FROZEN) ON,
    (?:ROAST|HARVEST|BAKE|PKG|PREP) DATE, (?:OFFER|COUPON|SALE|PROMOTION|SWEEPSTAKES) (?:EXPIRES|ENDS),
    VALID (?:THRU|THROUGH)`)}|${HANDLED_THEN_DATE}|${abbreviations(
    'MFG, MFD, PKD, PRD, PROD?, REV, REVISED, LOT, BATCH',
  )}`,
};

const ANY_LABEL = new RegExp(
  Object.entries(LABELS)
    .map(([kind, source]) => `(?<${kind}>${source})`)
    .join('|'),
  'g',
);
/** Some coders print one letter: E for expiry, P for production and L for lot. */
const INITIAL = /(?<![A-Z])(?:(?<bestBy>E)|(?<other>[PL]))(?=[ .:]{0,2}\d\d)/g;

/** The labels in upper-case text, from left to right. */
export function labelsIn(text: string): Label[] {
  return [ANY_LABEL, INITIAL]
    .flatMap((pattern) =>
      [...text.matchAll(pattern)].map(({ 0: words, index, groups = {} }) => ({
        kind: Object.keys(groups).find((kind) => groups[kind]) as LabelKind,
        start: index,
        end: index + words.length,
      })),
    )
    .sort((a, b) => a.start - b.start);
}

const ORDERS: Record<DateOrder, RegExp> = {
  MDY: /(?:MM|MONTH)\W?(?:DD|DAY)\W?(?:YY|YEAR)/,
  DMY: /(?:DD|DAY|TT|JJ|GG)\W?(?:MM|MONTH)\W?(?:YY|YEAR|AA|JJ)/,
  YMD: /(?:YY|YEAR|AA)\W?(?:MM|MONTH)\W?(?:DD|DAY|JJ)/,
};

/** The order of a date's numbers, where the pack spells it out, as in "DD/MM/YY". */
export function orderGivenIn(text: string): DateOrder | null {
  return (Object.keys(ORDERS) as DateOrder[]).find((order) => ORDERS[order].test(text)) ?? null;
}
