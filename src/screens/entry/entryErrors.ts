import type { z } from 'zod';
import type { Draft, DraftItem } from '../../store/drafts/draft';
import { centsOf, gtinOf, type ProductEntry, productNameOf, receiptValues } from '../../store/drafts/draftValues';
import { deviceDateAt, deviceToday } from '../../utils/device/deviceDate';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { barcodeField, productNameField, storeNameField, typedPriceField } from '../../utils/domain/schemas/fields';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import { DUPLICATE_ITEM_MESSAGE, priceProblem, purchaseDateProblem } from '../../utils/domain/submissionRules';

/** What the footer calls each field when it lists the ones to check. */
export const FIELD_NAMES = {
  photo: 'photo',
  storeName: 'store',
  purchaseDate: 'purchase date',
  total: 'total',
  barcode: 'barcode',
  productName: 'product name',
  price: 'price',
  bestByDate: 'best-by date',
} as const;

export type FieldName = keyof typeof FIELD_NAMES;

/** Keyed in the order of the fields on the screen. */
export type EntryErrors = Partial<Record<FieldName, string>>;

export function messageFor(field: z.ZodType, typed: string): string | undefined {
  return field.safeParse(typed).error?.issues[0]?.message;
}

export function firstError(errors: EntryErrors): string | undefined {
  return Object.values(errors).find(Boolean);
}

/** A date that passed when the draft was begun is left to the server, whose clock decides. */
function purchaseDateError(draft: Draft, purchaseDate: CalendarDate, program: ProgramTerms): string | undefined {
  if (!purchaseDateProblem(purchaseDate, program, deviceDateAt(new Date(draft.createdAt)))) return undefined;
  return purchaseDateProblem(purchaseDate, program, deviceToday()) ?? undefined;
}

export function receiptErrors(draft: Draft, program: ProgramTerms): EntryErrors {
  const { photoId, storeName, purchaseDate, total } = receiptValues(draft);
  return {
    photo: photoId ? undefined : 'Add a photo of the receipt.',
    storeName: messageFor(storeNameField, storeName),
    purchaseDate: purchaseDate ? purchaseDateError(draft, purchaseDate, program) : 'Choose the purchase date.',
    total: messageFor(typedPriceField, total),
  };
}

export function productErrors(entry: ProductEntry): EntryErrors {
  return {
    barcode: messageFor(barcodeField, entry.barcode),
    productName: messageFor(productNameField, productNameOf(entry)),
  };
}

export function isRepeated(draft: Draft, item: DraftItem): boolean {
  const upc = gtinOf(item.barcode);
  return upc !== null && draft.items.some((other) => other.id !== item.id && gtinOf(other.barcode) === upc);
}

export function barcodeErrors(draft: Draft, item: DraftItem): EntryErrors {
  const totalCents = centsOf(receiptValues(draft).total);
  const overTotal = totalCents > 0 ? priceProblem(centsOf(item.price), totalCents) : null;
  return {
    photo: item.upcPhotoId ? undefined : 'Add a photo of the barcode.',
    ...productErrors(item),
    ...(isRepeated(draft, item) && { barcode: DUPLICATE_ITEM_MESSAGE }),
    price: overTotal ?? messageFor(typedPriceField, item.price),
  };
}

export const BEST_BY_MISSING = 'Choose the date printed on the package.';

/** An ineligible date is no error here: the item may go on to Review & submit. */
export function dateErrors(item: DraftItem): EntryErrors {
  return {
    photo: item.datePhotoId ? undefined : 'Add a photo of the printed date.',
    bestByDate: item.bestByDate ? undefined : BEST_BY_MISSING,
  };
}
