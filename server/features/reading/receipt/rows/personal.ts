import { saying, squash, words } from './words';

const CARD_OR_MEMBER = words`
  MEMBER(?!S?MARK|(?<=CAMEMBER)T) | ^MBR | CARD(HOLDER|NO|NUM|ENDING|\d{4}) | ACCT | ACCOUNT | LOYALTY | REWARDS?(ID|NO|NUM|CARD|\d) | ^CUST(OMER|\d)
  | (CLUB|PLUS|BONUS|ADVANTAGE|VIC|MVP|EXTRACARE)CARD | VISA(\d|$|CARD|CREDIT|DEBIT) | MASTERCARD | ^AMEX | DEBIT | CREDIT | ENDINGIN
  | ^AUTH(\d|NO|CODE|ORIZ) | APPROVAL | ^PATIENT | ^RX\d`;
const HIDDEN_NUMBER = /[*x#]{4,}[ -]*\d|\*\d{4}\b/i;
const PERSON = words`CASHIER | WELCOMEBACK | ^(NAME|HELLO|DEAR|GUEST|SERVER|SERVED|HELPED|OPERATOR|SOLDTO|BILLTO)`;
/** A card's holder as SURNAME/NAME, a greeting by name, or a mail address. */
const PERSON_SHAPES = [
  /^[A-Z]{3,} ?\/ ?[A-Z]{3,}( [A-Z])?$/,
  /^(hi|hey|thanks|thank you|welcome),? (?!to|for)/i,
  /\w@[a-z]{3,}\./i,
];

/** Such a row is no purchase, even with an amount on it. */
export function isOfCardOrMember(text: string): boolean {
  return saying(text)(CARD_OR_MEMBER) || HIDDEN_NUMBER.test(text);
}

/** Such a row lends its words to neither a line nor the store. */
export function isPersonal(text: string): boolean {
  return isOfCardOrMember(text) || PERSON.test(squash(text)) || PERSON_SHAPES.some((shape) => shape.test(text));
}
