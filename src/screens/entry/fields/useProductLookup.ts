import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useLookUpProductQuery } from '../../../store/api/submissionsApi';
import { selectIsOnline } from '../../../store/connectionSlice';
import type { Draft, DraftItem } from '../../../store/drafts/draft';
import { productFound } from '../../../store/drafts/draftsSlice';
import { barcodeOf, gtinOf, productOf } from '../../../store/drafts/draftValues';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { isStoreLabel } from '../../../utils/domain/products/barcode';

/** How the look-up of an item's barcode stands. It is `idle` while there is no barcode, and once there is a name. */
export type LookupState = 'idle' | 'storeLabel' | 'running' | 'offline' | 'unavailable' | 'unknown' | 'nameless';

/** Looks the item's barcode up, and keeps what is found in the draft. */
export function useProductLookup(draft: Draft, item: DraftItem): LookupState {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const upc = gtinOf(barcodeOf(draft, item));
  const known = productOf(draft, item);
  const isWanted = upc !== null && !known && !isStoreLabel(upc);
  // Open Food Facts allows few requests a minute, so coming back to the app does not ask again.
  const { currentData: answer } = useLookUpProductQuery(isWanted && isOnline ? upc : skipToken, {
    refetchOnFocus: false,
  });
  useEffect(() => {
    if (!upc || typeof answer !== 'object') return;
    dispatch(productFound({ draftId: draft.id, itemId: item.id, product: { upc, ...answer } }));
  }, [dispatch, draft.id, item.id, upc, answer]);

  if (!upc || known?.name) return 'idle';
  if (isStoreLabel(upc)) return 'storeLabel';
  if (known) return 'nameless';
  if (!isOnline) return 'offline';
  return typeof answer === 'string' ? answer : 'running';
}
