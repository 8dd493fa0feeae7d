import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from '../../components/feedback/Dialog';
import { Button } from '../../components/ui/Button';
import { useDeleteSubmissionMutation } from '../../store/api/submissionsApi';
import { toastShown } from '../../store/appWide/toastSlice';
import { useAppDispatch } from '../../store/hooks';
import { formatCents } from '../../utils/domain/money/money';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import { KIND_NAMES } from '../../utils/format/submissions';
import { hasCode, messageOf } from '../shared/failures';

type DeleteSubmissionProps = { submission: Submission; hasUnsentChanges: boolean };

export function DeleteSubmission({ submission, hasUnsentChanges }: DeleteSubmissionProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [deleteSubmission, deletion] = useDeleteSubmissionMutation();
  const [isAsking, setIsAsking] = useState(false);
  const { kind, id, status, rewardCents } = submission;
  const changes = hasUnsentChanges ? ', and your unsent changes go with it' : '';

  function ask(): void {
    deletion.reset();
    setIsAsking(true);
  }

  async function confirm(): Promise<void> {
    const { error } = await deleteSubmission({ kind, id });
    if (error && !hasCode(error, 'already_handled')) return;
    setIsAsking(false);
    dispatch(toastShown(messageOf(error) ?? `${KIND_NAMES[kind]} deleted`));
    if (!error) navigation.goBack();
  }

  return (
    <>
      {status === 'pending' && (
        <Button label={`Delete ${nounOf({ kind })}`} variant="plain" isDestructive onPress={ask} />
      )}
      <Dialog
        isVisible={isAsking}
        title={`Delete this ${nounOf({ kind })}?`}
        message={`Its ${formatCents(rewardCents)} will leave your pending balance${changes}. This cannot be undone.`}
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isLoading}
        error={messageOf(deletion.error)}
        onConfirm={confirm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
