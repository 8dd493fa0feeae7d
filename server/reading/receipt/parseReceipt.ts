import type { ReceiptFindings } from '../findings';
import { regionAround } from '../text/geometry';
import type { Page } from '../text/page';
import { type Bill, findBill } from './bill';
import { toLines } from './lines';
import { findPurchaseDate, type PurchaseDate } from './purchaseDate';
import { findStore } from './store';

/** The findings, with what they rest on. */
export type ParsedReceipt = { findings: ReceiptFindings; page: Page; bill: Bill; date: PurchaseDate | null };

export function parseReceipt(page: Page): ParsedReceipt {
  const bill = findBill(page);
  const { entries, total } = bill;
  const date = findPurchaseDate(
    entries.map(({ row }) => row).filter((row, at, rows) => row !== rows[at - 1]),
    bill.isForeign,
  );
  const findings = {
    storeName: findStore(bill),
    purchaseDate: date && { value: date.date, region: regionAround(date.boxes.map(({ region }) => region)) },
    totalCents: total && { value: total.entry.amount.cents, region: total.entry.row.region },
    minuteOfDay: date?.minuteOfDay ?? null,
    lines: toLines(bill.charges),
  };
  return { findings, page, bill, date };
}
