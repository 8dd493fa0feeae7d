import { type ReactElement, useState } from 'react';
import { BestByField } from '../../components/forms/BestByField';
import { FieldError } from '../../components/forms/Field';
import { RewardLine } from '../../components/submissions/RewardLine';
import { shelfieItem } from '../../store/drafts/draft';
import { photoOf } from '../../store/drafts/draftPhotos';
import { useAppDispatch } from '../../store/hooks';
import { submitDraft } from '../../store/outbox/outboxActions';
import { deviceToday } from '../../utils/device/deviceDate';
import { countOf } from '../../utils/domain/wording';
import { CorrectionBanner } from './Correction';
import { DraftScreen } from './DraftScreen';
import { EntryField } from './EntryField';
import { shelfieForm } from './entryForms';
import type { OpenDraft } from './openDraft';
import { PhotoField } from './PhotoField';
import { ProductFields, ProductScanner, useItemEditor } from './ProductFields';
import { Note } from './ReadingNote';
import { StoreField } from './StoreField';
import { SubmitFooter } from './SubmitFooter';
import { STILL_READING, useEntryForm } from './useEntryForm';
import { useProductLookup } from './useProductLookup';

export function ShelfieForm({ open }: { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const item = shelfieItem(draft);
  const edit = useItemEditor(open, item);
  const lookup = useProductLookup(draft, item);
  const form = useEntryForm(open, shelfieForm(draft, program), lookup === 'running' ? ['productName'] : []);
  const [wasEarly, setWasEarly] = useState(false);
  const isAwaiting = form.awaited.length > 0;
  const { photo, bestByDate } = form.values;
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
    return <RewardLine label="Shelfie reward" cents={program.shelfieRewardCents} />;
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
        hint={`Show an item on the shelf within ${countOf(program.eligibilityDays, 'day')} of its best-by date. No need to buy it.`}
        error={form.errorOf('photo')}
      />
      {/* There is one camera, so the scanner waits for the shelf photo. */}
      {photo && !isBarcodeSettled ? (
        <ProductScanner open={open} item={item} hint="Aim at the barcode, or just type its digits below." />
      ) : null}
      <ProductFields open={open} item={item} form={form} lookup={lookup} />
      <BestByField
        seenOn={deviceToday()}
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
