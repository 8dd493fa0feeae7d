import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { FieldError } from '../../../components/forms/Field';
import { useDoubleTapGuard } from '../../../components/layout/useDoubleTapGuard';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { selectIsOnline } from '../../../store/connectionSlice';
import type { Draft } from '../../../store/drafts/draft';
import { replacementNotice } from '../../../store/drafts/draftRows';
import { selectSaveState } from '../../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { recallDraft } from '../../../store/outbox/outboxActions';
import { toastShown } from '../../../store/toastSlice';
import { nounOf } from '../../../utils/domain/wording/submissionWording';
import { sentences } from '../../../utils/format/decisions';
import type { RootNavigation } from '../../routes';
import { useToday } from '../../shared/useToday';
import { outcomeUnknown } from '../draft/DraftGate';
import { replaceFlow } from '../draft/flowNavigation';

const SAVE_WORDS = { saving: 'Saving… ', saved: 'Saved as a draft. ', failed: '' };

function OutboxStatus({ draft }: { draft: Draft }): ReactElement {
  const { id, kind, delivery } = draft;
  const today = useToday();
  const isOnline = useAppSelector(selectIsOnline);
  const saveState = useAppSelector((state) => selectSaveState(state, id));
  const { sendingId, progress, setbacks } = useAppSelector((state) => state.outbox);
  if (sendingId === id) {
    const label = `Sending your ${nounOf({ kind })}`;
    return <ProgressBar label={label} detail={`${Math.round(progress * 100)}%`} segments={[progress]} />;
  }
  if (delivery.state === 'held' && delivery.day === today) {
    return (
      <Banner
        tone="amber"
        icon="clock"
        title="Waiting for tomorrow"
        message="You have reached today's limit. We will try again when you open the app tomorrow."
      />
    );
  }

  function reason(): string {
    const failure = setbacks[id]?.failure;
    if (!isOnline) return `${SAVE_WORDS[saveState]}It will be sent when you are back online.`;
    if (!failure) return 'It is next in line.';
    return `${failure.code === 'unreachable' ? 'We could not reach the server.' : failure.message} We will keep trying.`;
  }

  const message = sentences(reason(), replacementNotice(draft));
  // Having no signal is no trouble: the shopper has done their part.
  const tone = isOnline && setbacks[id] ? 'amber' : 'tint';
  return <Banner tone={tone} icon={isOnline ? 'clock' : 'wifi-off'} title="Waiting to send" message={message} />;
}

/** Where a submitted draft stands. The outbox carries on whether or not the shopper stays to watch. */
export function OutboxFooter({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const guard = useDoubleTapGuard();
  const [recall, setRecall] = useState<'running' | 'blocked' | null>(null);

  async function edit(): Promise<void> {
    setRecall('running');
    const outcome = await dispatch(recallDraft(draft.id));
    setRecall(outcome === 'unknown' ? 'blocked' : null);
    if (outcome === 'sent') dispatch(toastShown(`This ${nounOf(draft)} was sent before it could be edited.`));
  }

  return (
    <>
      <OutboxStatus draft={draft} />
      <FieldError message={recall === 'blocked' ? outcomeUnknown(draft) : undefined} />
      <View style={guard}>
        <ButtonRow
          secondary={<Button label="Edit" variant="tinted" isBusy={recall === 'running'} onPress={edit} />}
          main={<Button label="Done" disabled={recall === 'running'} onPress={() => replaceFlow(navigation)} />}
        />
      </View>
    </>
  );
}
