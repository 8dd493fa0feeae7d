import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../components/forms/Field';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useDoubleTapGuard } from '../../components/ui/useDoubleTapGuard';
import { selectIsOnline } from '../../store/connectionSlice';
import type { Draft } from '../../store/drafts/draft';
import { recallDraft } from '../../store/drafts/draftActions';
import { selectIsUnsaved } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootNavigation } from '../routes';
import { OUTCOME_UNKNOWN } from './DraftGate';
import { replaceFlow } from './flowNavigation';

function OutboxStatus({ draft }: { draft: Draft }): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const isUnsaved = useAppSelector((state) => selectIsUnsaved(state, draft.id));
  const { sendingId, progress, setbacks } = useAppSelector((state) => state.outbox);
  if (sendingId === draft.id) {
    return <ProgressBar label="Sending your claim" detail={`${Math.round(progress * 100)}%`} segments={[progress]} />;
  }
  if (draft.heldOn && draft.refusal) {
    return <Banner tone="amber" icon="clock" title="We will send this for you tomorrow" message={draft.refusal} />;
  }

  function reason(): string {
    const failure = setbacks[draft.id]?.failure;
    if (!isOnline) return `${isUnsaved ? '' : 'Saved as a draft. '}It will be sent when you are back online.`;
    if (!failure) return 'It is next in line.';
    return `${failure.code === 'unreachable' ? 'We could not reach the server.' : failure.message} We will keep trying.`;
  }

  return <Banner tone="amber" icon={isOnline ? 'clock' : 'wifi-off'} title="Waiting to send" message={reason()} />;
}

/** Where a submitted draft stands. The outbox carries on whether or not the shopper stays to watch. */
export function OutboxFooter({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const guard = useDoubleTapGuard();
  const [recall, setRecall] = useState<'running' | 'blocked' | null>(null);

  async function edit(): Promise<void> {
    setRecall('running');
    setRecall((await dispatch(recallDraft(draft.id))) === 'unknown' ? 'blocked' : null);
  }

  return (
    <>
      <OutboxStatus draft={draft} />
      <FieldError message={recall === 'blocked' ? OUTCOME_UNKNOWN : undefined} />
      <View style={guard}>
        <ButtonRow
          secondary={<Button label="Edit" variant="tinted" isBusy={recall === 'running'} onPress={edit} />}
          main={<Button label="Done" onPress={() => replaceFlow(navigation)} />}
        />
      </View>
    </>
  );
}
