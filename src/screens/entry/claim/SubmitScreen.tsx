import { type ReactElement, useState } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { FieldError } from '../../../components/forms/Field';
import { ProductCredit } from '../../../components/submissions/ProductCredit';
import { Button } from '../../../components/ui/Button';
import { claimOnReceipt } from '../../../store/drafts/corrections/claimedReceipt';
import { isInOutbox } from '../../../store/drafts/delivery';
import { itemRemoved } from '../../../store/drafts/draftsSlice';
import { eligibilityOf } from '../../../store/drafts/shown/draftRewards';
import { productOf } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import { submitDraft } from '../../../store/outbox/outboxActions';
import { newId } from '../../../utils/device/newId';
import { LIMITS } from '../../../utils/domain/limits';
import type { ScreenProps } from '../../routes';
import { DraftGate } from '../draft/DraftGate';
import { DraftScreen } from '../draft/DraftScreen';
import { dropSteps } from '../draft/flowNavigation';
import type { OpenDraft } from '../draft/openDraft';
import { barcodeForm, dateForm, receiptForm } from '../fields/entryForms';
import { awaitedFields, type EntryForm, firstProblem } from '../fields/formChecks';
import { Note } from '../fields/ReadingNote';
import { STILL_READING } from '../fields/useEntryForm';
import { CorrectionBanner, CorrectionGate } from '../submit/Correction';
import { OutboxFooter } from '../submit/OutboxFooter';
import { RewardEstimate } from '../submit/RewardEstimate';
import { SubmitFooter } from '../submit/SubmitFooter';
import { ItemGroup, ReceiptGroup } from '../submit/SubmitRows';
import { AlreadyClaimed } from './AlreadyClaimed';
import { PricesOverTotal } from './PricesOverTotal';

type Props = ScreenProps<'ClaimSubmit'>;

/** Why Submit is disabled. The rows above say what exactly is wrong. */
function obstacleIn(open: OpenDraft): string | undefined {
  const { draft, program } = open;
  const isWrong = (form: EntryForm): boolean => Boolean(firstProblem(form, awaitedFields(form, open)));
  const receipt = receiptForm(draft, program);
  if (claimOnReceipt(draft)?.ownClaim?.mayDiffer) return 'Choose above how to go on.';
  if (isWrong(receipt)) return 'Fix the receipt to submit.';
  if (draft.items.length === 0) return 'Add an item to submit.';
  const forms = [receipt];
  for (const [index, item] of draft.items.entries()) {
    const name = draft.items.length === 1 ? 'The item' : `Item ${index + 1}`;
    const steps = [barcodeForm(draft, item, program), dateForm(draft, item)];
    if (steps.some(isWrong)) return `${name} needs attention. Fix or remove it.`;
    if (eligibilityOf(draft, item, program)?.isEligible === false) return `${name} does not qualify. Fix or remove it.`;
    forms.push(...steps);
  }
  return forms.some((form) => awaitedFields(form, open).length > 0) ? STILL_READING : undefined;
}

function ClaimToSubmit({ navigation, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const [removingId, setRemovingId] = useState<string | null>(null);
  const { draft } = open;
  const { id: draftId, items } = draft;
  const isFrozen = isInOutbox(draft);
  const obstacle = obstacleIn(open);

  function submit(): void {
    dropSteps(navigation);
    dispatch(submitDraft(draftId));
  }

  function removeItem(): void {
    dropSteps(navigation);
    if (removingId) dispatch(itemRemoved({ draftId, itemId: removingId }));
    setRemovingId(null);
  }

  const submitFooter = (
    <SubmitFooter draft={draft} disabled={Boolean(obstacle)} onSubmit={submit}>
      {obstacle === STILL_READING ? <Note message={obstacle} /> : <FieldError message={obstacle} />}
    </SubmitFooter>
  );

  return (
    <DraftScreen open={open} footer={isFrozen ? <OutboxFooter draft={draft} /> : submitFooter}>
      <CorrectionBanner draft={draft} />
      {!isFrozen && <AlreadyClaimed open={open} />}
      <RewardEstimate open={open} />
      {!isFrozen && <PricesOverTotal draft={draft} />}
      <ReceiptGroup open={open} />
      {items.map((item, index) => (
        <ItemGroup
          key={item.id}
          open={open}
          item={item}
          title={items.length === 1 ? 'Item' : `Item ${index + 1}`}
          onRemove={() => setRemovingId(item.id)}
        />
      ))}
      {!isFrozen && items.length < LIMITS.itemsPerClaim && (
        <Button
          label={items.length === 0 ? 'Add an item' : 'Add another item'}
          icon="plus"
          variant="tinted"
          onPress={() => navigation.navigate('ClaimBarcode', { draftId, itemId: newId() })}
        />
      )}
      {items.some((item) => productOf(draft, item)) && <ProductCredit />}
      <Dialog
        isVisible={removingId !== null && !isFrozen}
        title="Remove this item?"
        message="Its photos and details will leave the claim."
        confirmLabel="Remove item"
        isDestructive
        onConfirm={removeItem}
        onCancel={() => setRemovingId(null)}
      />
    </DraftScreen>
  );
}

export function SubmitScreen(props: Props): ReactElement {
  return (
    <DraftGate draftId={props.route.params.draftId}>
      {(open) => (
        <CorrectionGate draft={open.draft}>
          <ClaimToSubmit {...props} open={open} />
        </CorrectionGate>
      )}
    </DraftGate>
  );
}
