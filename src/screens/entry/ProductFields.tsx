import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { TextField } from '../../components/forms/TextField';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { ProductCard } from '../../components/submissions/ProductCard';
import { useLookUpProductQuery } from '../../store/api/submissionsApi';
import { selectIsOnline } from '../../store/connectionSlice';
import { gtinOf, type ProductEntry, productNameOf, productOf } from '../../store/drafts/draftValues';
import { useAppSelector } from '../../store/hooks';
import { formatBarcode } from '../../utils/domain/barcode';
import type { EntryForm } from './useEntryForm';

type ProductFieldsProps = {
  entry: ProductEntry;
  onChange: (changes: Partial<ProductEntry>) => void;
  form: EntryForm;
  /** Shown at once, where the form's own error would wait for the shopper to move on. */
  barcodeError?: string;
};

type ProductScannerProps = Pick<ProductFieldsProps, 'entry' | 'onChange'> & { hint: string; error?: string };

export function ProductScanner({ entry, onChange, hint, error }: ProductScannerProps): ReactElement {
  return (
    <PhotoCapture
      kind="detail"
      label="Barcode photo"
      hint={hint}
      photoId={entry.upcPhotoId}
      onScan={({ upc, photoId }) => onChange({ barcode: formatBarcode(upc), upcPhotoId: photoId })}
      onPhoto={(upcPhotoId) => onChange({ upcPhotoId })}
      error={error}
    />
  );
}

/** Looks the barcode up and stores what is found. Gives the hint for the name's field. */
function useProductLookup({ entry, onChange }: Pick<ProductFieldsProps, 'entry' | 'onChange'>): string | undefined {
  const isOnline = useAppSelector(selectIsOnline);
  const upc = gtinOf(entry.barcode);
  const known = productOf(entry);
  // Open Food Facts allows few requests a minute, so coming back to the app does not ask again.
  const { currentData: found, isFetching } = useLookUpProductQuery(upc && !known && isOnline ? upc : skipToken, {
    refetchOnFocus: false,
  });
  const keep = useEffectEvent(onChange);
  useEffect(() => {
    if (upc && found) keep({ product: { upc, ...found } });
  }, [upc, found]);

  if (!upc || known?.name) return undefined;
  if (known) return 'This product has no name yet. Type it as it is on the package.';
  if (!isOnline) return 'Offline, so type the name as it is on the package.';
  return isFetching ? 'Looking up the product…' : 'We could not find this product. Type its name.';
}

/** The barcode's digits, what they were found to be, and the name. A claim's item and a Shelfie both ask for these. */
export function ProductFields({ entry, onChange, form, barcodeError }: ProductFieldsProps): ReactElement {
  const nameHint = useProductLookup({ entry, onChange });
  const [isNameAsked, setIsNameAsked] = useState(false);
  const product = productOf(entry);
  const showsName = isNameAsked || entry.productName !== null || !product?.name;
  const barcode = form.textField('barcode', entry.barcode);
  return (
    <>
      <TextField
        label="Barcode number"
        hint={gtinOf(entry.barcode) ? undefined : 'If it will not scan, type the digits under the bars.'}
        inputMode="numeric"
        autoCorrect={false}
        onChangeText={(typed) => onChange({ barcode: typed })}
        {...barcode}
        error={barcodeError ?? barcode.error}
      />
      {product && <ProductCard product={product} onEditName={showsName ? undefined : () => setIsNameAsked(true)} />}
      {showsName && (
        <TextField
          label="Product name"
          hint={nameHint}
          autoFocus={isNameAsked}
          {...form.fillableField('productName', productNameOf(entry), (productName) => onChange({ productName }))}
        />
      )}
    </>
  );
}
