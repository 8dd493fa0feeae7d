import { type ReactElement, useState } from 'react';
import { ProductCard } from '../../components/submissions/ProductCard';
import type { DraftItem } from '../../store/drafts/draft';
import { photoOf } from '../../store/drafts/draftPhotos';
import { itemEdited } from '../../store/drafts/draftsSlice';
import { gtinOf, type ItemValues, lineOf, productOf } from '../../store/drafts/draftValues';
import { useAppDispatch } from '../../store/hooks';
import { formatBarcode } from '../../utils/domain/barcode';
import { EntryField } from './EntryField';
import { isRepeat } from './entryForms';
import { ReadDifference } from './Offer';
import type { OpenDraft } from './openDraft';
import { PhotoField } from './PhotoField';
import type { ShownForm } from './useEntryForm';
import type { LookupState } from './useProductLookup';

type ItemProps = { open: OpenDraft; item: DraftItem };

const NAME_HINTS: Record<LookupState, string | undefined> = {
  idle: undefined,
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

export function ProductScanner({ open, item, ...field }: ItemProps & { hint: string; error?: string }): ReactElement {
  const edit = useItemEditor(open, item);
  return (
    <PhotoField
      {...field}
      open={open}
      of="barcode"
      itemId={item.id}
      onScan={(upc) => edit({ barcode: formatBarcode(upc) })}
      isQuiet={gtinOf(item.barcode ?? '') !== null}
    />
  );
}

type ProductFieldsProps = ItemProps & { form: ShownForm; lookup: LookupState };

/** The barcode's digits, what they were found to be, and the name. A claim's item and a Shelfie both ask for these. */
export function ProductFields({ open, item, form, lookup }: ProductFieldsProps): ReactElement {
  const { draft } = open;
  const edit = useItemEditor(open, item);
  const [isNameAsked, setIsNameAsked] = useState(false);
  const { barcode = '', productName } = form.values;
  const upc = gtinOf(barcode);
  const readUpc = photoOf(draft, 'barcode', item.id)?.reading?.upc;
  const product = productOf(draft, item);
  const showsName = isNameAsked || productName !== product?.name;
  const isLineName = productName === lineOf(draft, item)?.name && lookup !== 'running';
  return (
    <>
      <EntryField
        form={form}
        name="barcode"
        label="Barcode number"
        hint={upc ? undefined : 'If it will not scan, type the digits under the bars.'}
        inputMode="numeric"
        autoCorrect={false}
        showsErrorAtOnce={isRepeat(draft, item)}
        onEnter={(typed) => edit({ barcode: typed })}
      />
      {upc && readUpc && upc !== readUpc && (
        <ReadDifference read={formatBarcode(readUpc)} onTake={() => edit({ barcode: formatBarcode(readUpc) })} />
      )}
      {product && <ProductCard product={product} onEditName={showsName ? undefined : () => setIsNameAsked(true)} />}
      {showsName && (
        <EntryField
          form={form}
          name="productName"
          label="Product name"
          hint={isLineName ? 'From your receipt. Change it if the package says otherwise.' : NAME_HINTS[lookup]}
          autoFocus={isNameAsked}
          onFocus={() => setIsNameAsked(true)}
          onEnter={(typed) => edit({ productName: typed })}
        />
      )}
    </>
  );
}
