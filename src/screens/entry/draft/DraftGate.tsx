import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { IconButton } from '../../../components/ui/Button';
import { selectProgram } from '../../../store/appWide/programSlice';
import { toastShown } from '../../../store/appWide/toastSlice';
import { untilSaved } from '../../../store/drafts/draftActions';
import { selectDraft } from '../../../store/drafts/draftsSlice';
import { lookupState } from '../../../store/drafts/readings/lookups';
import { readingStatus } from '../../../store/drafts/readings/readings';
import { deletionWords } from '../../../store/drafts/shown/deletionWords';
import { unsentNotice } from '../../../store/drafts/shown/draftRows';
import { useAppDispatch, useAppSelector, usePhotoSource } from '../../../store/hooks';
import { deleteDraft } from '../../../store/outbox/outboxActions';
import { canPreviewPhoto } from '../../../utils/photos/photoFiles';
import type { RootNavigation } from '../../routes';
import { DepartedDraft } from './DepartedDraft';
import { replaceFlow } from './flowNavigation';
import type { OpenDraft } from './openDraft';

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
  const [deletion, setDeletion] = useState<'asked' | 'running' | null>(null);
  const [lastSeen, setLastSeen] = useState(draft);
  if (draft && draft !== lastSeen) setLastSeen(draft);

  const notice = draft?.delivery.state === 'reopened' && unsentNotice(draft);
  useLayoutEffect(() => {
    async function close(): Promise<void> {
      replaceFlow(navigation);
      if (notice && (await dispatch(untilSaved(draftId)))) dispatch(toastShown(`Saved as a draft. ${notice}`));
    }
    navigation.setOptions({ headerRight: () => <IconButton icon="x" label="Save and close" onPress={close} /> });
  }, [navigation, dispatch, draftId, notice]);

  // The question goes with its draft, which must not pass for the answer "Delete".
  const tooLate = !draft && deletion === 'asked' && lastSeen?.submissionId && deletionWords(lastSeen).tooLate;
  useEffect(() => {
    if (tooLate) dispatch(toastShown(tooLate));
  }, [tooLate, dispatch]);

  async function confirmDeletion(done: string): Promise<void> {
    setDeletion('running');
    const recall = await dispatch(deleteDraft(draftId));
    if (recall !== 'recalled') return setDeletion(null);
    const isGone = await dispatch(untilSaved(draftId));
    dispatch(toastShown(isGone ? done : 'This device could not delete the draft, so it may come back.'));
    replaceFlow(navigation);
  }

  if (!draft || !program) return isFocused && deletion !== 'running' && <DepartedDraft lastSeen={lastSeen} />;
  const words = deletionWords(draft);
  const statusOf: OpenDraft['statusOf'] = (photo) => readingStatus({ readings, connection }, draft, photo);
  return (
    <>
      {children({
        draft,
        program,
        statusOf,
        isBeingRead: (photo) => statusOf(photo).state === 'reading',
        lookupOf: (item) => lookupState({ readings, connection }, draft, item),
        sourceOf: ({ id, key, isOnDevice }) =>
          key && !(isOnDevice && canPreviewPhoto(id)) ? storedSource(key) : { photoId: id },
        askToDelete: () => setDeletion('asked'),
      })}
      <Dialog
        isVisible={deletion !== null}
        title={words.question}
        message={words.effect}
        confirmLabel={words.confirm}
        isDestructive
        isBusy={deletion === 'running'}
        onConfirm={() => confirmDeletion(words.done)}
        onCancel={() => setDeletion(null)}
      />
    </>
  );
}
