import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { useGetSubmissionQuery } from '../../../store/api/submissionsApi';
import { claimOnReceipt } from '../../../store/drafts/corrections/claimedReceipt';
import { selectCorrection } from '../../../store/drafts/corrections/correctionActions';
import { correctionToday } from '../../../store/drafts/corrections/correctionDraft';
import { canCarryItems, correctInstead } from '../../../store/drafts/corrections/secondClaims';
import { isInOutbox } from '../../../store/drafts/delivery';
import type { OwnClaim } from '../../../store/drafts/draft';
import { receiptToldApart } from '../../../store/drafts/draftsSlice';
import { draftOpened } from '../../../store/drafts/readings/readingsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootNavigation } from '../../routes';
import { hasCode } from '../../shared/failures';
import type { OpenDraft } from '../draft/openDraft';
import { useDraftFlow } from '../draft/useDraftFlow';

const ADVICE = {
  loading: 'Looking up your claim…',
  unreachable: 'We could not load your claim. Check your connection.',
  changed: 'Your claim has changed since we checked.',
  approved: 'That claim is approved, and items cannot be added to it. To claim another receipt, retake the photo.',
  sending: 'Your changes to that claim are waiting to send. You can add to it once they have arrived.',
  recalling: 'Your last changes to that claim may already have arrived. You can add to it once we can check.',
  closed: 'That claim cannot be corrected again. To add an item, delete it, and submit this one with all the items.',
  carries: 'That claim is waiting for review. Edit it, and your new items come with you.',
  open: 'That claim is waiting for review. You can add an item to it, or correct it.',
};

type OwnClaimOfferProps = { open: OpenDraft; title: string; ownClaim: OwnClaim };

function OwnClaimOffer({ open: { draft, program }, title, ownClaim }: OwnClaimOfferProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { openDraft } = useDraftFlow();
  const { id, mayDiffer } = ownClaim;
  const { currentData: claim, error, refetch } = useGetSubmissionQuery({ kind: 'claim', id });
  const begun = useAppSelector((state) => selectCorrection(state, id));

  function standingOfClaim(): keyof typeof ADVICE {
    if (hasCode(error, 'not_found')) return 'changed';
    if (!claim) return error ? 'unreachable' : 'loading';
    if (claim.status !== 'pending') return claim.status === 'approved' ? 'approved' : 'changed';
    if (begun && isInOutbox(begun)) return begun.delivery.state === 'recalling' ? 'recalling' : 'sending';
    if (!correctionToday(claim, program).isOpen) return 'closed';
    return draft.items.length > 0 && canCarryItems(draft) ? 'carries' : 'open';
  }

  function edit(): void {
    const correctionId = claim && navigation.isFocused() && dispatch(correctInstead(draft.id, claim));
    if (correctionId) openDraft(correctionId);
  }

  const standing = standingOfClaim();
  const canEdit = standing === 'carries' || standing === 'open';
  return (
    <Banner tone={mayDiffer ? 'amber' : 'red'} isAlert title={title} message={ADVICE[standing]}>
      {canEdit && <BannerAction label="Edit that claim" onPress={edit} />}
      {standing === 'unreachable' && <BannerAction label="Try again" onPress={refetch} />}
      {standing === 'changed' && <BannerAction label="Check again" onPress={() => dispatch(draftOpened(draft.id))} />}
      {claim && standing !== 'changed' && (mayDiffer || !canEdit) && (
        <BannerAction
          label="See that claim"
          onPress={() => navigation.navigate('SubmissionDetail', { kind: 'claim', id })}
        />
      )}
      {mayDiffer && (
        <BannerAction
          label="It is a different receipt"
          onPress={() => dispatch(receiptToldApart({ draftId: draft.id, claimId: id }))}
        />
      )}
    </Banner>
  );
}

/** Says that another claim holds the draft's receipt, and offers that claim where it is the shopper's own. */
export function AlreadyClaimed({ open }: { open: OpenDraft }): ReactElement | null {
  const holder = claimOnReceipt(open.draft);
  if (!holder) return null;
  const { message: title, ownClaim } = holder;
  if (ownClaim) return <OwnClaimOffer open={open} title={title} ownClaim={ownClaim} />;
  return (
    <Banner tone="red" title={title} message="Each receipt earns once. Retake the photo to claim another receipt." />
  );
}
