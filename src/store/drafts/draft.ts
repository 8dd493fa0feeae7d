import { z } from 'zod';

// This is the stored format, and drafts outlive releases. It therefore borrows nothing from the API's schemas.
// A field added later needs a default; any other change needs a new version and a conversion from this one.
export const DRAFT_FORMAT_VERSION = 2;

const text = z.string().nullable();

/**
 * What the shopper typed, or null while the field is untouched. What was read from a photo or looked up is kept
 * beside these fields and shows only through a null, so it cannot replace them.
 */
const entered = text;

const photoFields = {
  /** Its name on this device. One picture may fill two roles. */
  id: z.string(),
  /** Its name on the server, once it is uploaded. */
  key: text,
  /** False for a photo of a sent submission that is being corrected, which only the server holds. */
  isOnDevice: z.boolean().default(true),
  /** Null for a photo of the receipt. */
  itemId: text,
};

/** The shopper's claim that holds a receipt. With `mayDiffer` that is in doubt, and the shopper may say otherwise. */
const ownClaimSchema = z.object({ id: z.string(), mayDiffer: z.boolean() });

const receiptReadingSchema = z.object({
  storeName: text,
  purchaseDate: text,
  totalCents: z.int().nullable(),
  lines: z.array(z.object({ name: z.string(), priceCents: z.int(), quantity: z.int(), upc: text })),
  alreadyClaimed: z.boolean(),
  ownClaimId: text,
  ownClaim: ownClaimSchema.nullish(),
});
const packDates = { bestByDate: text, labelledDates: z.array(z.string()).optional() };
const barcodeReadingSchema = z.object({ upc: text, ...packDates, isDateInCode: z.boolean().optional() });
const dateReadingSchema = z.object({ ...packDates, printed: text });

export const photoSchema = z.discriminatedUnion('role', [
  z.object({
    ...photoFields,
    role: z.literal('receipt'),
    reading: receiptReadingSchema.nullable(),
    /** The claims that the shopper has said are for other receipts. A retake asks afresh. */
    distinctFrom: z.array(z.string()).optional(),
  }),
  z.object({ ...photoFields, role: z.literal('barcode'), reading: barcodeReadingSchema.nullable() }),
  z.object({ ...photoFields, role: z.literal('date'), reading: dateReadingSchema.nullable() }),
  z.object({ ...photoFields, role: z.literal('shelf'), reading: dateReadingSchema.nullable() }),
]);

const itemSchema = z.object({
  id: z.string(),
  barcode: entered,
  /** Its barcode photo then shows the label. */
  hasNoBarcode: z.boolean().default(false),
  quantity: z.int().default(1),
  productName: entered,
  price: entered,
  bestByDate: entered,
  /** The place of its line on the receipt, or `none` where the shopper wants no line. */
  line: z.union([z.int(), z.literal('none')]).nullable(),
  /** The fields that hold what a scan, a reading or a look-up gave, and that nobody typed. */
  passedOver: z.array(z.enum(['barcode', 'line', 'productName', 'price'])).default([]),
  /** The product that the name and the line were entered for. They do not pass to another. */
  describedUpc: text,
  /** The look-up's answer. */
  product: z.object({ upc: z.string(), name: text, brand: text, imageUrl: text }).nullable(),
});

const deliverySchema = z.discriminatedUnion('state', [
  /** Never submitted. A correction leaves this state at its first change. */
  z.object({ state: z.literal('editing') }),
  /** In the outbox. The server does not have it. */
  z.object({ state: z.literal('queued') }),
  /** In the outbox. Its request has left and no answer has come, so the server may have it. */
  z.object({ state: z.literal('posted') }),
  /** As `posted`, and being taken back. Whichever tab or launch finds it so finishes that. */
  z.object({ state: z.literal('recalling'), purpose: z.enum(['edit', 'delete']).default('delete') }),
  /** In the outbox until the day after it met the daily limit. */
  z.object({ state: z.literal('held'), day: z.string(), message: z.string() }),
  /** `code` is the server's, where it is known. `photoId` names the photo that was refused, where one was. */
  z.object({
    state: z.literal('refused'),
    message: z.string(),
    code: text,
    photoId: text,
    ownClaim: ownClaimSchema.optional(),
  }),
  /** Submitted once, and out of the outbox until it is submitted again. */
  z.object({ state: z.literal('reopened') }),
]);

const pricedSchema = z.union([
  z.object({
    rewardPercent: z.int(),
    rewardCapCents: z.int(),
    receipt: z.object({ keys: z.array(z.string()), purchaseDate: z.string(), totalCents: z.int() }),
  }),
  z.object({ shelfieRewardCents: z.int() }),
]);

/** The submission that a draft will replace, as the server last showed it. */
const originalSchema = z.object({
  id: z.string(),
  /** Null while it waits for review. */
  rejection: z.object({ reason: text, note: text, photoKey: text }).nullable(),
  /** The day by which the receipt's age and the closing of claims count, and a Shelfie's date. */
  countsFrom: z.string(),
  /** The terms that priced it, where they are known, and a claim's receipt, which alone keeps them. */
  priced: pricedSchema.nullable().default(null),
  /** Why it can no longer be replaced. */
  obstacle: text,
});

/** A Shelfie has one item, and no receipt, purchase date or total. */
export const draftSchema = z.object({
  id: z.string(),
  kind: z.enum(['claim', 'shelfie']),
  createdAt: z.string(),
  /** New at each Submit. The server answers a known id with what it stored, so an id never carries two contents. */
  submissionId: text,
  delivery: deliverySchema,
  replaces: originalSchema.nullable().default(null),
  storeName: entered,
  purchaseDate: entered,
  total: entered,
  items: z.array(itemSchema),
  /** The receipt's sections are in order from top to bottom. The first holds the reading of them all. */
  photos: z.array(photoSchema),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftKind = Draft['kind'];
export type DraftItem = z.infer<typeof itemSchema>;
export type DraftPhoto = z.infer<typeof photoSchema>;
export type Original = z.infer<typeof originalSchema>;
export type OwnClaim = z.infer<typeof ownClaimSchema>;
export type Delivery = z.infer<typeof deliverySchema>;

export function blankDraft(start: Pick<Draft, 'id' | 'kind' | 'createdAt'>): Draft {
  const entries = { storeName: null, purchaseDate: null, total: null };
  const unsent = { submissionId: null, delivery: { state: 'editing' as const }, replaces: null };
  return { ...start, ...unsent, ...entries, items: [], photos: [] };
}

export function blankItem(id: string): DraftItem {
  const entries = { barcode: null, productName: null, price: null, bestByDate: null, line: null };
  return { id, ...entries, hasNoBarcode: false, quantity: 1, passedOver: [], describedUpc: null, product: null };
}

/** An item that nothing has been entered for is not in the draft yet, and reads as blank. */
export function itemOf(draft: Draft, id: string): DraftItem {
  return draft.items.find((item) => item.id === id) ?? blankItem(id);
}

/** A Shelfie's one item has the id of its draft. */
export function shelfieItem(draft: Draft): DraftItem {
  return itemOf(draft, draft.id);
}

/** It holds nothing that could be lost, so it is neither stored nor listed. */
export function isBlank({ replaces, delivery, storeName, purchaseDate, total, items, photos }: Draft): boolean {
  if (replaces) return delivery.state === 'editing';
  return items.length + photos.length === 0 && [storeName, purchaseDate, total].every((entry) => !entry?.trim());
}
