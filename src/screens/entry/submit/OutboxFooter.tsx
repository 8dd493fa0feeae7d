import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { useDoubleTapGuard } from '../../../components/layout/useDoubleTapGuard';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { selectIsOnline } from '../../../store/appWide/connectionSlice';
import type { Draft } from '../../../store/drafts/draft';
import { selectSaveState } from '../../../store/drafts/draftsSlice';
import { recallNotice, replacementNotice } from '../../../store/drafts/shown/draftRows';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { recallDraft } from '../../../store/outbox/outboxActions';
import { nounOf } from '../../../utils/domain/wording/submissionWording';
import { sentences } from '../../../utils/format/decisions';
import type { RootNavigation } from '../../routes';
import { useToday } from '../../shared/useToday';
import { replaceFlow } from '../draft/flowNavigation';

const SAVE_WORDS = { saving: 'Saving… ', saved: 'Saved as a draft. ', failed: '' };

/** The server asks its caller to try again, which here is the outbox's job and not the shopper's. */
function withoutRetryAdvice(message: string): string {
  return message.replace(/ (Please t|T)ry again[^.]*\./, '');
}

function OutboxStatus({ draft, isRecalling }: { draft: Draft; isRecalling: boolean }): ReactElement {
  const { id, kind, delivery } = draft;
  const today = useToday();
  const isOnline = useAppSelector(selectIsOnline);
  const saveState = useAppSelector((state) => selectSaveState(state, id));
  const { sendingId, progress, setbacks } = useAppSelector((state) => state.outbox);
  const stopped = recallNotice(draft);
  if (stopped) {
    return <Banner tone="amber" icon="clock" isAlert={!isRecalling} title="Sending stopped" message={stopped} />;
  }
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
        message="You have reached today's limit. It will send itself when you open the app tomorrow."
      />
    );
  }

  function reason(): string {
    const failure = setbacks[id]?.failure;
    if (!isOnline) return `${SAVE_WORDS[saveState]}It will be sent when you are back online.`;
    if (!failure) return 'It is next in line.';
    const cause =
      failure.code === 'unreachable' ? 'We could not reach the server.' : withoutRetryAdvice(failure.message);
    return `${cause} We will keep trying.`;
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
  const [isRecalling, setIsRecalling] = useState(false);
  const { delivery } = draft;
  const isDeleted = delivery.state === 'recalling' && delivery.purpose === 'delete';

  async function edit(): Promise<void> {
    setIsRecalling(true);
    await dispatch(recallDraft(draft.id));
    setIsRecalling(false);
  }

  return (
    <>
      <OutboxStatus draft={draft} isRecalling={isRecalling} />
      <View style={guard}>
        <ButtonRow
          secondary={<Button label="Edit" variant="tinted" disabled={isDeleted} isBusy={isRecalling} onPress={edit} />}
          main={<Button label="Done" disabled={isRecalling} onPress={() => replaceFlow(navigation)} />}
        />
      </View>
    </>
  );
}
