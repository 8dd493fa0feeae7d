import type { ReactElement, ReactNode } from 'react';
import { FieldError } from '../../components/forms/Field';
import { RewardLine } from '../../components/submissions/RewardLine';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { DraftItem } from '../../store/drafts/draft';
import { centsOf, estimatedRewardCents } from '../../store/drafts/draftValues';
import type { OpenDraft } from './DraftGate';
import { DraftScreen } from './DraftScreen';
import type { EntryForm } from './useEntryForm';

const STEPS = [1, 2, 3] as const;
const WHAT_FOLLOWS = { 1: 'Then the barcode', 2: 'Then the date', 3: 'Then review' };

type StepScreenProps = {
  open: OpenDraft;
  step: (typeof STEPS)[number];
  form: EntryForm;
  /** The item whose reward shows above the button. */
  item?: DraftItem;
  onNext: () => void;
  children: ReactNode;
};

export function StepScreen({ open, step, form, item, onNext, children }: StepScreenProps): ReactElement {
  return (
    <DraftScreen
      open={open}
      footer={
        <>
          <FieldError message={form.summary} />
          {item && centsOf(item.price) > 0 && !form.summary && (
            <RewardLine label="Estimated reward" cents={estimatedRewardCents(open.draft, open.program, [item])} />
          )}
          <Button label="Next" onPress={() => form.attempt(onNext)} />
        </>
      }
    >
      <ProgressBar
        label={`Step ${step} of ${STEPS.length}`}
        detail={WHAT_FOLLOWS[step]}
        segments={STEPS.map((place) => (place <= step ? 1 : 0))}
      />
      {children}
    </DraftScreen>
  );
}
