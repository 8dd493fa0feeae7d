import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../components/forms/Field';
import { ProductCredit } from '../../components/submissions/ProductCredit';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { submitDraft } from '../../store/drafts/draftActions';
import { itemRemoved } from '../../store/drafts/draftsSlice';
import { eligibilityOf, estimatedRewardCents, productOf } from '../../store/drafts/draftValues';
import { useAppDispatch } from '../../store/hooks';
import { newId } from '../../utils/device/newId';
import { LIMITS } from '../../utils/domain/limits';
import { formatCents } from '../../utils/domain/money';
import type { ScreenProps } from '../routes';
import { DraftGate, type OpenDraft } from './DraftGate';
import { DraftScreen } from './DraftScreen';
import { barcodeErrors, dateErrors, firstError, receiptErrors } from './entryErrors';
import { dropSteps } from './flowNavigation';
import { OutboxFooter } from './OutboxFooter';
import { ItemGroup, ReceiptGroup } from './SubmitRows';

type Props = ScreenProps<'ClaimReview'>;

/** Why Submit is disabled. The rows above say what exactly is wrong. */
function obstacleIn({ draft, program }: OpenDraft): string | undefined {
  if (firstError(receiptErrors(draft, program))) return 'Fix the receipt to submit.';
  if (draft.items.length === 0) return 'Add an item to submit.';
  for (const [index, item] of draft.items.entries()) {
    const name = draft.items.length === 1 ? 'The item' : `Item ${index + 1}`;
    if (firstError(barcodeErrors(draft, item)) || firstError(dateErrors(item))) {
      return `${name} needs attention. Fix or remove it.`;
    }
    if (!eligibilityOf(draft, item, program)?.isEligible) return `${name} does not qualify. Fix or remove it.`;
  }
  return undefined;
}

function RewardEstimate({ open: { draft, program } }: { open: OpenDraft }): ReactElement {
  return (
    <View accessible testID="reward">
      <Text variant="subhead" color="secondaryInk" isCentered>
        Estimated reward
      </Text>
      <Text variant="balance" isCentered>
        {formatCents(estimatedRewardCents(draft, program))}
      </Text>
      <Text variant="footnote" color="secondaryInk" isCentered>
        {program.rewardPercent}% of the price, up to {formatCents(program.rewardCapCents)} an item
      </Text>
    </View>
  );
}

function Review({ navigation, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const [removingId, setRemovingId] = useState<string | null>(null);
  const { draft } = open;
  const { id: draftId, items } = draft;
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
    <>
      {draft.refusal && <Banner tone="red" title="Refused" message={draft.refusal} />}
      <FieldError message={obstacle} />
      <Button label={draft.refusal ? 'Submit again' : 'Submit'} disabled={Boolean(obstacle)} onPress={submit} />
    </>
  );

  return (
    <DraftScreen open={open} footer={draft.isQueued ? <OutboxFooter draft={draft} /> : submitFooter}>
      <RewardEstimate open={open} />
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
      {!draft.isQueued && items.length < LIMITS.itemsPerClaim && (
        <Button
          label={items.length === 0 ? 'Add an item' : 'Add another item'}
          icon="plus"
          variant="tinted"
          onPress={() => navigation.navigate('ClaimBarcode', { draftId, itemId: newId() })}
        />
      )}
      {items.some(productOf) && <ProductCredit />}
      <Dialog
        isVisible={removingId !== null}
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
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <Review {...props} open={open} />}</DraftGate>;
}
