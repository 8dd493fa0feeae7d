import type { ReactElement } from 'react';
import { DayPicker } from '../../../components/forms/DayPicker';
import type { Draft } from '../../../store/drafts/draft';
import { photoOf } from '../../../store/drafts/draftPhotos';
import { detailsEdited } from '../../../store/drafts/draftsSlice';
import { centsOf, type ReceiptValues, receiptAsRead, receiptValues } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import { deviceToday } from '../../../utils/device/deviceDate';
import { newId } from '../../../utils/device/newId';
import { addDays, formatDate } from '../../../utils/domain/calendarDate';
import { programPhase } from '../../../utils/domain/programWindow';
import type { ScreenProps } from '../../routes';
import { DraftGate } from '../draft/DraftGate';
import { isRevising } from '../draft/flowNavigation';
import type { OpenDraft } from '../draft/openDraft';
import { EntryField } from '../fields/EntryField';
import { receiptForm } from '../fields/entryForms';
import { ReadDifference } from '../fields/Offer';
import { StoreField } from '../fields/StoreField';
import { useEntryForm } from '../fields/useEntryForm';
import { AlreadyClaimed } from './AlreadyClaimed';
import { ReceiptSections } from './ReceiptSections';
import { StepScreen } from './StepScreen';

type Props = ScreenProps<'ClaimReceipt'>;

/** A store has many spellings, so only the date and the total can show that an entry is not the photo's. */
function OtherReading({ draft, onTake }: { draft: Draft; onTake: (read: ReceiptValues) => void }): ReactElement | null {
  const [read, shown] = [receiptAsRead(draft), receiptValues(draft)];
  const isOtherDate = read.purchaseDate && read.purchaseDate !== shown.purchaseDate;
  if (!isOtherDate && !(read.total && centsOf(read.total) !== centsOf(shown.total))) return null;
  const found = Object.fromEntries(Object.entries(read).filter(([, value]) => value));
  const facts = [read.storeName, read.purchaseDate && formatDate(read.purchaseDate), read.total && `$${read.total}`];
  return <ReadDifference read={facts.filter(Boolean).join(' · ')} onTake={() => onTake({ ...shown, ...found })} />;
}

function ReceiptStep({ navigation, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const draftId = draft.id;
  const photo = photoOf(draft, 'receipt');
  const status = photo && open.statusOf(photo);
  const form = useEntryForm(open, receiptForm(draft, program, status?.state === 'refused' ? status.message : null));
  const today = deviceToday();
  const lastDay = programPhase(program, today) === 'ended' ? program.endDate : today;

  function edit(changes: Partial<ReceiptValues>): void {
    dispatch(detailsEdited({ draftId, changes }));
  }

  function next(): void {
    if (isRevising(navigation)) navigation.goBack();
    else navigation.navigate('ClaimBarcode', { draftId, itemId: draft.items[0]?.id ?? newId() });
  }

  return (
    <StepScreen open={open} step={1} form={form} onNext={next}>
      <ReceiptSections open={open} error={form.errorOf('photo')} />
      <AlreadyClaimed open={open} />
      <StoreField open={open} form={form} />
      <DayPicker
        label="Purchase date"
        days={[addDays(lastDay, -2), addDays(lastDay, -1), lastDay]}
        maximumDate={today}
        value={form.values.purchaseDate || null}
        onChange={(date) => edit({ purchaseDate: date ?? '' })}
        error={form.errorOf('purchaseDate', { atOnce: true })}
      />
      <EntryField
        form={form}
        name="total"
        label="Receipt total"
        prefix="$"
        inputMode="decimal"
        onEnter={(total) => edit({ total })}
      />
      <OtherReading draft={draft} onTake={edit} />
    </StepScreen>
  );
}

export function ReceiptScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <ReceiptStep {...props} open={open} />}</DraftGate>;
}
