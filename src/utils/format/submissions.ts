import type { Submission } from '../domain/schemas/submissions';
import { type PhotoRole, submissionPhotos } from '../domain/submissions/submissionPhotos';

export const KIND_NAMES: Record<Submission['kind'], string> = { claim: 'Claim', shelfie: 'Shelfie' };

export function sentAt(submission: Submission): string {
  return submission.kind === 'claim' ? submission.submittedAt : submission.createdAt;
}

/** "Whole milk + 2 more". */
export function productsOf({ productName, itemCount }: { productName: string; itemCount: number }): string {
  return itemCount > 1 ? `${productName} + ${itemCount - 1} more` : productName;
}

export type LabelledPhotoKey = { photoKey: string; label: string };

const PHOTO_LABELS: Record<PhotoRole, string> = {
  receipt: 'Receipt',
  barcode: 'Barcode',
  date: 'Best-by date',
  shelf: 'Shelf photo',
};

/** " of item 2", where there are several to tell apart. */
export function ofItem(itemIndex: number | null, itemCount: number): string {
  return itemIndex === null || itemCount < 2 ? '' : ` of item ${itemIndex + 1}`;
}

export function photosOf(submission: Submission): LabelledPhotoKey[] {
  const items = submission.kind === 'claim' ? submission.items : [submission];
  const hasSections = submission.kind === 'claim' && submission.receipt.morePhotoKeys?.length > 0;
  return submissionPhotos(submission).map(({ key, role, itemIndex }, index) => {
    const name = role === 'barcode' && items[itemIndex ?? 0]?.upc === null ? 'Label' : PHOTO_LABELS[role];
    const place = role === 'receipt' && hasSections ? `, part ${index + 1}` : ofItem(itemIndex, items.length);
    return { photoKey: key, label: name + place };
  });
}
