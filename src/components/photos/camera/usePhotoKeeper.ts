import { useEffect, useRef, useState } from 'react';
import { keepPdf, keepPhoto, type PhotoId, type PhotoKind, type PickedFile } from '../../../utils/photos/photoFiles';
import type { ScannedCode } from '../../../utils/photos/scannedCodes';

/** Gets a temporary URI, or null for a change of mind, and keeps the photo. `code` was scanned with it. */
export type KeepPhoto = (getTemporaryUri: () => Promise<string | null>, code?: ScannedCode) => Promise<void>;

type PhotoKeeper = {
  keep: KeepPhoto;
  keepDocument: (getFile: () => Promise<PickedFile | null>) => Promise<void>;
  isBusy: boolean;
  failure: string | undefined;
};

let unseen: PhotoId | null = null;

/** True for the first view of the photo that was last kept. That need not be in the capture that kept it. */
export function useIsJustKept(id: PhotoId): boolean {
  const [isJustKept] = useState(id === unseen);
  useEffect(() => {
    if (isJustKept) unseen = null;
  }, [isJustKept]);
  return isJustKept;
}

/** Keeps one photo at a time, whether it comes from the shutter, a scan, the library or a PDF. */
export function usePhotoKeeper(kind: PhotoKind, onKept: (id: PhotoId, code?: ScannedCode) => void): PhotoKeeper {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  // Frames arrive faster than renders, so state alone would let two scans through.
  const isKeeping = useRef(false);
  const latestOnKept = useRef(onKept);
  latestOnKept.current = onKept;

  async function keepWith<Original>(
    get: () => Promise<Original | null>,
    store: (original: Original) => Promise<PhotoId>,
    code?: ScannedCode,
  ): Promise<void> {
    if (isKeeping.current) return;
    isKeeping.current = true;
    setIsBusy(true);
    try {
      const original = await get();
      if (original) {
        const id = await store(original);
        unseen = id;
        latestOnKept.current(id, code);
      }
      setFailure(undefined);
    } catch (error) {
      setFailure((error as Error).message);
    } finally {
      isKeeping.current = false;
      setIsBusy(false);
    }
  }

  return {
    keep: (getTemporaryUri, code) => keepWith(getTemporaryUri, (uri) => keepPhoto(uri, kind), code),
    keepDocument: (getFile) => keepWith(getFile, keepPdf),
    isBusy,
    failure,
  };
}
