import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { Text } from '../../../components/ui/Text';
import { useRestoreMutation, useSuspendMutation } from '../../../store/api/reviewApi';
import { toastShown } from '../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { Shopper } from '../../../utils/domain/schemas/staff';
import { tidyParagraphs } from '../../../utils/domain/typedText';
import { countOf } from '../../../utils/domain/wording/wording';
import { messageOf } from '../../shared/failures';
import { Checkbox } from '../Checkbox';
import { SUBMITS_ON_ENTER } from '../questions/dialogFields';
import { KeyedDialog } from '../questions/KeyedDialog';
import type { QuestionProps } from '../questions/useQuestion';
import { linkOf, nameAndAddress, nameOf } from '../wording';

export type SuspensionAction = 'Suspend' | 'Restore';

const EFFECTS: Record<SuspensionAction, string> = {
  Suspend: 'will not be able to submit, withdraw or delete the account, and unsent payouts will wait.',
  Restore: 'will be able to submit and withdraw again, and payouts that waited will be sent.',
};

const WITH_LINKED = 'Also suspend its linked accounts';
const NOTE_TOO_LATE = 'This account was already suspended, so your note was not added.';

type SuspensionDialogProps = QuestionProps<string> & { action: SuspensionAction; shopper: Shopper };

export function SuspensionDialog({
  action,
  shopper,
  typed = '',
  isVisible,
  onClose,
}: SuspensionDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const [suspend, suspending] = useSuspendMutation();
  const [restore, restoring] = useRestoreMutation();
  const isSuspension = action === 'Suspend';
  const [note, setNote] = useState(isSuspension ? typed : '');
  const [ticked, setTicked] = useState<string[]>([]);
  const { isLoading, error } = isSuspension ? suspending : restoring;
  const offered = shopper.linkedAccounts.filter((linked) => isSuspension && linked.canSuspend && !linked.suspendedAt);
  const linkedIds = offered.map(({ id }) => id).filter((id) => ticked.includes(id));
  const accounts = linkedIds.length > 0 ? countOf(linkedIds.length + 1, 'account') : undefined;

  async function confirm(): Promise<void> {
    if (!isVisible || isLoading) return;
    const { id } = shopper;
    const tidied = tidyParagraphs(note);
    const { data } = await (isSuspension ? suspend({ id, note: tidied || undefined, linkedIds }) : restore({ id }));
    if (!data) return;
    const done = isSuspension ? `${accounts ?? 'Account'} suspended` : 'Account restored';
    // Another reviewer, or a try whose reply was lost, got there first.
    const tooLate = accounts ? `${done}. ${NOTE_TOO_LATE}` : NOTE_TOO_LATE;
    dispatch(toastShown(tidied && tidied !== data.suspensionNote ? tooLate : done));
    onClose();
  }

  return (
    <KeyedDialog
      isVisible={isVisible}
      title={`${action} this account?`}
      message={`${nameAndAddress(shopper)} ${EFFECTS[action]}`}
      confirmLabel={accounts ? `${action} ${accounts}` : action}
      isDestructive={isSuspension}
      isBusy={isLoading}
      error={messageOf(error)}
      onConfirm={confirm}
      onCancel={() => onClose(note)}
    >
      {offered.length > 0 ? (
        <View role="group" aria-label={WITH_LINKED}>
          <Text variant="subhead" isBold>
            {WITH_LINKED}
          </Text>
          {offered.map((linked) => {
            const isChecked = ticked.includes(linked.id);
            return (
              <Checkbox
                key={linked.id}
                label={linked.email ?? nameOf(linked)}
                details={linkOf(linked)}
                isChecked={isChecked}
                onToggle={() => setTicked(isChecked ? ticked.filter((id) => id !== linked.id) : [...ticked, linked.id])}
              />
            );
          })}
        </View>
      ) : null}
      {isSuspension ? (
        <TextField
          label="Note for staff"
          hint="Optional. The shopper never sees it."
          value={note}
          onChangeText={setNote}
          {...SUBMITS_ON_ENTER}
          onSubmitEditing={confirm}
        />
      ) : null}
    </KeyedDialog>
  );
}
