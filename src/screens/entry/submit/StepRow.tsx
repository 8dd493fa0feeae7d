import type { ReactElement } from 'react';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import type { IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { isUnreadable } from '../../../store/drafts/corrections/correctionDraft';
import { isInOutbox } from '../../../store/drafts/delivery';
import type { Draft } from '../../../store/drafts/draft';
import { PHOTO_NAMES, photoName, photoOf, readTogether } from '../../../store/drafts/draftPhotos';
import type { Eligibility } from '../../../utils/domain/submissions/eligibility';
import type { PhotoRole } from '../../../utils/domain/submissions/submissionPhotos';
import type { OpenDraft } from '../draft/openDraft';
import { awaitedFields, type EntryForm, firstProblem } from '../fields/formChecks';

const ICONS: Record<PhotoRole, IconName> = { receipt: 'file-text', barcode: 'package', date: 'calendar', shelf: 'tag' };

type StepRowProps = {
  open: OpenDraft;
  of: PhotoRole;
  itemId?: string;
  title: string;
  facts?: (string | null | undefined)[];
  form?: EntryForm;
  eligibility?: Eligibility | null;
  onPress?: () => void;
};

type Verdict = { message: string; color: 'red' | 'amber' | 'green' | 'secondaryInk' };

/** For a photo of the step that the server refused, or that the reviewer could not read. */
function retakeRequest(draft: Draft, role: PhotoRole, itemId?: string): string | null {
  const { delivery } = draft;
  const first = photoOf(draft, role, itemId);
  const photos = first && !isInOutbox(draft) ? readTogether(draft, first) : [];
  const refusedId = delivery.state === 'refused' && delivery.photoId;
  const index = photos.findIndex((photo) => photo.id === refusedId || isUnreadable(draft, photo));
  if (index < 0) return null;
  return photos.length > 1 ? `Retake photo ${index + 1}.` : 'Retake this photo.';
}

function verdictOn({ open, of, itemId, form, eligibility }: StepRowProps): Verdict | null {
  const { draft } = open;
  const retake = retakeRequest(draft, of, itemId);
  if (retake) return { message: retake, color: 'red' };
  const awaited = form ? awaitedFields(form, open) : [];
  const problem = form && firstProblem(form, awaited);
  if (problem) return { message: problem, color: 'red' };
  if (awaited.length > 0) return { message: 'Reading…', color: 'secondaryInk' };
  const isDoubted = of === 'date' && draft.replaces?.rejection?.reason === 'date_mismatch' && !isInOutbox(draft);
  if (isDoubted && eligibility?.isEligible) return { message: 'Check that the photo shows this date.', color: 'amber' };
  return eligibility ? { message: eligibility.message, color: eligibility.isEligible ? 'green' : 'red' } : null;
}

/** What one step holds. It opens that step, unless the outbox has the draft. */
export function StepRow(props: StepRowProps): ReactElement {
  const { open, of, itemId, title, facts = [], onPress } = props;
  const photo = photoOf(open.draft, of, itemId);
  const verdict = verdictOn(props);
  return (
    <Row
      leading={
        <Thumbnail
          source={photo ? open.sourceOf(photo) : null}
          label={photo ? photoName(open.draft, photo) : PHOTO_NAMES[of]}
          icon={ICONS[of]}
        />
      }
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      numberOfLines={2}
      onPress={isInOutbox(open.draft) ? undefined : onPress}
    >
      {verdict && (
        <Text variant="subhead" color={verdict.color}>
          {verdict.message}
        </Text>
      )}
    </Row>
  );
}
