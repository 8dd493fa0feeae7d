import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import { drawJpeg, MONOSPACE, SANS, svgText } from './drawing';
import { seededRandom } from './random';

export type PrintedLine = {
  name: string;
  /** Of one unit. */
  priceCents: number;
  quantity?: number;
  /** Digits to print between the name and the price. */
  code?: string;
};

export type PrintedReceipt = {
  date: CalendarDate;
  store?: string;
  /** `HH:MM` or `HH:MM:SS`. */
  time?: string;
  register?: string;
  /** The approval and reference numbers follow from it. By default it follows from the date and time. */
  transaction?: string;
  /** The card's last four digits. */
  card?: string;
  member?: string;
  lines?: PrintedLine[];
  taxCents?: number;
};

const COLUMNS = 34;
const WIDTH = 1200;
export const ROW_HEIGHT = 50;
export const FIRST_ROW = 300;

/** These come to $10.48. */
export const USUAL_LINES: PrintedLine[] = [
  { name: 'GREEK YOGURT', priceCents: 400 },
  { name: 'BABY SPINACH', priceCents: 349 },
  { name: 'WHEAT BREAD', priceCents: 299 },
];

const dollars = (cents: number): string => (cents / 100).toFixed(2);
const spread = (left: string, right: string): string => `${left} ${right.padStart(COLUMNS - left.length - 1)}`;

function itemRows({ name, priceCents, quantity = 1, code }: PrintedLine): string[] {
  const row = spread(code ? `${name} ${code}` : name, `${dollars(priceCents * quantity)} F`);
  return quantity === 1 ? [row] : [row, `  ${quantity} @ ${dollars(priceCents)}`.padEnd(COLUMNS)];
}

/** The receipt's text from top to bottom, starting with the store's name. */
export function receiptRows(receipt: PrintedReceipt): string[] {
  const { date, store = 'CORNER MARKET', time = '09:10', register = '04', card = '4242' } = receipt;
  const { member, lines = USUAL_LINES, taxCents = 0 } = receipt;
  const transaction = receipt.transaction ?? seededRandom(`${date} ${time}`).digits(4);
  const random = seededRandom(`${date} ${transaction}`);
  const subtotal = lines.reduce((sum, line) => sum + line.priceCents * (line.quantity ?? 1), 0);
  const amountRow = (name: string, cents: number): string => spread(name, `${dollars(cents)}  `);
  const [year, month, day] = date.split('-');
  return [
    store,
    '1200 MAIN STREET',
    'SPRINGFIELD, OR 97477',
    '(541) 555-0142',
    '',
    ...lines.flatMap(itemRows),
    '',
    amountRow('SUBTOTAL', subtotal),
    amountRow('TAX', taxCents),
    amountRow('TOTAL', subtotal + taxCents),
    amountRow(`VISA ************${card}`, subtotal + taxCents),
    spread(`AUTH ${random.digits(6)}`, `REF ${random.digits(12)}`),
    ...(member ? [spread('MEMBER', member)] : []),
    '',
    spread(`${month}/${day}/${year}`, time),
    spread(`STORE 0418  REG ${register}`, `TRANS ${transaction}`),
    '',
    'THANK YOU FOR SHOPPING',
  ];
}

/** A paper on a table, with the first row as its heading and the others centred under it. */
export function drawPaper([heading = '', ...rows]: string[]): Promise<Buffer> {
  const height = Math.max(1600, FIRST_ROW + rows.length * ROW_HEIGHT + 140);
  const centred = 'x="50%" text-anchor="middle" fill="#26262b"';
  const headingSize = Math.min(64, Math.floor(1050 / Math.max(1, heading.length)));
  const content = [
    `<rect x="190" y="90" width="820" height="${height - 180}" fill="#fbfaf5"/>`,
    svgText(heading, `${centred} y="220" font-family="${SANS}" font-weight="bold" font-size="${headingSize}"`),
    ...rows.map((row, index) =>
      svgText(row, `${centred} y="${FIRST_ROW + index * ROW_HEIGHT}" font-family="${MONOSPACE}" font-size="36"`),
    ),
  ];
  return drawJpeg(WIDTH, height, '#6f5a45', content.join(''));
}

/** The same details give the same bytes. `anotherPhoto` gives a second picture of the same paper. */
export function drawReceipt(receipt: PrintedReceipt): Promise<Buffer> {
  return drawPaper(receiptRows(receipt));
}
