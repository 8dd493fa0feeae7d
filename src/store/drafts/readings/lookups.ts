import { lookUpProduct } from '../../../utils/device/productLookup';
import { type Gtin, isStoreLabel } from '../../../utils/domain/products/barcode';
import type { RootState } from '../../rootReducer';
import type { AppThunk } from '../../types';
import { isInOutbox } from '../delivery';
import type { Draft, DraftItem } from '../draft';
import { productFound } from '../draftsSlice';
import { barcodeOf, gtinOf, productOf, withoutStaleEntries } from '../shown/draftValues';
import { lookupChanged } from './readingsSlice';

/** How the look-up of an item's barcode stands. It is `idle` while there is no barcode, and once there is a name. */
export type LookupState = 'idle' | 'storeLabel' | 'running' | 'offline' | 'unavailable' | 'unknown' | 'nameless';

export function lookupState(
  { readings, connection }: Pick<RootState, 'readings' | 'connection'>,
  draft: Draft,
  item: DraftItem,
): LookupState {
  const upc = gtinOf(barcodeOf(draft, item));
  const known = productOf(draft, item);
  if (!upc || known?.name) return 'idle';
  if (isStoreLabel(upc)) return 'storeLabel';
  if (known) return 'nameless';
  if (!connection.isOnline) return 'offline';
  const answer = readings.lookups[upc];
  return typeof answer === 'string' ? answer : 'running';
}

/** The item's barcode, where a look-up could still tell what it is. */
export function upcToLookUp(draft: Draft, item: DraftItem): Gtin | null {
  const upc = gtinOf(barcodeOf(draft, item));
  return upc && !productOf(draft, item) && !isStoreLabel(upc) ? upc : null;
}

/** Asks unless the product is known or being asked for. The answer outlasts the screen that wanted it. */
export function lookUp(upc: Gtin): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const last = getState().readings.lookups[upc];
    if (last === 'running' || typeof last === 'object') return;
    dispatch(lookupChanged({ upc, lookup: 'running' }));
    dispatch(lookupChanged({ upc, lookup: await lookUpProduct(upc) }));
  };
}

function isTypedInFull(draft: Draft, stored: DraftItem): boolean {
  const { productName, price, passedOver } = withoutStaleEntries(draft, stored);
  return Boolean(productName && price) && !passedOver.includes('productName');
}

/**
 * Gives the open draft the products that have been found, and asks for the next that an item waits for. Open Food
 * Facts allows few requests a minute, so these go one at a time, and none is repeated.
 */
export function fillInProducts(): AppThunk {
  return (dispatch, getState) => {
    const { drafts, readings, connection } = getState();
    const draft = drafts.byId[readings.openDraftId ?? ''];
    if (!draft || isInOutbox(draft)) return;
    const mayAsk = connection.isOnline && !Object.values(readings.lookups).includes('running');
    // Each change calls this again, so one step is enough.
    for (const item of draft.items) {
      const upc = upcToLookUp(draft, item);
      if (!upc) continue;
      const answer = readings.lookups[upc];
      if (typeof answer === 'object') {
        return void dispatch(productFound({ draftId: draft.id, itemId: item.id, product: { upc, ...answer } }));
      }
      if (!answer && mayAsk && !isTypedInFull(draft, item)) return void dispatch(lookUp(upc));
    }
  };
}
