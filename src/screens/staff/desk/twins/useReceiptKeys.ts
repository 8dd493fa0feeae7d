import { useRef, useState } from 'react';
import { useShowsKeys } from '../../keys/KeyHints';
import { usePhotoKeys } from '../photos/usePhotoKeys';
import type { ReceiptControls, ReceiptHandle } from './ComparedReceipt';

/** The photo keys, for two receipts: the arrows go through the sections of one, and then on to the other. */
export function useReceiptKeys(): Record<'own' | 'other', ReceiptControls> {
  const showsKeys = useShowsKeys();
  const own = useRef<ReceiptHandle>(null);
  const other = useRef<ReceiptHandle>(null);
  const [isOnOwn, setIsOnOwn] = useState(true);
  const [current, beside] = isOnOwn ? [own, other] : [other, own];
  usePhotoKeys({
    step(by) {
      if (!current.current?.turn(by) && beside.current) setIsOnOwn(!isOnOwn);
    },
    scrollBy: (screens) => current.current?.scrollBy(screens),
    enlarge: () => current.current?.enlarge(),
  });
  return { own: { ref: own, hasKeys: showsKeys && isOnOwn }, other: { ref: other, hasKeys: showsKeys && !isOnOwn } };
}
