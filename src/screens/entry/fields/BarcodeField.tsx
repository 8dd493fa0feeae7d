import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import type { DraftItem } from '../../../store/drafts/draft';
import { photoOf } from '../../../store/drafts/draftPhotos';
import { gtinOf, repeatedItem } from '../../../store/drafts/shown/draftValues';
import { formatBarcode } from '../../../utils/domain/products/barcode';
import { TILL_CODE_MESSAGES, tillCodeOf } from '../../../utils/domain/products/productCode';
import type { OpenDraft } from '../draft/openDraft';
import { EntryField } from './EntryField';
import { ReadDifference } from './Offer';
import type { ShownForm } from './useEntryForm';

type BarcodeFieldProps = { open: OpenDraft; item: DraftItem; form: ShownForm; onEnter: (barcode: string) => void };

// A GS1 code has brackets and may have letters, which no number pad offers. These open with the digits at hand.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' } as const);

const AFTER_TILL_CODE = {
  claim: 'A photo of the label and the name will do instead.',
  shelfie: "A Shelfie needs the product's own barcode.",
};

/** The code as it is printed, with a word on one that names no product. */
export function BarcodeField({ open: { draft }, item, form, onEnter }: BarcodeFieldProps): ReactElement {
  const { barcode = '' } = form.values;
  const upc = gtinOf(barcode);
  const tillCode = tillCodeOf(barcode);
  const readUpc = photoOf(draft, 'barcode', item.id)?.reading?.upc;
  return (
    <>
      {(!item.hasNoBarcode || tillCode) && (
        <EntryField
          form={form}
          name="barcode"
          label="Barcode number"
          hint={upc || tillCode ? undefined : 'If it will not scan, type the digits under the bars.'}
          keyboardType={KEYBOARD}
          autoCapitalize="none"
          autoCorrect={false}
          showsErrorAtOnce={repeatedItem(draft, item) !== undefined}
          onEnter={onEnter}
        />
      )}
      {tillCode && !form.errorOf('barcode') && (
        <Banner isAlert message={`${TILL_CODE_MESSAGES[tillCode]} ${AFTER_TILL_CODE[draft.kind]}`} />
      )}
      {readUpc && (upc || tillCode || item.hasNoBarcode) && upc !== readUpc && (
        <ReadDifference read={formatBarcode(readUpc)} onTake={() => onEnter(formatBarcode(readUpc))} />
      )}
    </>
  );
}
