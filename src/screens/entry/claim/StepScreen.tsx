import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useFocusWhen } from '../../../components/accessibility/focus';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { FieldError } from '../../../components/forms/Field';
import { RewardLine } from '../../../components/submissions/RewardLine';
import { Button } from '../../../components/ui/Button';
import { isInOutbox } from '../../../store/drafts/delivery';
import type { DraftItem } from '../../../store/drafts/draft';
import { stepConfirmed } from '../../../store/drafts/draftsSlice';
import { estimatedRewardCents } from '../../../store/drafts/shown/draftRewards';
import { centsOf, itemValues } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import type { RootNavigation } from '../../routes';
import { DraftScreen } from '../draft/DraftScreen';
import { replaceFlow } from '../draft/flowNavigation';
import type { OpenDraft } from '../draft/openDraft';
import type { ShownForm } from '../fields/useEntryForm';

const STEPS = [1, 2, 3] as const;
const SUBJECTS = { 1: 'Receipt', 2: 'Barcode', 3: 'Best-by date' };
const WHAT_FOLLOWS = { 1: 'Then the barcode', 2: 'Then the date', 3: 'Then review' };

type StepScreenProps = {
  open: OpenDraft;
  step: (typeof STEPS)[number];
  form: ShownForm;
  /** The item that the step is about. Its reward shows above the button. */
  item?: DraftItem;
  onNext: () => void;
  children: ReactNode;
};

/** Next does not wait for a reading or a look-up: what comes later is seen on Review & submit. */
export function StepScreen({ open, step, form, item, onNext, children }: StepScreenProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const draftId = draft.id;
  const progress = useFocusWhen(useIsFocused());
  const position = `Step ${step} of ${STEPS.length}`;

  // Another browser tab has submitted it, so nothing typed here would count.
  const isFrozen = isInOutbox(draft);
  useEffect(() => {
    if (isFrozen && navigation.isFocused()) replaceFlow(navigation, { name: 'ClaimSubmit', params: { draftId } });
  }, [isFrozen, navigation, draftId]);

  function next(): void {
    if (item) dispatch(stepConfirmed({ draftId, itemId: item.id }));
    onNext();
  }

  return (
    <DraftScreen
      open={open}
      footer={
        <>
          <FieldError message={form.summary} />
          {item && centsOf(itemValues(draft, item).price) > 0 && !form.summary && (
            <RewardLine label="Estimated reward" cents={estimatedRewardCents(draft, program, [item])} />
          )}
          <Button label="Next" onPress={() => form.attempt(next)} />
        </>
      }
    >
      <ProgressBar
        ref={progress}
        label={position}
        accessibilityLabel={`${position}: ${SUBJECTS[step]}`}
        detail={WHAT_FOLLOWS[step]}
        segments={STEPS.map((place) => (place <= step ? 1 : 0))}
      />
      {children}
    </DraftScreen>
  );
}
