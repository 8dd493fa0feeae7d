import type { ReactElement } from 'react';
import { TextField } from '../../components/forms/TextField';
import { itemOf } from '../../store/drafts/draft';
import { type ItemChanges, itemEdited } from '../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { DraftGate, type OpenDraft } from './DraftGate';
import { barcodeErrors, dateErrors, firstError, isRepeated } from './entryErrors';
import { isRevising } from './flowNavigation';
import { ProductFields, ProductScanner } from './ProductFields';
import { ReceiptLines } from './ReceiptLines';
import { StepScreen } from './StepScreen';
import { useEntryForm } from './useEntryForm';

type Props = ScreenProps<'ClaimBarcode'>;

function BarcodeStep({ navigation, route: { params }, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft } = open;
  const item = itemOf(draft, params.itemId);
  const errors = barcodeErrors(draft, item);
  const form = useEntryForm(errors);

  function edit(changes: ItemChanges): void {
    dispatch(itemEdited({ ...params, changes }));
  }

  function next(): void {
    if (isRevising(navigation) && !firstError(dateErrors(item))) navigation.goBack();
    else navigation.navigate('ClaimDate', params);
  }

  return (
    <StepScreen open={open} step={2} form={form} item={item} onNext={next}>
      <ProductScanner
        entry={item}
        onChange={edit}
        hint="Aim at the barcode. It scans by itself."
        error={form.errorOf('photo')}
      />
      <ProductFields
        entry={item}
        onChange={edit}
        form={form}
        barcodeError={isRepeated(draft, item) ? errors.barcode : undefined}
      />
      <ReceiptLines draft={draft} item={item} />
      <TextField
        label="Price paid"
        prefix="$"
        inputMode="decimal"
        hint="For one unit, after its discounts and before tax. One unit per barcode earns on each receipt."
        onChangeText={(price) => edit({ price })}
        {...form.textField('price', item.price)}
      />
    </StepScreen>
  );
}

export function BarcodeScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <BarcodeStep {...props} open={open} />}</DraftGate>;
}
