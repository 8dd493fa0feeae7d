import { type ReactElement, useState } from 'react';
import { BestByField } from '../../../components/forms/BestByField';
import { FieldError } from '../../../components/forms/Field';
import { RewardLine } from '../../../components/submissions/RewardLine';
import { shelfieItem } from '../../../store/drafts/draft';
import { photoOf } from '../../../store/drafts/draftPhotos';
import { estimatedRewardCents, seenOn } from '../../../store/drafts/shown/draftRewards';
import { useAppDispatch } from '../../../store/hooks';
import { submitDraft } from '../../../store/outbox/outboxActions';
import { deviceToday } from '../../../utils/device/deviceDate';
import { formatDate } from '../../../utils/domain/calendarDate';
import { howNearBestBy } from '../../../utils/format/help';
import { DraftScreen } from '../draft/DraftScreen';
import type { OpenDraft } from '../draft/openDraft';
import { EntryField } from '../fields/EntryField';
import { shelfieForm } from '../fields/entryForms';
import { PhotoField } from '../fields/PhotoField';
import { ProductFields, ProductScanner, useItemEditor } from '../fields/ProductFields';
import { Note } from '../fields/ReadingNote';
import { StoreField } from '../fields/StoreField';
import { STILL_READING, useEntryForm } from '../fields/useEntryForm';
import { CorrectionBanner } from '../submit/Correction';
import { SubmitFooter } from '../submit/SubmitFooter';

export function ShelfieForm({ open }: { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const item = shelfieItem(draft);
  const edit = useItemEditor(open, item);
  const form = useEntryForm(open, shelfieForm(draft, program));
  const [wasEarly, setWasEarly] = useState(false);
  const isAwaiting = form.awaited.length > 0;
  const { photo, bestByDate } = form.values;
  const day = seenOn(draft);
  // A correction has its barcode already, which a running scanner could only change by accident.
  const isBarcodeSettled = draft.replaces && !photoOf(draft, 'barcode', item.id);

  function submit(): void {
    if (isAwaiting) setWasEarly(true);
    else dispatch(submitDraft(draft.id));
  }

  function notice(): ReactElement | null {
    if (form.summary) return <FieldError message={form.summary} />;
    if (wasEarly && isAwaiting) return <Note message={STILL_READING} />;
    if (draft.delivery.state === 'refused') return null;
    return <RewardLine label="Shelfie reward" cents={estimatedRewardCents(draft, program)} />;
  }

  const footer = (
    <SubmitFooter draft={draft} onSubmit={() => form.attempt(submit)}>
      {notice()}
    </SubmitFooter>
  );
  return (
    <DraftScreen open={open} footer={footer}>
      <CorrectionBanner draft={draft} />
      <PhotoField
        open={open}
        of="shelf"
        itemId={item.id}
        hint={`Show an item on the shelf ${howNearBestBy(program).toLowerCase()}. No need to buy it.`}
        error={form.errorOf('photo')}
      />
      {/* There is one camera, so the scanner waits for the shelf photo. */}
      {photo && !isBarcodeSettled ? (
        <ProductScanner open={open} item={item} hint="Aim at the barcode, or just type its digits below." />
      ) : null}
      <ProductFields open={open} item={item} form={form} />
      {day < deviceToday() && (
        <Note icon="clock" message={`The date below counts from ${formatDate(day)}, when you first sent this.`} />
      )}
      <BestByField
        seenOn={day}
        program={program}
        value={bestByDate || null}
        onChange={(date) => edit({ bestByDate: date ?? '' })}
        error={bestByDate ? undefined : form.errorOf('bestByDate')}
      />
      <StoreField open={open} form={form} />
      <EntryField
        form={form}
        name="price"
        label="Shelf price"
        prefix="$"
        inputMode="decimal"
        onEnter={(price) => edit({ price })}
      />
    </DraftScreen>
  );
}
