import type { CalendarDate } from '../../../src/utils/domain/calendarDate';
import type { ReceiptFields } from '../../../src/utils/domain/schemas/photos';
import { isSameStore } from '../../../src/utils/domain/submissions/storeName';
import type { Found, ReceiptFindings, ReceiptLine, Region } from './findings';
import type { ReceiptAnswers } from './stored/storedForms';

/** Bedrock gives no region, so its value has one only where the server's own reader agrees. */
export type Placed<Value> = { value: Value; region: Region | null };
export type PlacedLine = Omit<ReceiptLine, 'region'> & { region: Region | null };

export type PlacedReceipt = {
  storeName: Placed<string> | null;
  purchaseDate: Placed<CalendarDate> | null;
  totalCents: Placed<number> | null;
  lines: PlacedLine[];
};

function placed<Value>(
  first: Value | null | undefined,
  own: Found<Value> | null | undefined,
  agree: (a: Value, b: Value) => boolean = Object.is,
): Placed<Value> | null {
  if (!first) return own ?? null;
  return { value: first, region: own && agree(first, own.value) ? own.region : null };
}

function placedLine(line: ReceiptFields['lines'][number], ownLines: ReceiptLine[]): PlacedLine {
  const [own, another] = ownLines.filter(({ priceCents }) => priceCents === line.priceCents);
  return own && !another ? { ...line, upc: own.upc, region: own.region } : { ...line, region: null };
}

function hasConfirmedTotal({ totalCents, lines, isTotalConfirmed }: ReceiptFindings): boolean {
  const linesCents = lines.reduce((sum, { priceCents, quantity }) => sum + priceCents * quantity, 0);
  return isTotalConfirmed ?? linesCents === totalCents?.value;
}

/** A model that contradicts a total which the receipt itself confirms has misread it, and may only fill gaps. */
function trustedOf({ bedrock, receipt }: ReceiptAnswers): ReceiptFields | null {
  if (!bedrock?.totalCents || !receipt?.totalCents) return bedrock;
  if (bedrock.totalCents === receipt.totalCents.value || !hasConfirmedTotal(receipt)) return bedrock;
  return {
    storeName: receipt.storeName ? null : bedrock.storeName,
    purchaseDate: receipt.purchaseDate ? null : bedrock.purchaseDate,
    totalCents: null,
    lines: receipt.lines.length > 0 ? [] : bedrock.lines,
  };
}

/** What a receipt says. Bedrock's answer comes first, and the server's own reader fills what that leaves empty. */
export function placedReceipt(answers: ReceiptAnswers): PlacedReceipt {
  const [bedrock, receipt] = [trustedOf(answers), answers.receipt];
  const ownLines = receipt?.lines ?? [];
  return {
    storeName: placed(bedrock?.storeName, receipt?.storeName, isSameStore),
    purchaseDate: placed(bedrock?.purchaseDate, receipt?.purchaseDate),
    totalCents: placed(bedrock?.totalCents, receipt?.totalCents),
    lines: bedrock?.lines.length ? bedrock.lines.map((line) => placedLine(line, ownLines)) : ownLines,
  };
}

export function receiptFields(answers: ReceiptAnswers): ReceiptFields {
  const { storeName, purchaseDate, totalCents, lines } = placedReceipt(answers);
  return {
    storeName: storeName?.value ?? null,
    purchaseDate: purchaseDate?.value ?? null,
    totalCents: totalCents?.value ?? null,
    lines: lines.map(({ region: _, ...line }) => line),
  };
}
