import type { ReceiptFindings } from '../findings';
import { regionAround } from '../text/geometry';
import type { Page } from '../text/page';
import { type Bill, findBill } from './bill';
import { findPurchaseDate, type PurchaseDate } from './fields/purchaseDate';
import { findStore } from './fields/store';
import { toLines } from './lines/lines';

/** The findings, with what they rest on. */
export type ParsedBill = { findings: ReceiptFindings; bill: Bill; date: PurchaseDate | null };
export type ParsedReceipt = ParsedBill & { page: Page };

export function parseBill(bill: Bill): ParsedBill {
  const { entries, total } = bill;
  const date = findPurchaseDate(
    entries.map(({ row }) => row).filter((row, at, rows) => row !== rows[at - 1]),
    bill.isForeign,
  );
  const findings = {
    storeName: findStore(bill),
    purchaseDate: date && { value: date.date, region: regionAround(date.boxes.map(({ region }) => region)) },
    totalCents: total && { value: total.entry.amount.cents, region: total.entry.row.region },
    isTotalConfirmed: total?.isConfirmed ?? false,
    minuteOfDay: date?.minuteOfDay ?? null,
    lines: toLines(bill.charges),
  };
  return { findings, bill, date };
}

export function parseReceipt(page: Page): ParsedReceipt {
  return { ...parseBill(findBill(page)), page };
}
