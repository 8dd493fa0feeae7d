import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { Celebration } from '../../components/feedback/Celebration';
import { Screen } from '../../components/layout/Screen';
import { PhotoGallery } from '../../components/photos/gallery/PhotoGallery';
import { SubmissionFacts } from '../../components/submissions/SubmissionFacts';
import { SubmissionSummary } from '../../components/submissions/SubmissionSummary';
import { Section } from '../../components/ui/Group';
import { Text } from '../../components/ui/Text';
import { useGetUsualWaitsQuery } from '../../store/api/progressApi';
import { type SubmissionRef, useGetSubmissionQuery } from '../../store/api/submissionsApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { selectCorrection } from '../../store/drafts/corrections/correctionActions';
import { correctionToday } from '../../store/drafts/corrections/correctionDraft';
import { useAppSelector, usePhotoSource } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import { correctionTerms, unreadablePhotoIndex } from '../../utils/format/decisions';
import { usualReviewWait } from '../../utils/format/progress';
import { photosOf } from '../../utils/format/submissions';
import type { ScreenProps } from '../routes';
import { AdvanceBanner } from '../shared/AccountBalance';
import { hasCode } from '../shared/failures';
import { recordOf, UnloadedRecord } from '../shared/UnloadedRecord';
import { EditButton, OriginalLink, ReplacementLink, UnsentCorrection } from './CorrectionParts';
import { DeleteSubmission } from './DeleteSubmission';
import { NotInAccount } from './NotInAccount';
import { useArrival } from './useArrival';

function thanksFor({ kind, replaces }: Submission): string {
  if (replaces) return `It has taken the place of your earlier ${nounOf({ kind })}.`;
  return kind === 'claim' ? 'Thank you for rescuing good food.' : 'Thank you for spotting food in time.';
}

/** Opens on the photo that the reviewer could not read, if there is one. */
function Photos({ submission }: { submission: Submission }): ReactElement {
  const sourceOf = usePhotoSource();
  const index = unreadablePhotoIndex(submission);
  const turnTo = useMemo(() => (index < 0 ? null : { index }), [index]);
  const photos = photosOf(submission).map(({ photoKey, label }) => ({
    source: sourceOf(photoKey),
    label: photoKey === submission.rejectPhotoKey ? `${label} (unreadable)` : label,
  }));
  return (
    <Section title={photos.length > 1 ? 'Photos' : 'Photo'}>
      <PhotoGallery photos={photos} turnTo={turnTo} />
    </Section>
  );
}

function Detail({ kind, id }: SubmissionRef): ReactElement {
  const query = useGetSubmissionQuery({ kind, id });
  const submission = recordOf(query);
  const isPending = submission?.status === 'pending';
  const { data: waits } = useGetUsualWaitsQuery(undefined, { skip: !isPending });
  const program = useAppSelector(selectProgram);
  const draft = useAppSelector((state) => selectCorrection(state, id));
  const headline = useArrival(id);
  const hasAdvance = Boolean(useAppSelector(selectUser)?.advance);
  // Only a browser opens links.
  const mayBeAnothers = Platform.OS === 'web' && !query.currentData && hasCode(query.error, 'not_found');
  if (mayBeAnothers) return <NotInAccount kind={kind} />;
  if (!submission) return <UnloadedRecord query={query} />;

  const correction = program && correctionToday(submission, program);
  const terms = correction && correctionTerms(submission, correction);
  const canEdit = draft || correction?.isOpen;
  const footer = (canEdit || terms) && (
    <>
      {terms && (
        <Text variant="footnote" color="secondaryInk" isCentered>
          {terms}
        </Text>
      )}
      {canEdit && <EditButton submission={submission} draft={draft} />}
    </>
  );
  return (
    <Screen onRefresh={query.refetch} footer={footer}>
      {headline && isPending && <Celebration title={headline} message={thanksFor(submission)} />}
      {draft && <UnsentCorrection draft={draft} />}
      {submission.replacedBy && <ReplacementLink submission={submission} />}
      <SubmissionSummary submission={submission} usualWait={usualReviewWait(waits)} hasAdvance={hasAdvance} />
      {submission.status !== 'rejected' && <AdvanceBanner />}
      {submission.replaces && <OriginalLink kind={kind} id={submission.replaces} />}
      <Photos submission={submission} />
      <SubmissionFacts submission={submission} />
      <DeleteSubmission submission={submission} hasUnsentChanges={Boolean(draft)} />
    </Screen>
  );
}

/** A shopper's own claim or Shelfie. */
export function SubmissionDetailScreen({ route: { params } }: ScreenProps<'SubmissionDetail'>): ReactElement {
  return <Detail key={params.id} {...params} />;
}
