import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { useGetSubmissionQuery } from '../../store/api/submissionsApi';
import { startCorrection } from '../../store/drafts/corrections/correctionActions';
import { isInOutbox } from '../../store/drafts/delivery';
import type { Draft } from '../../store/drafts/draft';
import { recallNotice, unsentNotice } from '../../store/drafts/shown/draftRows';
import { useAppDispatch } from '../../store/hooks';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import { rejectReasonName } from '../../utils/format/rejectReasons';
import { useDraftFlow } from '../entry/draft/useDraftFlow';
import type { RootNavigation } from '../routes';

/** What stands while this device holds changes to the submission on show. */
export function UnsentCorrection({ draft }: { draft: Draft }): ReactElement {
  const { kind, delivery, replaces } = draft;
  const stopped = recallNotice(draft);
  if (stopped) return <Banner tone="amber" icon="clock" title="Sending stopped" message={stopped} />;
  if (isInOutbox(draft)) {
    const message = `It will replace this ${nounOf({ kind })} when it arrives.`;
    return <Banner tone="amber" icon="clock" title="Your correction is waiting to send" message={message} />;
  }
  const refusal = replaces?.obstacle ?? (delivery.state === 'refused' ? delivery.message : null);
  if (refusal) return <Banner tone="amber" title="Your changes were not taken" message={refusal} />;
  return <Banner tone="grey" icon="edit-2" title="You have unsent changes" message={unsentNotice(draft)} />;
}

export function EditButton({ submission, draft }: { submission: Submission; draft: Draft | undefined }): ReactElement {
  const dispatch = useAppDispatch();
  const { openDraft } = useDraftFlow();
  const isRejected = submission.status === 'rejected';
  const firstLabel = isRejected ? 'Fix and send again' : `Edit ${nounOf(submission)}`;

  function edit(): void {
    const draftId = dispatch(startCorrection(submission));
    if (draftId) openDraft(draftId);
  }

  return (
    <Button
      label={draft ? 'Open your changes' : firstLabel}
      icon="edit-2"
      variant={isRejected ? 'filled' : 'tinted'}
      onPress={edit}
    />
  );
}

/** What replaced the submission, in the version that can still be opened. */
export function ReplacementLink({ submission }: { submission: Submission }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { kind, replacedBy, correctionId: id = replacedBy } = submission;
  const noun = nounOf({ kind });
  return (
    <Group>
      {id ? (
        <Row
          icon="corner-down-right"
          title="You sent a correction"
          subtitle={`It took the place of this ${noun}`}
          onPress={() => navigation.navigate('SubmissionDetail', { kind, id })}
        />
      ) : (
        <Row icon="trash-2" tone="grey" title="You deleted your correction" subtitle={`This ${noun} stays rejected`} />
      )}
    </Group>
  );
}

/** What the submission replaced. A rejected one can still be opened, but one that was pending is gone. */
export function OriginalLink({ kind, id }: Pick<Submission, 'kind' | 'id'>): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { currentData: original, isError } = useGetSubmissionQuery({ kind, id });
  const rejection = !isError && original?.rejectReason;
  return (
    <Group>
      <Row
        icon="corner-up-left"
        tone="grey"
        title={`Replaces an earlier ${nounOf({ kind })}`}
        subtitle={rejection ? `Rejected: ${rejectReasonName(rejection)}` : 'Only this version counts'}
        onPress={rejection ? () => navigation.navigate('SubmissionDetail', { kind, id }) : undefined}
      />
    </Group>
  );
}
