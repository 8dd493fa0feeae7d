import { type Gtin, parseBarcode } from '../../utils/domain/barcode';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { checkEligibility, type Eligibility } from '../../utils/domain/eligibility';
import { centsToDecimal, parsePrice } from '../../utils/domain/money';
import { claimRewardCents } from '../../utils/domain/rewards';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import type { ClaimRequest } from '../../utils/domain/schemas/submissions';
import type { PhotoId } from '../../utils/photos/photoFiles';
import type { Draft, DraftItem } from './draft';

type ReceiptValues = {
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
    purchaseDate: (receipt.purchaseDate ?? reading?.purchaseDate) || null,
    total: receipt.total ?? (reading?.totalCents ? centsToDecimal(reading.totalCents) : ''),
  };
}

export function gtinOf(typed: string): Gtin | null {
  const upc = parseBarcode(typed);
  return upc.ok ? upc.value : null;
}

export type ProductEntry = Pick<DraftItem, 'barcode' | 'upcPhotoId' | 'productName' | 'product'>;

/** The look-up's answer, as long as the barcode is still the one that was looked up. */
export function productOf({ barcode, product }: ProductEntry): DraftItem['product'] {
  return product?.upc === gtinOf(barcode) ? product : null;
}

export function productNameOf(item: ProductEntry): string {
  return item.productName ?? productOf(item)?.name ?? '';
}

/** Zero while the text is not a price. */
export function centsOf(typed: string): number {
  const price = parsePrice(typed);
  return price.ok ? price.value : 0;
}

/** Null until both dates are known. */
export function eligibilityOf(draft: Draft, { bestByDate }: DraftItem, program: ProgramTerms): Eligibility | null {
  const { purchaseDate } = receiptValues(draft);
  return purchaseDate && bestByDate ? checkEligibility(purchaseDate, bestByDate, program) : null;
}

/** Of the whole draft, or of the given items. One that is known to be ineligible earns nothing. */
export function estimatedRewardCents(draft: Draft, program: ProgramTerms, items = draft.items): number {
  const earning = items.filter((item) => eligibilityOf(draft, item, program)?.isEligible !== false);
  return claimRewardCents(
    earning.map((item) => ({ priceCents: centsOf(item.price) })),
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
