import { type ReactElement, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useDeleteClaimMutation, useGetClaimQuery } from '../../store/api/submissionsApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { formatCents } from '../../utils/domain/money';
import type { ScreenProps } from '../routes';
import { hasCode, messageOf } from '../shared/failures';
import { recordOf, UnloadedRecord } from '../shared/UnloadedRecord';
import { SubmissionView } from './SubmissionView';

export function ClaimDetailScreen({ navigation, route }: ScreenProps<'ClaimDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const query = useGetClaimQuery(route.params.id);
  const [deleteClaim, deletion] = useDeleteClaimMutation();
  const [isAsking, setIsAsking] = useState(false);
  const claim = recordOf(query);
  if (!claim) return <UnloadedRecord query={query} />;

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteClaim(route.params.id);
    if (error && !hasCode(error, 'already_handled')) return;
    setIsAsking(false);
    dispatch(toastShown(messageOf(error) ?? 'Claim deleted'));
    if (!error) navigation.goBack();
  }

  return (
    <>
      <SubmissionView submission={claim} onRefresh={query.refetch}>
        {claim.status === 'pending' ? (
          <Button
            label="Delete claim"
            variant="tinted"
            isDestructive
            onPress={() => {
              deletion.reset();
              setIsAsking(true);
            }}
          />
        ) : null}
      </SubmissionView>
      <Dialog
        isVisible={isAsking}
        title="Delete this claim?"
        message={`Its ${formatCents(claim.rewardCents)} will leave your pending balance. This cannot be undone.`}
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isLoading}
        error={messageOf(deletion.error)}
        onConfirm={confirmDeletion}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
