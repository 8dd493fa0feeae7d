import { z } from 'zod';
import type { PhotoId } from '../../utils/photos/photoFiles';

// This is the stored format, and drafts outlive releases. It therefore borrows nothing from the API's schemas.
// A field added later needs a default; any other change needs a new version and a conversion from this one.
export const DRAFT_FORMAT_VERSION = 1;

/**
 * What the shopper entered, or null while the field is untouched. Answers from the receipt reader and the
 * product look-up are kept beside these fields and show only through a null, so they cannot replace typing.
 */
const entered = z.string().nullable();
const photoId = z.string().nullable();

const itemSchema = z.object({
  id: z.string(),
  barcode: z.string(),
  upcPhotoId: photoId,
  productName: entered,
  product: z
    .object({
      upc: z.string(),
      name: z.string().nullable(),
      brand: z.string().nullable(),
      imageUrl: z.string().nullable(),
    })
    .nullable(),
  price: z.string(),
  /** The receipt line that this item has taken. */
  lineIndex: z.int().nullable(),
  datePhotoId: photoId,
  bestByDate: entered,
});

const draftSchema = z.object({
  /** Also the id of the claim that it becomes. */
  id: z.string(),
  createdAt: z.string(),
  receipt: z.object({ photoId, storeName: entered, purchaseDate: entered, total: entered }),
  reading: z
    .object({
      storeName: z.string().nullable(),
      purchaseDate: z.string().nullable(),
      totalCents: z.int().nullable(),
      lines: z.array(z.object({ name: z.string(), priceCents: z.int() })),
    })
    .nullable(),
  items: z.array(itemSchema),
  /** The server's key for each photo that has been uploaded. */
  photoKeys: z.record(z.string(), z.string()),
  /** The shopper pressed Submit, and the outbox holds the draft. */
  isQueued: z.boolean(),
  /** The claim was posted and no answer came, so the server may have it. */
  isUnanswered: z.boolean(),
  /** The server's last reason for not taking it. */
  refusal: z.string().nullable(),
  /** The day on which it met the daily limit. */
  heldOn: z.string().nullable(),
});

export const storedDraftSchema = z
  .object({ version: z.literal(DRAFT_FORMAT_VERSION), draft: draftSchema })
  .transform(({ draft }) => draft);

export type Draft = z.infer<typeof draftSchema>;
export type DraftItem = z.infer<typeof itemSchema>;

export function blankDraft(id: string, createdAt: string): Draft {
  return {
    id,
    createdAt,
    receipt: { photoId: null, storeName: null, purchaseDate: null, total: null },
    reading: null,
    items: [],
    photoKeys: {},
    isQueued: false,
    isUnanswered: false,
    refusal: null,
    heldOn: null,
  };
}

function blankItem(id: string): DraftItem {
  return {
    id,
    barcode: '',
    upcPhotoId: null,
    productName: null,
    product: null,
    price: '',
    lineIndex: null,
    datePhotoId: null,
    bestByDate: null,
  };
}

/** An item that nothing has been entered for is not in the draft yet, and reads as blank. */
export function itemOf(draft: Draft, itemId: string): DraftItem {
  return draft.items.find((item) => item.id === itemId) ?? blankItem(itemId);
}

export function isUntouched(item: DraftItem): boolean {
  return Object.entries(blankItem(item.id)).every(([name, blank]) => item[name as keyof DraftItem] === blank);
}

export function isBlank({ receipt, items }: Draft): boolean {
  return items.length === 0 && Object.values(receipt).every((value) => !value?.trim());
}

/** Each photo of the draft, with the field of the claim request that carries its key. */
export function draftPhotos({ receipt, items }: Draft): { photoId: PhotoId; path: string }[] {
  return [
    { photoId: receipt.photoId, path: 'receipt.photoKey' },
    ...items.flatMap((item, index) => [
      { photoId: item.upcPhotoId, path: `items.${index}.upcPhotoKey` },
      { photoId: item.datePhotoId, path: `items.${index}.datePhotoKey` },
    ]),
  ].flatMap(({ photoId, path }) => (photoId ? [{ photoId, path }] : []));
}
