import { useEffect } from 'react';
import { selectIsOnline } from '../../../store/appWide/connectionSlice';
import type { Draft, DraftItem } from '../../../store/drafts/draft';
import { lookUp, upcToLookUp } from '../../../store/drafts/readings/lookups';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** The item on show is looked up at once, even if its name is typed or an earlier try found nothing. */
export function useProductLookup(draft: Draft, item: DraftItem): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const upc = upcToLookUp(draft, item);
  useEffect(() => {
    if (upc && isOnline) dispatch(lookUp(upc));
  }, [dispatch, upc, isOnline]);
}
