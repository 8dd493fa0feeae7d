import { saying, words } from './words';

export type Role =
  | 'subtotal'
  | 'tax'
  | 'total'
  /** A total of something that the label does not make clear. */
  | 'otherTotal'
  /** The amount on a card's slip. */
  | 'charged'
  | 'tender'
  | 'change'
  | 'cashBack'
  | 'tip'
  /** Deposits and bags, which are paid for but are not items. */
  | 'fee'
  | 'discount'
  | 'regularPrice'
  /** An item's price again, after its discount. */
  | 'pricePaid'
  /** Printed for information: it adds nothing to the bill. */
  | 'note'
  /** Anything else. With an amount and above the total, it is an item. */
  | 'plain';

const TOTAL = words`TOTAL | T.TAL | TO.AL | TOT.L | .?OTAL | TOTA.? | TOAL`;
const BALANCE = words`BALANCE | .?ALANCE | B.LANCE | BA.ANCE | BAL.NCE | BALA.CE | BALAN.E | BALANC.? | BAL(?=DUE|$)`;
const BEFORE_TOTAL = words`
  GRAND | ORDER | SALES? | PURCHASE | TRANSACTION | CHECK | TICKET | INVOICE | RECEIPT | BILL | YOUR | FINAL | NEW | NET
  | TAKE(OUT|AWAY) | CARRYOUT | TOGO | (DINE|EAT)IN | (FOR)?HERE | DRIVETHRU | DELIVERY | PICKUP | IN | OUT | FUEL | USD`;
const AFTER_TOTAL = words`
  DUE | AMOUNT | AMT | SALES? | PURCHASE | ORDER | TOPAY | OWED | PRICE | BILL | CHARGES? | USD? | TAKEOUT | TOGO | DINEIN
  | (W|WITH|INCL?|INCLUDING|AFTER)(TAX|GST|VAT) | (FOR)?\d+ITEMS? | TRANSACTION`;
const CARD = words`
  VISA | UISA | MASTER(CARD)? | MCARD | MC | AMEX | AMERICANEXPRESS | DISCOVER | DISCV | DEBIT | CREDIT | EFT | EBT | SNAP | WIC
  | FOODSTAMPS? | (GIFT|BANK|SHOP)(CARD|CRD) | (APPLE|GOOGLE|WALMART)PAY | PAYPAL | ATM`;
const PAYMENT = words`
  ${CARD} | CASH | CHECK | CHARGE | CARDS? | TEND(ER(ED)?)? | PAID | PD | PAYMENT | RECEIVED | ACCT | ACCOUNT | AMOUNT | AMT
  | PURCHASE | SALE | USD? | CHIP | CONTACTLESS | TOTAL | FS | FOOD | BY | X+(?!X)`;
const PAYS = words`${CARD} | CASH | CHECK | CHARGE | CARD | TEND | PAID | PAYMENT`;

/**
 * The first that fits wins. The rules for sums match a whole label, since products are called Total and Balance too.
 * Repeats are bounded, because with lookalikes a run of words can be split in very many ways.
 */
const RULES: [Role, RegExp][] = [
  ['cashBack', words`CASHBA?CK`],
  ['change', words`^.?(YOUR|CASH|TOTAL)? CHAN.E (DUE|BACK)? .?$`],
  ['plain', words`^(WAS|REG)(NOW|SALE)$`],
  ['pricePaid', words`^(PRICE)?YOU(PAY|PAID)$ | ^(SALE|YOUR|NEW|NET|FINAL|MEMBER|CLUB|CARD)PRICE$`],
  [
    'regularPrice',
    words`^(RE.ULAR|RE.|ORIG(INAL)?|LIST|RETAIL)PRI?CE? | ^(REG|WAS|ORIG|MSRP)(\d+(.{0,3}$|SA) | \d*($|YOU|NOW)) | ^COMPAREAT`,
  ],
  [
    'note',
    words`
      RETU.{1,3}VA | TURN.?VALU | ^TARE | TAXABLE | NONTAX | ELIGIBLE | REMAINING | (BEGIN|BEG|END|PREVIOUS|AVAILABLE|CARD|EBT|FS)(N?ING)?BAL(ANCE|$)
      | ${TOTAL}(OF)?(YOUR?)?(SAV|DISC|COUPON|NUMBER|ITEMS|QTY|POINTS) | (SAVINGS?|DISCOUNTS?|COUPONS?)${TOTAL} | YEARTODATE | ^YTD
      | POINTS | SUGGESTED | PERPERSON | EVENSPLIT | ^(FSA|HEALTH(CARE)?|RX|EBT|SNAP|FS|FOODSTAMPS?)(SUB)?${TOTAL}`,
  ],
  [
    'subtotal',
    words`(SUB|SU.|S.B|.UB)${TOTAL} | ^.{0,2}(SUBT|SBTL|SUBTL|SUBTOT)$ | ^NETSALES?$ | ^(MERCHANDISE|MDSE|ITEMS?)${TOTAL}$ | ${TOTAL}BEFORE`,
  ],
  [
    'total',
    words`^.{0,2}? ${BEFORE_TOTAL}{0,4} (${TOTAL}|${BALANCE}) ${AFTER_TOTAL}{0,4} .?$ | ^.{0,2}(AMOUNT|AMT|PAYMENT|NET)DUE.?$ | ^(PLEASEPAY|TOPAY|DUE|TOT|TTL)$`,
  ],
  [
    'tax',
    words`TAX(ES)?(\d|.?$|AMT|AMOUNT|TOTAL|PAID|RATE|DUE|ON|AT) | ^(TX|GST|HST|PST|VAT)\d*$ | SALESTAX | ^TAX.{0,3}$`,
  ],
  ['tip', words`^(ADD|AUTO)?(TIP|GRAT(UITY)?)(AMOUNT|ADDED)?\d*$ | (SERVICE|SVC)(CHARGE|CHG)`],
  [
    'charged',
    words`^(APPROVED|AUTH(ORIZED)?|SALE|PAYMENT|PURCHASE|TRANS(ACTION)?|BASE)?(AMOUNT|AMT)(USD?)?$ | ^(PURCHASE|SALE|USD)$`,
  ],
  [
    'tender',
    words`^(?=.*${PAYS}) .{0,2}? (${PAYMENT}\d*){1,8} .?$ | ^(VISA|MASTERCARD|AMEX|DEBIT) | ^X{4} | TEND(ERED)?$`,
  ],
  [
    'fee',
    words`
      ^.?(CA)?CRV | CRV$ | DEPOSIT | (BTL|BOTTLE|CAN|CONTAINER)DEP | ^DEP\d*$ | REDE?MP | BAG(FEE|CHARGE|CHG|TAX) | (?<!OF)FEES?\d*$ | SURCHARGE
      | (PAPER|PLASTIC|CARRYOUT|CHECKOUT|SINGLEUSE|STORE|SHOPPING|REUSABLE)BAGS?\d*$ | ^\d*BAGS?$ | DONATION | ^ROUND(ING|UP|$)`,
  ],
  [
    'discount',
    words`SAVINGS? | SAVED | YOUSAVE | SVNGS | SVGS | DISCOUNT | COUPON | CPN | PROMO(TION)?$ | \d+OFF | MARKDOWN | REDCARD`,
  ],
  ['otherTotal', words`${TOTAL}$ | ^TOTAL`],
];

/** What a row is for, from its words without its amounts. */
export function roleOf(printed: string): Role {
  const says = saying(printed);
  return RULES.find(([, pattern]) => says(pattern))?.[0] ?? 'plain';
}
