/** The figures on a receipt that can tell one paper from another. Cards, members and phones are left out. */
export type PrintedNumbers = {
  /** Minutes after midnight or noon, since "PM" is easily lost. */
  minutes: number[];
  /** Seconds after midnight or noon, of the times that give them. */
  seconds: number[];
  /** In cents. */
  amounts: number[];
  /** Numbers that the receipt names as this sale's own, such as its transaction and approval numbers. */
  serials: string[];
  /** The rest. Some are the sale's own, and some are on every receipt of the store. */
  others: string[];
};

export const HALF_DAY_MINUTES = 720;

const DATE = /(?<!\d)(?:\d\d?([/-])\d\d?\1(?:20\d\d(?!:)|\d\d)|\d\d\.\d\d\.(?:20\d\d(?!:)|\d\d)|20\d\d-\d\d-\d\d)/g;
const TIME = /([01]?\d|2[0-3]) ?: ?([0-5]\d)(?::([0-5]\d))?(?!\d)/g;
const AMOUNT = /(?<![\d.])(\d{1,4}) ?[.,] ?(\d\d)(?![\d.%])/g;
const PHONE = /(?<!\d)(?:1[-. ])?(?:\(\d{3}\)[- ]*|\d{3}[-.) ]+)\d{3}[-.] ?\d{4}(?!\d)/g;
/** The chip's settings, which are the same for every card of a kind. */
const CHIP_FIELD = /A0{5,}\w*|\b(?:AID|TVR|TSI|IAD|CVM|ARC)\b\W*\w+/g;
const MASKED = /[*X#•]{3,}[-*X# ]*\d[\d -]*/g;
const PERSONAL =
  /(?:CARD|ACC(?:OUN)?T|MEMBER|MBR|LOYALTY|REWARDS?|CLUB|CUSTOMER|EXTRACARE|ENDING|VISA|AMEX|DISCOVER|DEBIT|CREDIT|EBT|KARTE|PAN\b)[A-Z\W]{0,16}\d[\d -]*/g;
const SERIAL_NAME =
  /(?:TRAN[A-Z]*|TRA?[NX]|TXN|TR|TC|AUTH[A-Z]*|APP?R[A-Z]*|REF[A-Z]*|SEQ[A-Z]*|INV[A-Z]*|RECEIPT|RCPT|ORDER|CHE?C?K|TICKET|TRACE|BON|BELEG)\W*(?:NO|NR|NUM[A-Z]*|ID|CODE)?\W*$/;
const NUMBER = /\d{4}(?:[ -]\d{4}){2,}\d*|\d+/g;
const SHORTEST_OTHER = 4;

export function printedNumbers(rows: string[]): PrintedNumbers {
  const found: PrintedNumbers = { minutes: [], seconds: [], amounts: [], serials: [], others: [] };
  for (const row of rows) {
    let [hasTime, hasAmount] = [false, false];
    const rest = row
      .normalize('NFKC')
      .toUpperCase()
      .replace(DATE, ' ; ')
      .replace(PHONE, ' ; ')
      .replace(TIME, (_, hour: string, minute: string, second?: string) => {
        const minutes = (Number(hour) * 60 + Number(minute)) % HALF_DAY_MINUTES;
        found.minutes.push(minutes);
        if (second) found.seconds.push(minutes * 60 + Number(second));
        hasTime = true;
        return ' ; ';
      })
      .replace(AMOUNT, (_, dollars: string, cents: string) => {
        if (Number(dollars + cents) > 0) found.amounts.push(Number(dollars + cents));
        hasAmount = true;
        return ' ; ';
      })
      .replace(MASKED, ' ; ')
      .replace(PERSONAL, (field) => (SERIAL_NAME.test(field.replace(/[\d -]+$/, '')) ? field : ' ; '))
      .replace(CHIP_FIELD, ' ; ');
    for (const { 0: number, index } of rest.matchAll(NUMBER)) {
      const digits = number.replace(/\D/g, '');
      if (SERIAL_NAME.test(rest.slice(0, index))) found.serials.push(digits);
      // Beside a price stands a product's code. Beside the time stand the register and the transaction, however short.
      else if (!hasAmount && digits.length >= (hasTime ? 2 : SHORTEST_OTHER)) found.others.push(digits);
    }
  }
  return found;
}
