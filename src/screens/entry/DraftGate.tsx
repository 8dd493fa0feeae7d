import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Button, IconButton } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Screen } from '../../components/ui/Screen';
import { EmptyState, LoadingState } from '../../components/ui/States';
import { useGetClaimQuery } from '../../store/api/submissionsApi';
import type { Draft } from '../../store/drafts/draft';
import { deleteDraft } from '../../store/drafts/draftActions';
import { selectDraft } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProgram } from '../../store/programSlice';
import { toastShown } from '../../store/toastSlice';
import type { Program } from '../../utils/domain/schemas/program';
import type { RootNavigation } from '../routes';
import { replaceFlow } from './flowNavigation';

export const OUTCOME_UNKNOWN = 'This claim may already have arrived. Connect, so that we can check, and try again.';

/** What every screen of the claim flow works on. */
export type OpenDraft = { draft: Draft; program: Program; askToDelete: () => void };

/** A draft leaves the device when it becomes a claim, or when another browser tab sends or deletes it. */
function DepartedDraft({ id }: { id: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { data: claim, isError } = useGetClaimQuery(id, { refetchOnMountOrArgChange: false });
  useEffect(() => {
    if (claim) replaceFlow(navigation, { name: 'ClaimDetail', params: { id } });
  }, [claim, id, navigation]);

  return (
    <Screen>
      {isError ? (
        <EmptyState icon="file" tone="grey" title="This draft is gone" message="It has been sent or deleted.">
          <Button label="Close" variant="tinted" onPress={() => replaceFlow(navigation)} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

type DraftGateProps = { draftId: string; children: (open: OpenDraft) => ReactNode };

/** Shows its content for as long as the draft exists, and offers the ways out: closing and deleting. */
export function DraftGate({ draftId, children }: DraftGateProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const program = useAppSelector(selectProgram);
  const [deletion, setDeletion] = useState<'asked' | 'running' | 'blocked' | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <IconButton icon="x" label="Save and close" onPress={() => replaceFlow(navigation)} />,
    });
  }, [navigation]);

  async function confirmDeletion(): Promise<void> {
    setDeletion('running');
    const recall = await dispatch(deleteDraft(draftId));
    if (recall !== 'recalled') return setDeletion(recall === 'unknown' ? 'blocked' : null);
    dispatch(toastShown('Draft deleted'));
    replaceFlow(navigation);
  }

  if (!draft || !program) return isFocused && deletion !== 'running' && <DepartedDraft id={draftId} />;
  return (
    <>
      {children({ draft, program, askToDelete: () => setDeletion('asked') })}
      <Dialog
        isVisible={deletion !== null}
        title="Delete this draft?"
        message="Its photos and details will be removed from this device."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion === 'running'}
        error={deletion === 'blocked' ? OUTCOME_UNKNOWN : undefined}
        onConfirm={confirmDeletion}
        onCancel={() => setDeletion(null)}
      />
    </>
  );
}
