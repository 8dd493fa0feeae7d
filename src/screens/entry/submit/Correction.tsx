import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/useAnnouncement';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/States';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { useGetSubmissionQuery } from '../../../store/api/submissionsApi';
import { isUnreadable } from '../../../store/drafts/corrections/correctionDraft';
import { isInOutbox } from '../../../store/drafts/delivery';
import { type Draft, type DraftPhoto, isBlank } from '../../../store/drafts/draft';
import { listedPhotos, photoName } from '../../../store/drafts/draftPhotos';
import { correctionDetached, draftRemoved } from '../../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { RejectReason } from '../../../utils/domain/schemas/submissions';
import { nounOf } from '../../../utils/domain/wording/submissionWording';
import { retakeAdvice, sentences } from '../../../utils/format/decisions';
import { rejectReasonName } from '../../../utils/format/rejectReasons';
import { ofItem } from '../../../utils/format/submissions';
import type { RootNavigation } from '../../routes';
import { hasCode } from '../../shared/failures';
import { replaceFlow } from '../draft/flowNavigation';

/** Heads a correction with what the reviewer objected to, or else with how to begin. */
export function CorrectionBanner({ draft }: { draft: Draft }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const { id: draftId, kind, replaces, items } = draft;
  if (!replaces || isInOutbox(draft)) return null;
  if (!replaces.rejection) {
    const how = kind === 'claim' ? 'Tap what you want to change, or add an item.' : 'Change what is wrong.';
    return <Banner icon="edit-2" title={`Editing your ${nounOf({ kind })}`} message={`${how} Your photos are kept.`} />;
  }
  const { reason, note } = replaces.rejection;
  const listed = listedPhotos(draft).find(({ photo }) => isUnreadable(draft, photo));
  const name = listed && photoName(draft, listed.photo) + ofItem(listed.itemIndex, items.length);
  const title = reason ? `Rejected: ${rejectReasonName(reason as RejectReason)}` : 'Rejected';

  function openStepOf({ role, itemId }: DraftPhoto): void {
    if (itemId === null) navigation.navigate('ClaimReceipt', { draftId });
    else navigation.navigate(role === 'date' ? 'ClaimDate' : 'ClaimBarcode', { draftId, itemId });
  }

  return (
    <Banner tone="amber" title={title} message={sentences(note, retakeAdvice(name))}>
      {listed && kind === 'claim' && <BannerAction label="Go to that photo" onPress={() => openStepOf(listed.photo)} />}
    </Banner>
  );
}

type CorrectionGateProps = { draft: Draft; children: ReactElement };

/** Keeps up with the submission that a draft corrects, and stands in for the form once that cannot be replaced. */
export function CorrectionGate({ draft, children }: CorrectionGateProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { id: draftId, kind, replaces } = draft;
  const isWatched = replaces && !isInOutbox(draft);
  const original = useGetSubmissionQuery(isWatched ? { kind, id: replaces.id } : skipToken);
  useAnnouncement(replaces?.obstacle);
  if (!isWatched || !replaces.obstacle) return children;

  function discard(): void {
    replaceFlow(navigation);
    dispatch(draftRemoved({ draftId }));
  }

  const hasChanges = !isBlank(draft);
  const footer = (
    <>
      {hasChanges && hasCode(original.error, 'not_found') && (
        <Button
          label={`Keep as a new ${nounOf({ kind })}`}
          variant="tinted"
          onPress={() => dispatch(correctionDetached({ draftId }))}
        />
      )}
      <Button label={hasChanges ? 'Discard changes' : 'Close'} onPress={discard} />
    </>
  );
  const message = sentences(replaces.obstacle, hasChanges && 'Your changes on this device were not taken.');
  return (
    <Screen footer={footer}>
      <View role="alert" style={styles.news}>
        <EmptyState icon="clock" tone="amber" title="Too late to change" message={message} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  news: { flexGrow: 1 },
});
