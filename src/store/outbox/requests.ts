import type { ClaimRequest, ShelfieRequest } from '../../utils/domain/schemas/submissionRequests';
import type { ClosedId, Submission } from '../../utils/domain/schemas/submissions';
import type { PhotoRole } from '../../utils/domain/submissions/submissionPhotos';
import { type Result, UNREACHABLE } from '../api/failure';
import type { SessionClient } from '../api/http';
import { SUBMISSION_ROUTES } from '../api/submissionsApi';
import { type Draft, shelfieItem } from '../drafts/draft';
import { photoOf, receiptSections } from '../drafts/draftPhotos';
import { centsOf, itemValues, productOf, receiptValues } from '../drafts/shown/draftValues';

// Whatever is missing from a draft goes as an empty value, which the server refuses by name.

function keyOf(draft: Draft, role: PhotoRole, itemId?: string): string {
  return photoOf(draft, role, itemId)?.key ?? '';
}

function claimRequestOf(draft: Draft): ClaimRequest {
  const { storeName, purchaseDate, total } = receiptValues(draft);
  const [photoKey = '', ...morePhotoKeys] = receiptSections(draft).map(({ key }) => key ?? '');
  return {
    id: draft.submissionId ?? '',
    replaces: draft.replaces?.id,
    distinctFrom: photoOf(draft, 'receipt')?.distinctFrom,
    receipt: { photoKey, morePhotoKeys, storeName, purchaseDate, totalCents: centsOf(total) },
    items: draft.items.map((item) => {
      const { barcode, productName, price, bestByDate } = itemValues(draft, item);
      const { brand, imageUrl } = productOf(draft, item) ?? {};
      const photos = { upcPhotoKey: keyOf(draft, 'barcode', item.id), datePhotoKey: keyOf(draft, 'date', item.id) };
      const product = { upc: item.hasNoBarcode ? null : barcode, productName, brand, imageUrl };
      return { ...product, priceCents: centsOf(price), quantity: item.quantity, bestByDate, ...photos };
    }),
  };
}

function shelfieRequestOf(draft: Draft): ShelfieRequest {
  const item = shelfieItem(draft);
  const { barcode, productName, price, bestByDate } = itemValues(draft, item);
  return {
    id: draft.submissionId ?? '',
    replaces: draft.replaces?.id,
    upc: barcode,
    productName,
    storeName: receiptValues(draft).storeName,
    bestByDate,
    shelfPriceCents: centsOf(price),
    photoKey: keyOf(draft, 'shelf', item.id),
    upcPhotoKey: keyOf(draft, 'barcode', item.id) || undefined,
  };
}

function requestOf(draft: Draft): ClaimRequest | ShelfieRequest {
  return draft.kind === 'claim' ? claimRequestOf(draft) : shelfieRequestOf(draft);
}

/** Posting again is safe: the server answers an id that it has stored with that submission, as it now stands. */
export async function post(client: SessionClient, draft: Draft, signal?: AbortSignal): Promise<Result<Submission>> {
  const data = requestOf(draft);
  const result = await client.call<Submission>({ method: 'POST', url: SUBMISSION_ROUTES[draft.kind], data, signal });
  return result.error || result.data?.id === draft.submissionId ? result : { error: UNREACHABLE };
}

/** Refused as posting would be. The server stores nothing. */
export function check(client: SessionClient, draft: Draft): Promise<Result<null>> {
  return client.call({ method: 'POST', url: `${SUBMISSION_ROUTES[draft.kind]}/check`, data: requestOf(draft) });
}

/** Gives what had arrived of the draft. If that is nothing, a request that is still on its way will be refused. */
export async function closeId(client: SessionClient, { submissionId }: Draft): Promise<Result<Submission | null>> {
  const url = `/submissions/${submissionId}/close`;
  const { data, error } = await client.call<ClosedId>({ method: 'POST', url, data: {} });
  return data?.submission === undefined ? { error: error ?? UNREACHABLE } : { data: data.submission };
}
