import sharp from 'sharp';
import { seededRandom } from '../../../commands/drawn/random';
import { FIRST_ROW, type PrintedLine, ROW_HEIGHT } from '../../../commands/drawn/receiptPicture';

const KINDS = ['ORGANIC', 'FRESH', 'FROZEN', 'SLICED', 'SMOKED', 'BAKED', 'SWEET', 'LARGE'];
const FOODS = ['SALMON', 'PEACHES', 'CARROTS', 'CHEDDAR', 'TURKEY', 'WAFFLES', 'PEPPERS', 'ONIONS', 'MANGO', 'BAGELS'];

/** Up to 80 different lines. */
export function basketOf(count: number): PrintedLine[] {
  const random = seededRandom(count);
  return Array.from({ length: count }, (_, at) => ({
    name: `${KINDS[Math.floor(at / FOODS.length)]} ${FOODS[at % FOODS.length]}`,
    priceCents: 100 + Number(random.digits(3)),
  }));
}

/** The part of a drawn receipt between two of its rows, counted from the one under the heading. Halves cut through. */
export async function sectionOf(picture: Buffer, fromRow: number | 'top', toRow: number | 'bottom'): Promise<Buffer> {
  const { width, height } = await sharp(picture).metadata();
  const above = (row: number): number => Math.round(FIRST_ROW + (row - 0.75) * ROW_HEIGHT);
  const [top, bottom] = [fromRow === 'top' ? 0 : above(fromRow), toRow === 'bottom' ? height : above(toRow)];
  return sharp(picture)
    .extract({ left: 0, top, width, height: bottom - top })
    .jpeg()
    .toBuffer();
}
