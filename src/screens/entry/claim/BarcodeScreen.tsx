import { type ReactElement, useState } from 'react';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { Button } from '../../../components/ui/Button';
import { itemOf } from '../../../store/drafts/draft';
import { noBarcodeChosen } from '../../../store/drafts/draftsSlice';
import { gtinOf } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import type { ScreenProps } from '../../routes';
import { DraftGate } from '../draft/DraftGate';
import { isRevising } from '../draft/flowNavigation';
import type { OpenDraft } from '../draft/openDraft';
import { EntryField } from '../fields/EntryField';
import { barcodeForm, dateForm } from '../fields/entryForms';
import { firstProblem } from '../fields/formChecks';
import { ProductFields, ProductScanner, useItemEditor } from '../fields/ProductFields';
import { useEntryForm } from '../fields/useEntryForm';
import { PricesOverTotal } from './PricesOverTotal';
import { RepeatedUnit, UnitsField } from './ProductUnits';
import { ReceiptLines } from './ReceiptLines';
import { StepScreen } from './StepScreen';

type Props = ScreenProps<'ClaimBarcode'>;

const PRICE_HINT = 'For one unit, after its discounts and before tax.';

function BarcodeStep({ navigation, route: { params }, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const item = itemOf(draft, params.itemId);
  const edit = useItemEditor(open, item);
  const form = useEntryForm(open, barcodeForm(draft, item, program));
  const [scanned, setScanned] = useState<string>();
  const { photo, barcode = '' } = form.values;
  const offersNoBarcode = !item.hasNoBarcode && !gtinOf(barcode);

  function chooseNoBarcode(hasNoBarcode: boolean): void {
    dispatch(noBarcodeChosen({ draftId: draft.id, itemId: item.id, hasNoBarcode }));
  }

  function next(): void {
    if (isRevising(navigation) && !firstProblem(dateForm(draft, item))) navigation.goBack();
    else navigation.navigate('ClaimDate', params);
  }

  const noBarcode = (variant: 'plain' | 'link'): ReactElement | null =>
    offersNoBarcode ? <Button label="No barcode?" variant={variant} onPress={() => chooseNoBarcode(true)} /> : null;
  return (
    <StepScreen open={open} step={2} form={form} item={item} onNext={next}>
      {item.hasNoBarcode && !barcode && (
        <Banner message="With no barcode, a photo of the label and the name will do.">
          <BannerAction label="Use a barcode" onPress={() => chooseNoBarcode(false)} />
        </Banner>
      )}
      <ProductScanner
        open={open}
        item={item}
        hint={item.hasNoBarcode ? 'Show the label, with the name on it.' : 'Aim at the barcode. It scans by itself.'}
        error={form.errorOf('photo')}
        alternative={noBarcode('plain')}
        onScanned={setScanned}
      />
      <ProductFields open={open} item={item} form={form}>
        {photo ? noBarcode('link') : null}
        <RepeatedUnit open={open} item={item} wasScanned={item.barcode === null || item.barcode === scanned} />
      </ProductFields>
      <ReceiptLines draft={draft} item={item} />
      <EntryField
        form={form}
        name="price"
        label="Price paid"
        prefix="$"
        inputMode="decimal"
        hint={
          program.maxUnitsPerItem > 1 || item.hasNoBarcode
            ? PRICE_HINT
            : `${PRICE_HINT} One unit of each item earns on each receipt.`
        }
        onEnter={(price) => edit({ price })}
      />
      <UnitsField open={open} item={item} form={form} />
      <PricesOverTotal draft={draft} />
    </StepScreen>
  );
}

export function BarcodeScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <BarcodeStep {...props} open={open} />}</DraftGate>;
}
