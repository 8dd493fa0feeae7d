export type PhotoRole = 'receipt' | 'barcode' | 'date' | 'shelf';

export type SubmissionPhoto<Key = string> = {
  role: PhotoRole;
  /** Null for a receipt. A Shelfie's one item is number 0. */
  itemIndex: number | null;
  /** The field of the request that holds the key, as errors name it. */
  path: string;
  key: Key;
};

/** A request, a stored submission, or anything else of their shape. */
export type WithPhotos<Key = string> =
  | {
      receipt: { photoKey: Key; morePhotoKeys?: readonly Key[] };
      items: readonly { upcPhotoKey: Key; datePhotoKey: Key }[];
    }
  | { photoKey: Key; upcPhotoKey?: Key | null };

/** Top to bottom. */
export function receiptKeys(receipt: { photoKey: string; morePhotoKeys: readonly string[] }): string[] {
  return [receipt.photoKey, ...receipt.morePhotoKeys];
}

/** Every photo of a claim or a Shelfie, in the order in which they are taken. One key may fill several roles. */
export function submissionPhotos<Key = string>(submission: WithPhotos<Key>): SubmissionPhoto<Key>[] {
  if ('receipt' in submission) {
    return [
      { role: 'receipt', itemIndex: null, path: 'receipt.photoKey', key: submission.receipt.photoKey },
      ...(submission.receipt.morePhotoKeys ?? []).map(
        (key, index): SubmissionPhoto<Key> => ({
          role: 'receipt',
          itemIndex: null,
          path: `receipt.morePhotoKeys.${index}`,
          key,
        }),
      ),
      ...submission.items.flatMap((item, itemIndex): SubmissionPhoto<Key>[] => [
        { role: 'barcode', itemIndex, path: `items.${itemIndex}.upcPhotoKey`, key: item.upcPhotoKey },
        { role: 'date', itemIndex, path: `items.${itemIndex}.datePhotoKey`, key: item.datePhotoKey },
      ]),
    ];
  }
  const { photoKey, upcPhotoKey } = submission;
  const shelf: SubmissionPhoto<Key> = { role: 'shelf', itemIndex: 0, path: 'photoKey', key: photoKey };
  return upcPhotoKey ? [{ role: 'barcode', itemIndex: 0, path: 'upcPhotoKey', key: upcPhotoKey }, shelf] : [shelf];
}
