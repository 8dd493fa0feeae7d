import { type ReactElement, useState } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { TextField } from '../../../components/forms/TextField';
import { useRestoreMutation, useSuspendMutation } from '../../../store/api/reviewApi';
import { useAppDispatch } from '../../../store/hooks';
import { toastShown } from '../../../store/toastSlice';
import type { Person } from '../../../utils/domain/schemas/staff';
import { tidyParagraphs } from '../../../utils/domain/typedText';
import { messageOf } from '../../shared/failures';
import type { QuestionProps } from '../useQuestion';
import { nameAndAddress } from '../wording';

export type SuspensionAction = 'Suspend' | 'Restore';

const EFFECTS: Record<SuspensionAction, string> = {
  Suspend: 'will not be able to submit, withdraw or delete the account, and unsent payouts will wait.',
  Restore: 'will be able to submit and withdraw again, and payouts that waited will be sent.',
};

const NOTE_TOO_LATE = 'This account was already suspended, so your note was not added.';

type SuspensionDialogProps = QuestionProps & { action: SuspensionAction; shopper: Person };

export function SuspensionDialog({ action, shopper, isVisible, onClose }: SuspensionDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const [suspend, suspending] = useSuspendMutation();
  const [restore, restoring] = useRestoreMutation();
  const [note, setNote] = useState('');
  const isSuspension = action === 'Suspend';
  const { isLoading, error } = isSuspension ? suspending : restoring;

  async function confirm(): Promise<void> {
    const { id } = shopper;
    const typed = tidyParagraphs(note);
    const { data } = await (isSuspension ? suspend({ id, note: typed || undefined }) : restore({ id }));
    if (!data) return;
    // Another reviewer, or a try whose reply was lost, got there first.
    if (typed && typed !== data.suspensionNote) dispatch(toastShown(NOTE_TOO_LATE));
    else dispatch(toastShown(isSuspension ? 'Account suspended' : 'Account restored'));
    onClose();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={`${action} this account?`}
      message={`${nameAndAddress(shopper)} ${EFFECTS[action]}`}
      confirmLabel={action}
      isDestructive={isSuspension}
      isBusy={isLoading}
      error={messageOf(error)}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {isSuspension ? (
        <TextField
          label="Note for staff"
          hint="Optional. The shopper never sees it."
          value={note}
          onChangeText={setNote}
          multiline
        />
      ) : null}
    </Dialog>
  );
}
