import type { ReactElement } from 'react';
import { itemOf } from '../../store/drafts/draft';
import type { ScreenProps } from '../routes';
import { DraftGate } from './DraftGate';
import { EntryField } from './EntryField';
import { barcodeForm, dateForm, firstProblem } from './entryForms';
import { isRevising } from './flowNavigation';
import type { OpenDraft } from './openDraft';
import { PricesOverTotal } from './PricesOverTotal';
import { ProductFields, ProductScanner, useItemEditor } from './ProductFields';
import { ReceiptLines } from './ReceiptLines';
import { StepScreen } from './StepScreen';
import { useEntryForm } from './useEntryForm';
import { useProductLookup } from './useProductLookup';

type Props = ScreenProps<'ClaimBarcode'>;

function BarcodeStep({ navigation, route: { params }, open }: Props & { open: OpenDraft }): ReactElement {
  const { draft } = open;
  const item = itemOf(draft, params.itemId);
  const edit = useItemEditor(open, item);
  const lookup = useProductLookup(draft, item);
  const form = useEntryForm(open, barcodeForm(draft, item), lookup === 'running' ? ['productName', 'price'] : []);

  function next(): void {
    if (isRevising(navigation) && !firstProblem(dateForm(draft, item))) navigation.goBack();
    else navigation.navigate('ClaimDate', params);
  }

  return (
    <StepScreen open={open} step={2} form={form} item={item} onNext={next}>
      <ProductScanner
        open={open}
        item={item}
        hint="Aim at the barcode. It scans by itself."
        error={form.errorOf('photo')}
      />
      <ProductFields open={open} item={item} form={form} lookup={lookup} />
      <ReceiptLines draft={draft} item={item} />
      <EntryField
        form={form}
        name="price"
        label="Price paid"
        prefix="$"
        inputMode="decimal"
        hint="For one unit, after its discounts and before tax. One unit per barcode earns on each receipt."
        onEnter={(price) => edit({ price })}
      />
      <PricesOverTotal draft={draft} />
    </StepScreen>
  );
}

export function BarcodeScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <BarcodeStep {...props} open={open} />}</DraftGate>;
}
