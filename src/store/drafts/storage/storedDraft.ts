import { z } from 'zod';
import { blankItem, type Delivery, DRAFT_FORMAT_VERSION, type Draft, type DraftPhoto, draftSchema } from '../draft';
import { gtinOf } from '../shown/draftValues';

const text = z.string().nullable();

/** As release 0.1.0 stores a claim. Such drafts are on people's devices, so this never changes. */
const version1Schema = z.object({
  id: z.string(),
  createdAt: z.string(),
  receipt: z.object({ photoId: text, storeName: text, purchaseDate: text, total: text }),
  reading: z
    .object({
      storeName: text,
      purchaseDate: text,
      totalCents: z.int().nullable(),
      lines: z.array(z.object({ name: z.string(), priceCents: z.int() })),
    })
    .nullable(),
  items: z.array(
    z.object({
      id: z.string(),
      barcode: z.string(),
      upcPhotoId: text,
      productName: text,
      product: z.object({ upc: z.string(), name: text, brand: text, imageUrl: text }).nullable(),
      price: z.string(),
      lineIndex: z.int().nullable(),
      datePhotoId: text,
      bestByDate: text,
    }),
  ),
  photoKeys: z.record(z.string(), z.string()),
  isQueued: z.boolean(),
  isUnanswered: z.boolean(),
  refusal: text,
  heldOn: text,
});

type Version1 = z.infer<typeof version1Schema>;

function deliveryOf({ isQueued, isUnanswered, refusal, heldOn }: Version1): Delivery {
  if (isUnanswered) return { state: 'posted' };
  if (isQueued) return heldOn ? { state: 'held', day: heldOn, message: refusal ?? '' } : { state: 'queued' };
  return refusal ? { state: 'refused', message: refusal, code: null, photoId: null } : { state: 'editing' };
}

/** An empty reading is dropped, since a server of that release may have had no reader. */
function readingOf({ reading }: Version1): Extract<DraftPhoto, { role: 'receipt' }>['reading'] {
  if (!reading || !(reading.storeName || reading.purchaseDate || reading.totalCents || reading.lines.length))
    return null;
  const lines = reading.lines.map((line) => ({ ...line, quantity: 1, upc: null }));
  return { ...reading, lines, alreadyClaimed: false, ownClaimId: null };
}

function photosOf(old: Version1): DraftPhoto[] {
  const places = [
    { id: old.receipt.photoId, itemId: null, role: 'receipt' as const, reading: readingOf(old) },
    ...old.items.flatMap(({ id: itemId, upcPhotoId, datePhotoId }) => [
      { id: upcPhotoId, itemId, role: 'barcode' as const, reading: null },
      { id: datePhotoId, itemId, role: 'date' as const, reading: null },
    ]),
  ];
  return places.flatMap(({ id, ...place }) =>
    id ? [{ id, key: old.photoKeys[id] ?? null, isOnDevice: true, ...place }] : [],
  );
}

function fromVersion1(old: Version1): Draft {
  const { id, createdAt, receipt } = old;
  return {
    id,
    kind: 'claim',
    createdAt,
    // That release sends a draft under the draft's own id.
    submissionId: id,
    delivery: deliveryOf(old),
    replaces: null,
    storeName: receipt.storeName || null,
    purchaseDate: receipt.purchaseDate || null,
    total: receipt.total || null,
    items: old.items.map((item) => ({
      ...blankItem(item.id),
      barcode: item.barcode || null,
      productName: item.productName || null,
      price: item.price || null,
      bestByDate: item.bestByDate,
      line: item.lineIndex,
      describedUpc: gtinOf(item.barcode),
      product: item.product,
    })),
    photos: photosOf(old),
  };
}

/** A stored draft of any version, as a draft of the present one. */
export const storedDraftSchema = z
  .discriminatedUnion('version', [
    z.object({ version: z.literal(DRAFT_FORMAT_VERSION), draft: draftSchema }),
    z.object({ version: z.literal(1), draft: version1Schema.transform(fromVersion1) }),
  ])
  .transform(({ draft }) => draft);
