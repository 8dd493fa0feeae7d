import { type Gtin, parseBarcode } from '../../../../../src/utils/domain/products/barcode';
import { leastChance, type Row } from '../../text/rows';

/** Without its check digit, nothing but the model's own certainty vouches for a code. */
const LEAST_CHANCE = 0.8;

/** The digits of a product's code on one of the rows. Produce codes are padded with zeros to the same length. */
export function printedCode(rows: Row[]): string | null {
  for (const row of rows) {
    const match = /(?<![\d.])(?!0{6})\d{10,13}(?![\d.])/.exec(row.text);
    if (match && leastChance(row, match.index, match.index + match[0].length) >= LEAST_CHANCE) return match[0];
  }
  return null;
}

function gtinOf(digits: string): Gtin | null {
  const parsed = parseBarcode(digits.padStart(14, '0'));
  return parsed.ok ? parsed.value : null;
}

/** A store prints all its codes with their check digits or all without, and one in ten would pass by luck. */
export function toGtins(codes: (string | null)[]): (Gtin | null)[] {
  const printed = codes.filter((code) => code !== null);
  const whole = printed.filter((code) => code.length >= 12 && !/^00[1-8]\d{9}$/.test(code) && gtinOf(code));
  const hasCheckDigits = whole.length > printed.length / 2;
  return codes.map((code) => {
    if (!code) return null;
    return hasCheckDigits
      ? gtinOf(code)
      : ([...'0123456789'].map((check) => gtinOf(code + check)).find(Boolean) ?? null);
  });
}
