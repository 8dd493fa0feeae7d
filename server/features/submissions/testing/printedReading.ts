import { type PrintedReceipt, receiptRows, USUAL_LINES } from '../../../commands/drawn/receiptPicture';
import type { ReceiptFindings } from '../../reading/findings';
import { type Fingerprint, fingerprintOf } from '../../reading/fingerprint/fingerprint';

const region = { x: 0, y: 0, width: 1, height: 1 };

/** What a faultless reader gives for this receipt, where many are needed and the models would take too long. */
export function printedReading(receipt: PrintedReceipt & { time: string }): {
  findings: ReceiptFindings;
  fingerprint: Fingerprint;
} {
  const { date, time, lines = USUAL_LINES, taxCents = 0 } = receipt;
  const rows = receiptRows(receipt);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const totalCents = lines.reduce((sum, { priceCents, quantity = 1 }) => sum + priceCents * quantity, taxCents);
  const findings = {
    storeName: { value: rows[0] ?? '', region },
    purchaseDate: { value: date, region },
    totalCents: { value: totalCents, region },
    minuteOfDay: hours * 60 + minutes,
    lines: lines.map(({ name, priceCents, quantity = 1 }) => ({ name, priceCents, quantity, upc: null, region })),
  };
  return { findings, fingerprint: fingerprintOf(rows, findings) };
}
