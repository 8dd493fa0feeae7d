import { type Gtin, parseBarcode, type Symbology } from '../../../../../src/utils/domain/products/barcode';

/** A valid code, with its bars as a string in which 1 is a dark module. */
export type RetailCode = { upc: Gtin; printed: string; modules: string };

const DIGITS = [...'0123456789'];
const ODD = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const RIGHT = ODD.map((modules) => modules.replace(/./g, (module) => (module === '0' ? '1' : '0')));
const EVEN = RIGHT.map((modules) => [...modules].reverse().join(''));
/** Which six digits are drawn from the even set: by the first digit in EAN-13, and by the check digit in UPC-E. */
const EAN_13_SETS = 'OOOOOO OOEOEE OOEEOE OOEEEO OEOOEE OEEOOE OEEEOO OEOEOE OEOEEO OEEOEO'.split(' ');
const UPC_E_SETS = 'EEEOOO EEOEOO EEOOEO EEOOOE EOEEOO EOOEEO EOOOEE EOEOEO EOEOOE EOOEOE'.split(' ');

const left = (digits: string, sets = ''): string =>
  [...digits].map((digit, at) => (sets[at] === 'E' ? EVEN : ODD)[Number(digit)]).join('');
const right = (digits: string): string => [...digits].map((digit) => RIGHT[Number(digit)]).join('');
const halves = (digits: string, sets?: string): string =>
  `101${left(digits.slice(0, digits.length / 2), sets)}01010${right(digits.slice(digits.length / 2))}101`;

type Layout = {
  /** How many digits stand under the bars, and which can stand outside them, in small print that is often lost. */
  inner: number;
  before: string[];
  after: string[];
  draw(printed: string): string;
};

const LAYOUTS: Record<Symbology, Layout> = {
  upc_a: { inner: 10, before: DIGITS, after: DIGITS, draw: halves },
  ean_13: {
    inner: 12,
    before: DIGITS.slice(1),
    after: [''],
    draw: (printed) => halves(printed.slice(1), EAN_13_SETS[Number(printed[0])]),
  },
  upc_e: {
    inner: 6,
    before: ['0'],
    after: DIGITS,
    draw: (printed) => `101${left(printed.slice(1, 7), UPC_E_SETS[Number(printed[7])])}010101`,
  },
  ean_8: { inner: 8, before: [''], after: [''], draw: halves },
};

/** The digits under one kind of code's bars. */
export type InnerDigits = { symbology: Symbology; digits: string };

/** Each way to take a run of digits as those under the bars, with at most one more at each end. */
export function innerDigitsIn(run: string): InnerDigits[] {
  return (Object.keys(LAYOUTS) as Symbology[]).flatMap((symbology) => {
    const { inner } = LAYOUTS[symbology];
    const ways = [0, 1]
      .filter((start) => [0, 1].includes(run.length - inner - start))
      .map((start) => run.slice(start, start + inner));
    // The long bars in the middle can be read as a digit.
    if (run.length === inner + 1 && inner >= 10) ways.push(run.slice(0, inner / 2) + run.slice(inner / 2 + 1));
    return ways.map((digits) => ({ symbology, digits }));
  });
}

/** Every valid code that has these digits under its bars. */
export function codesWith({ symbology, digits }: InnerDigits): RetailCode[] {
  const { before, after, draw } = LAYOUTS[symbology];
  return before
    .flatMap((first) => after.map((last) => first + digits + last))
    .flatMap((printed) => {
      const upc = parseBarcode(printed, symbology);
      return upc.ok ? [{ upc: upc.value, printed, modules: draw(printed) }] : [];
    });
}

/** Every valid code that would be read as these digits with one of them wrong. */
export function codesNear({ symbology, digits }: InnerDigits): RetailCode[] {
  return [...digits].flatMap((digit, at) =>
    DIGITS.filter((other) => other !== digit).flatMap((other) =>
      codesWith({ symbology, digits: digits.slice(0, at) + other + digits.slice(at + 1) }),
    ),
  );
}
