import { type ReactElement, useLayoutEffect } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { isInOutbox } from '../../../store/drafts/delivery';
import { shelfieItem } from '../../../store/drafts/draft';
import { selectDraft } from '../../../store/drafts/draftsSlice';
import { deletionWords } from '../../../store/drafts/shown/deletionWords';
import { itemValues } from '../../../store/drafts/shown/draftValues';
import { useAppSelector } from '../../../store/hooks';
import { deviceToday } from '../../../utils/device/deviceDate';
import type { ScreenProps } from '../../routes';
import { DraftGate } from '../draft/DraftGate';
import { DraftScreen } from '../draft/DraftScreen';
import type { OpenDraft } from '../draft/openDraft';
import { CorrectionGate } from '../submit/Correction';
import { OutboxFooter } from '../submit/OutboxFooter';
import { RewardEstimate } from '../submit/RewardEstimate';
import { ShelfieGroup } from '../submit/SubmitRows';
import { ShelfieForm } from './ShelfieForm';

function SubmittedShelfie({ open }: { open: OpenDraft }): ReactElement {
  return (
    <DraftScreen open={open} footer={<OutboxFooter draft={open.draft} />}>
      <RewardEstimate open={open} />
      <ShelfieGroup open={open} />
    </DraftScreen>
  );
}

/** Nothing can mend it, so it offers no form. */
function ExpiredShelfie({ open, message }: { open: OpenDraft; message: string }): ReactElement {
  return (
    <Screen footer={<Button label={deletionWords(open.draft).action} onPress={open.askToDelete} />}>
      <Banner tone="amber" icon="clock" title="Too late to count" message={message} />
      <ShelfieGroup open={open} />
    </Screen>
  );
}

function Shelfie({ open }: { open: OpenDraft }): ReactElement {
  const { draft } = open;
  if (isInOutbox(draft)) return <SubmittedShelfie open={open} />;
  const { delivery } = draft;
  // A correction counts from its first day, so its date can be mended.
  const isPast = !draft.replaces && itemValues(draft, shelfieItem(draft)).bestByDate < deviceToday();
  if (delivery.state === 'refused' && delivery.code === 'not_eligible' && isPast) {
    return <ExpiredShelfie open={open} message={delivery.message} />;
  }
  return <ShelfieForm open={open} />;
}

export function ShelfieScreen({ navigation, route }: ScreenProps<'NewShelfie'>): ReactElement {
  const isCorrection = useAppSelector((state) => Boolean(selectDraft(state, route.params.draftId)?.replaces));
  useLayoutEffect(() => {
    if (isCorrection) navigation.setOptions({ title: 'Edit Shelfie' });
  }, [navigation, isCorrection]);
  return (
    <DraftGate draftId={route.params.draftId}>
      {(open) => (
        <CorrectionGate draft={open.draft}>
          <Shelfie open={open} />
        </CorrectionGate>
      )}
    </DraftGate>
  );
}
