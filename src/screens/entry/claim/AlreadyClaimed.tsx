import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { FieldError } from '../../../components/forms/Field';
import { useLazyGetSubmissionQuery } from '../../../store/api/submissionsApi';
import { correctInstead } from '../../../store/drafts/corrections/correctionActions';
import { correctionToday } from '../../../store/drafts/corrections/correctionDraft';
import { claimOnReceipt } from '../../../store/drafts/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import type { RootNavigation } from '../../routes';
import { messageOf } from '../../shared/failures';
import type { OpenDraft } from '../draft/openDraft';
import { useDraftFlow } from '../draft/useDraftFlow';
import { ALREADY_CLAIMED } from '../fields/entryForms';

/** Says that another claim holds the draft's receipt, and offers to edit that claim where it is the shopper's own. */
export function AlreadyClaimed({ open: { draft, program } }: { open: OpenDraft }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { openDraft } = useDraftFlow();
  const [getSubmission] = useLazyGetSubmissionQuery();
  const [failure, setFailure] = useState<string>();
  const holder = claimOnReceipt(draft);
  if (!holder) return null;
  const { ownClaimId } = holder;

  async function edit(id: string): Promise<void> {
    const { data: claim, error } = await getSubmission({ kind: 'claim', id });
    setFailure(messageOf(error));
    if (error || !claim || !navigation.isFocused()) return;
    const correctionId = correctionToday(claim, program).isOpen && dispatch(correctInstead(draft.id, claim));
    if (correctionId) openDraft(correctionId);
    else navigation.navigate('SubmissionDetail', { kind: 'claim', id });
  }

  const advice = ownClaimId
    ? 'Your own claim for it is waiting for review. You can add an item to that claim, or correct it.'
    : 'Each receipt earns once. Retake the photo to claim another receipt.';
  return (
    <Banner tone="red" title={ALREADY_CLAIMED} message={advice}>
      {ownClaimId && <BannerAction label="Edit that claim" onPress={() => edit(ownClaimId)} />}
      <FieldError message={failure} />
    </Banner>
  );
}
