import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ProductCard } from '../../../components/submissions/ProductCard';
import { selectIsOnline } from '../../../store/appWide/connectionSlice';
import type { Draft, DraftItem } from '../../../store/drafts/draft';
import { codeScanned, itemEdited } from '../../../store/drafts/draftsSlice';
import { type LookupState, lookUp, upcToLookUp } from '../../../store/drafts/readings/lookups';
import { gtinOf, type ItemValues, lineOf, productOf } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { PhotoId } from '../../../utils/photos/photoFiles';
import type { ScannedCode } from '../../../utils/photos/scannedCodes';
import type { OpenDraft } from '../draft/openDraft';
import { BarcodeField } from './BarcodeField';
import { EntryField } from './EntryField';
import { PhotoField } from './PhotoField';
import type { ShownForm } from './useEntryForm';

type ItemProps = { open: OpenDraft; item: DraftItem };

const TYPE_LABEL_NAME = 'Type the name as it is on the label.';

const NAME_HINTS: Record<LookupState, string | undefined> = {
  idle: undefined,
  storeLabel: `This is the store's own code. ${TYPE_LABEL_NAME}`,
  running: 'Looking up the product…',
  offline: 'Offline, so type the name as it is on the package.',
  unavailable: 'The product look-up is not answering. Type the name as it is on the package.',
  unknown: 'We could not find this product. Type its name.',
  nameless: 'This product has no name yet. Type it as it is on the package.',
};

export function useItemEditor({ draft }: OpenDraft, item: DraftItem): (changes: Partial<ItemValues>) => void {
  const dispatch = useAppDispatch();
  return (changes) => dispatch(itemEdited({ draftId: draft.id, itemId: item.id, changes }));
}

type ProductScannerProps = ItemProps & {
  hint: string;
  error?: string;
  alternative?: ReactNode;
  onScanned?: (barcode: string) => void;
};

export function ProductScanner({ open, item, onScanned, ...field }: ProductScannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const entered = item.barcode ?? '';

  function addScan(photoId: PhotoId, code: ScannedCode): void {
    onScanned?.(code.barcode);
    dispatch(codeScanned({ draftId: open.draft.id, itemId: item.id, photoId, code }));
  }

  // After a produce or markdown code it goes on scanning, in case the pack's own barcode is there too.
  const isScanning = !item.hasNoBarcode || entered !== '';
  return (
    <PhotoField
      {...field}
      open={open}
      of="barcode"
      itemId={item.id}
      label={item.hasNoBarcode ? 'Label photo' : undefined}
      onScan={isScanning ? addScan : undefined}
      isQuiet={item.hasNoBarcode || gtinOf(entered) !== null}
    />
  );
}

/** The item on show is looked up at once, even if its name is typed or an earlier try found nothing. */
function useProductLookup(draft: Draft, item: DraftItem): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const upc = upcToLookUp(draft, item);
  useEffect(() => {
    if (upc && isOnline) dispatch(lookUp(upc));
  }, [dispatch, upc, isOnline]);
}

type ProductFieldsProps = ItemProps & {
  form: ShownForm;
  /** Under the barcode. */
  children?: ReactNode;
};

/** The barcode's digits, what they were found to be, and the name. A claim's item and a Shelfie both ask for these. */
export function ProductFields({ open, item, form, children }: ProductFieldsProps): ReactElement {
  const { draft } = open;
  const edit = useItemEditor(open, item);
  useProductLookup(draft, item);
  const lookup = open.lookupOf(item);
  const [isNameAsked, setIsNameAsked] = useState(false);
  const { productName } = form.values;
  const product = productOf(draft, item);
  const showsName = isNameAsked || productName !== product?.name;
  const isLineName = productName === lineOf(draft, item)?.name && lookup !== 'running';
  const nameHint = item.hasNoBarcode ? TYPE_LABEL_NAME : NAME_HINTS[lookup];
  return (
    <>
      <BarcodeField open={open} item={item} form={form} onEnter={(barcode) => edit({ barcode })} />
      {children}
      {product && <ProductCard product={product} onEditName={showsName ? undefined : () => setIsNameAsked(true)} />}
      {showsName && (
        <EntryField
          form={form}
          name="productName"
          label="Product name"
          hint={isLineName ? 'From your receipt. Change it if the package says otherwise.' : nameHint}
          autoFocus={isNameAsked}
          onFocus={() => setIsNameAsked(true)}
          onEnter={(typed) => edit({ productName: typed })}
        />
      )}
    </>
  );
}
