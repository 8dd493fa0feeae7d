import { type ReactElement, useState } from 'react';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { SubmissionFacts } from '../../components/submissions/SubmissionFacts';
import { SubmissionSummary } from '../../components/submissions/SubmissionSummary';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Section } from '../../components/ui/Group';
import { Screen } from '../../components/ui/Screen';
import { useDeleteSubmissionMutation, useGetSubmissionQuery } from '../../store/api/submissionsApi';
import { useAppDispatch, usePhotoSource } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { formatCents } from '../../utils/domain/money';
import { KIND_NAMES, KIND_NOUNS, photosOf } from '../../utils/format/submissions';
import type { ScreenProps } from '../routes';
import { hasCode, messageOf } from '../shared/failures';
import { recordOf, UnloadedRecord } from '../shared/UnloadedRecord';

/** A shopper's own claim or Shelfie. */
export function SubmissionDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'SubmissionDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const sourceOf = usePhotoSource();
  const query = useGetSubmissionQuery(params);
  const [deleteSubmission, deletion] = useDeleteSubmissionMutation();
  const [isAsking, setIsAsking] = useState(false);
  const submission = recordOf(query);
  if (!submission) return <UnloadedRecord query={query} />;
  const noun = KIND_NOUNS[params.kind];
  const photos = photosOf(submission).map(({ photoKey, label }) => ({ source: sourceOf(photoKey), label }));

  function askToDelete(): void {
    deletion.reset();
    setIsAsking(true);
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteSubmission(params);
    if (error && !hasCode(error, 'already_handled')) return;
    setIsAsking(false);
    dispatch(toastShown(messageOf(error) ?? `${KIND_NAMES[params.kind]} deleted`));
    if (!error) navigation.goBack();
  }

  return (
    <>
      <Screen onRefresh={query.refetch}>
        <SubmissionSummary submission={submission} />
        <Section title={photos.length > 1 ? 'Photos' : 'Photo'}>
          <PhotoGallery photos={photos} />
        </Section>
        <SubmissionFacts submission={submission} />
        {submission.status === 'pending' && (
          <Button label={`Delete ${noun}`} variant="tinted" isDestructive onPress={askToDelete} />
        )}
      </Screen>
      <Dialog
        isVisible={isAsking}
        title={`Delete this ${noun}?`}
        message={`Its ${formatCents(submission.rewardCents)} will leave your pending balance. This cannot be undone.`}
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
