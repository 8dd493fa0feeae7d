import type { Submission } from '../domain/schemas/submissions';

export const KIND_NAMES: Record<Submission['kind'], string> = { claim: 'Claim', shelfie: 'Shelfie' };

export function sentAt(submission: Submission): string {
  return submission.kind === 'claim' ? submission.submittedAt : submission.createdAt;
}

export type LabelledPhotoKey = { photoKey: string; label: string };

export function photosOf(submission: Submission): LabelledPhotoKey[] {
  if (submission.kind === 'shelfie') return [{ photoKey: submission.photoKey, label: 'Shelf photo' }];
  const { receipt, items } = submission;
  return [
    { photoKey: receipt.photoKey, label: 'Receipt' },
    ...items.flatMap((item, index) => {
      const suffix = items.length === 1 ? '' : ` of item ${index + 1}`;
      return [
        { photoKey: item.upcPhotoKey, label: `Barcode${suffix}` },
        { photoKey: item.datePhotoKey, label: `Best-by date${suffix}` },
      ];
    }),
  ];
}
