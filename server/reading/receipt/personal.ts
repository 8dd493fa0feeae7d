import { squash, words } from './words';

const PERSONAL = words`
  MEMBER(?!S?MARK) | MBR | CARD(HOLDER|NO|NUM|ENDING|\d) | ACCT | ACCOUNT | LOYALTY | REWARDS?(ID|NO|NUM|CARD|\d) | CUSTOMER | CASHIER
  | (CLUB|PLUS|BONUS|ADVANTAGE|VIC|MVP|EXTRACARE)CARD | ^(NAME|HELLO|DEAR|GUEST|SERVER|SERVED|HELPED|OPERATOR) | WELCOMEBACK
  | ^(VISA|MASTERCARD|AMEX|DEBIT|CREDIT) | ^AUTH(\d|NO|CODE|ORIZ) | APPROVAL | ^(PATIENT|RX\d)`;
/** A hidden number, a card holder as SURNAME/NAME with nothing else, a greeting, or a mail address. */
const PERSONAL_SHAPE =
  /[*x#]{4,} ?\d|^[A-Z]{3,} ?\/ ?[A-Z]{3,}( [A-Z])?$|^(hi|hey|thanks|thank you|welcome),? (?!to|for)\w+\W*$|\w@[a-z]{3,}\./i;

/** Whether text tells of a card or a person. Such a row gives no name to a line or a store. */
export function isPersonal(text: string): boolean {
  return PERSONAL.test(squash(text)) || PERSONAL_SHAPE.test(text);
}
