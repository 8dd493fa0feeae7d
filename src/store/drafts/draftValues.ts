import { parseBarcode } from '../../utils/domain/barcode';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { centsToDecimal, parsePrice } from '../../utils/domain/money';
import { claimRewardCents } from '../../utils/domain/rewards';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import type { ClaimRequest } from '../../utils/domain/schemas/submissions';
import type { PhotoId } from '../../utils/photoFiles';
import type { Draft, DraftItem } from './draft';

export type ReceiptValues = {
  photoId: PhotoId | null;
  storeName: string;
  purchaseDate: CalendarDate | null;
  total: string;
};

/** What the receipt's fields show: the shopper's entry, or else what the reader found. */
export function receiptValues({ receipt, reading }: Draft): ReceiptValues {
  return {
    photoId: receipt.photoId,
    storeName: receipt.storeName ?? reading?.storeName ?? '',
    purchaseDate: receipt.purchaseDate ?? reading?.purchaseDate ?? null,
    total: receipt.total ?? (reading?.totalCents ? centsToDecimal(reading.totalCents) : ''),
  };
}

/** The look-up's answer, as long as the barcode is still the one that was looked up. */
export function productOf({ barcode, product }: DraftItem): DraftItem['product'] {
  const upc = parseBarcode(barcode);
  return upc.ok && upc.value === product?.upc ? product : null;
}

export function productNameOf(item: DraftItem): string {
  return item.productName ?? productOf(item)?.name ?? '';
}

/** Zero while the text is not a price. */
export function centsOf(typed: string): number {
  const price = parsePrice(typed);
  return price.ok ? price.value : 0;
}

export function estimatedRewardCents(items: DraftItem[], program: ProgramTerms): number {
  return claimRewardCents(
    items.map((item) => ({ priceCents: centsOf(item.price) })),
    program,
  );
}

/** Whatever is missing goes as an empty value, which the server refuses by name. */
export function claimRequestOf(draft: Draft): ClaimRequest {
  const keyOf = (photoId: PhotoId | null): string => draft.photoKeys[photoId ?? ''] ?? '';
  const { photoId, storeName, purchaseDate, total } = receiptValues(draft);
  return {
    id: draft.id,
    receipt: { photoKey: keyOf(photoId), storeName, purchaseDate: purchaseDate ?? '', totalCents: centsOf(total) },
    items: draft.items.map((item) => ({
      upc: item.barcode,
      productName: productNameOf(item),
      brand: productOf(item)?.brand,
      imageUrl: productOf(item)?.imageUrl,
      priceCents: centsOf(item.price),
      bestByDate: item.bestByDate ?? '',
      upcPhotoKey: keyOf(item.upcPhotoId),
      datePhotoKey: keyOf(item.datePhotoId),
    })),
  };
}
