import type { ReactElement } from 'react';
import { DayPicker } from '../../components/forms/DayPicker';
import { TextField } from '../../components/forms/TextField';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import type { Draft } from '../../store/drafts/draft';
import { receiptEdited } from '../../store/drafts/draftsSlice';
import { receiptValues } from '../../store/drafts/draftValues';
import { useAppDispatch } from '../../store/hooks';
import { deviceToday } from '../../utils/device/deviceDate';
import { newId } from '../../utils/device/newId';
import { addDays } from '../../utils/domain/calendarDate';
import type { ScreenProps } from '../routes';
import { DraftGate, type OpenDraft } from './DraftGate';
import { receiptErrors } from './entryErrors';
import { isRevising } from './flowNavigation';
import { ReadingNote } from './ReadingNote';
import { StepScreen } from './StepScreen';
import { useEntryForm } from './useEntryForm';

type Props = ScreenProps<'ClaimReceipt'>;

function ReceiptStep({ navigation, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const draftId = draft.id;
  const values = receiptValues(draft);
  const errors = receiptErrors(draft, program);
  const form = useEntryForm(errors);
  const today = deviceToday();

  function edit(changes: Partial<Draft['receipt']>): void {
    dispatch(receiptEdited({ draftId, changes }));
  }

  function next(): void {
    if (isRevising(navigation)) navigation.goBack();
    else navigation.navigate('ClaimBarcode', { draftId, itemId: draft.items[0]?.id ?? newId() });
  }

  return (
    <StepScreen open={open} step={1} form={form} onNext={next}>
      <PhotoCapture
        kind="receipt"
        label="Receipt photo"
        hint="Fit in the store, the date and the total."
        photoId={values.photoId}
        onPhoto={(photoId) => edit({ photoId })}
        error={form.errorOf('photo')}
      />
      <ReadingNote draft={draft} />
      <TextField
        label="Store"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.fillableField('storeName', values.storeName, (storeName) => edit({ storeName }))}
      />
      <DayPicker
        label="Purchase date"
        days={[addDays(today, -2), addDays(today, -1), today]}
        maximumDate={today}
        value={values.purchaseDate}
        onChange={(date) => edit({ purchaseDate: date ?? '' })}
        error={values.purchaseDate ? errors.purchaseDate : form.errorOf('purchaseDate')}
      />
      <TextField
        label="Receipt total"
        prefix="$"
        inputMode="decimal"
        {...form.fillableField('total', values.total, (total) => edit({ total }))}
      />
    </StepScreen>
  );
}

export function ReceiptScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <ReceiptStep {...props} open={open} />}</DraftGate>;
}
