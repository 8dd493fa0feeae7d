import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { IconButton } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import type { Draft } from '../../store/drafts/draft';
import { untilSaved } from '../../store/drafts/draftActions';
import { NOT_SUBMITTED } from '../../store/drafts/draftRows';
import { selectDraft } from '../../store/drafts/draftsSlice';
import { readingStatus } from '../../store/drafts/readings';
import { useAppDispatch, useAppSelector, usePhotoSource } from '../../store/hooks';
import { deleteDraft } from '../../store/outbox/outboxActions';
import { selectProgram } from '../../store/programSlice';
import { toastShown } from '../../store/toastSlice';
import { KIND_NOUNS } from '../../utils/format/submissions';
import { canPreviewPhoto } from '../../utils/photos/photoFiles';
import type { RootNavigation } from '../routes';
import { DepartedDraft } from './DepartedDraft';
import { replaceFlow } from './flowNavigation';
import type { OpenDraft } from './openDraft';

export function outcomeUnknown({ kind }: Draft): string {
  return `This ${KIND_NOUNS[kind]} may already have arrived. Connect, so that we can check, and try again.`;
}

type DraftGateProps = { draftId: string; children: (open: OpenDraft) => ReactNode };

/** Shows its content for as long as the draft exists, and offers the ways out: closing and deleting. */
export function DraftGate({ draftId, children }: DraftGateProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const program = useAppSelector(selectProgram);
  const readings = useAppSelector((state) => state.readings);
  const connection = useAppSelector((state) => state.connection);
  const storedSource = usePhotoSource();
  const [deletion, setDeletion] = useState<'asked' | 'running' | 'blocked' | null>(null);
  const [lastSeen, setLastSeen] = useState(draft);
  if (draft && draft !== lastSeen) setLastSeen(draft);

  const isReopened = draft?.delivery.state === 'reopened';
  useLayoutEffect(() => {
    async function close(): Promise<void> {
      replaceFlow(navigation);
      if (isReopened && (await dispatch(untilSaved(draftId))))
        dispatch(toastShown(`Saved as a draft. ${NOT_SUBMITTED}`));
    }
    navigation.setOptions({ headerRight: () => <IconButton icon="x" label="Save and close" onPress={close} /> });
  }, [navigation, dispatch, draftId, isReopened]);

  // The question goes with its draft, which must not pass for the answer "Delete".
  const sentUnderQuestion =
    !draft && deletion !== null && deletion !== 'running' && lastSeen?.submissionId && lastSeen.kind;
  useEffect(() => {
    if (sentUnderQuestion)
      dispatch(toastShown(`This ${KIND_NOUNS[sentUnderQuestion]} was sent before it could be deleted.`));
  }, [sentUnderQuestion, dispatch]);

  async function confirmDeletion(): Promise<void> {
    setDeletion('running');
    const recall = await dispatch(deleteDraft(draftId));
    if (recall !== 'recalled') return setDeletion('blocked');
    const isGone = await dispatch(untilSaved(draftId));
    dispatch(toastShown(isGone ? 'Draft deleted' : 'This device could not delete the draft, so it may come back.'));
    replaceFlow(navigation);
  }

  if (!draft || !program) return isFocused && deletion !== 'running' && <DepartedDraft lastSeen={lastSeen} />;
  const statusOf: OpenDraft['statusOf'] = (photo) => readingStatus({ readings, connection }, draft, photo);
  return (
    <>
      {children({
        draft,
        program,
        statusOf,
        isBeingRead: (photo) => statusOf(photo).state === 'reading',
        sourceOf: ({ id, key, isOnDevice }) =>
          key && !(isOnDevice && canPreviewPhoto(id)) ? storedSource(key) : { photoId: id },
        askToDelete: () => setDeletion('asked'),
      })}
      <Dialog
        isVisible={deletion !== null}
        title="Delete this draft?"
        message="Its photos and details will be removed from this device."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion === 'running'}
        error={deletion === 'blocked' ? outcomeUnknown(draft) : undefined}
        onConfirm={confirmDeletion}
        onCancel={() => setDeletion(null)}
      />
    </>
  );
}
