import { useRef, useState } from 'react';
import type { Gtin } from '../../../utils/domain/barcode';
import { keepPhoto, type PhotoId, type PhotoKind } from '../../../utils/photos/photoFiles';

/** Gets a temporary URI, or null for a change of mind, and keeps the photo. `upc` is the code scanned with it. */
export type KeepPhoto = (getTemporaryUri: () => Promise<string | null>, upc?: Gtin) => Promise<void>;

type PhotoKeeper = { keep: KeepPhoto; isBusy: boolean; failure: string | undefined };

/** Keeps one photo at a time, whether it comes from the shutter, a scan or the library. */
export function usePhotoKeeper(kind: PhotoKind, onKept: (id: PhotoId, upc?: Gtin) => void): PhotoKeeper {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  // Frames arrive faster than renders, so state alone would let two scans through.
  const isKeeping = useRef(false);
  const latestOnKept = useRef(onKept);
  latestOnKept.current = onKept;

  const keep: KeepPhoto = async (getTemporaryUri, upc) => {
    if (isKeeping.current) return;
    isKeeping.current = true;
    setIsBusy(true);
    try {
      const uri = await getTemporaryUri();
      if (uri) latestOnKept.current(await keepPhoto(uri, kind), upc);
      setFailure(undefined);
    } catch (error) {
      setFailure((error as Error).message);
    } finally {
      isKeeping.current = false;
      setIsBusy(false);
    }
  };

  return { keep, isBusy, failure };
}
