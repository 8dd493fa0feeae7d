/** English, then Spanish, French, German and Italian where they differ, with the usual misreadings of inkjet print. */
const NAMES = [
  '[J1]A[NH](?:UARY)?|ENE|GEN',
  'FE[B8](?:RUARY)?|FEV',
  '[MH]AR(?:CH)?|MRZ',
  'A[PF]R(?:IL)?|ABR|AVR',
  '[MH]A[YV]|MAI',
  'JU[NH]E?',
  'JULY?',
  '[AR]U[G6](?:UST)?|A[O0]G|AGO|AOU',
  '[S5]EP(?:T(?:EMBER)?)?',
  '[O0][CK]T(?:OBER)?',
  '[NH][O0][VU](?:EMBER)?',
  '[DO0]EC(?:EMBER)?|DIC|DEZ',
];
/** Canada's bilingual symbols, which are too short to trust outside a full date. */
const SYMBOLS = ['JA', 'FE', 'MR', 'AL', 'MA', 'JN', 'JL', 'AU', 'SE', 'OC', 'NO', 'DE'];

export const MONTH_NAME = NAMES.join('|');
export const MONTH_SYMBOL = SYMBOLS.join('|');

/** From 1 for January. */
export function monthNamed(name: string): number {
  return 1 + NAMES.findIndex((names, index) => new RegExp(`^(?:${names}|${SYMBOLS[index]})$`).test(name));
}
