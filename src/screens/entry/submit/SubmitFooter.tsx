import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { useDoubleTapGuard } from '../../../components/layout/useDoubleTapGuard';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { isUnreadable } from '../../../store/drafts/corrections/correctionDraft';
import { type Delivery, type Draft, isBlank } from '../../../store/drafts/draft';
import { unsentNotice } from '../../../store/drafts/shown/draftRows';
import { sentences } from '../../../utils/format/decisions';
import { Note } from '../fields/ReadingNote';

type SubmitFooterProps = {
  draft: Draft;
  disabled?: boolean;
  onSubmit: () => void;
  /** Above the button. */
  children: ReactNode;
};

/** Refusals that say nothing against the draft, and may pass. */
const PASSING: (string | null)[] = ['budget_spent', 'pending_limit', 'suspended'];

function Refusal({ code, message, ownClaim }: Extract<Delivery, { state: 'refused' }>): ReactElement {
  // The offer of that claim gives the reason, and needs the room.
  if (ownClaim?.mayDiffer) return <Banner tone="amber" message="Not sent. Your draft is kept." />;
  if (!PASSING.includes(code)) return <Banner tone="red" title="Refused" message={message} />;
  return <Banner tone="amber" isAlert title="Not sent" message={sentences(message, 'Your draft is kept.')} />;
}

/** Submit, under what became of the last try. It takes the place of Edit, so it too waits out a double tap. */
export function SubmitFooter({ draft, disabled, onSubmit, children }: SubmitFooterProps): ReactElement {
  const { delivery } = draft;
  const guard = useDoubleTapGuard();
  // Sending it as it is would only spend a correction, and its place in the queue.
  const isUnchanged = isBlank(draft) && draft.replaces?.rejection === null;
  return (
    <View style={[styles.footer, guard]}>
      {delivery.state === 'refused' && <Refusal {...delivery} />}
      {delivery.state === 'reopened' && <Banner tone="grey" icon="edit-2" message={unsentNotice(draft)} />}
      {draft.photos.some((photo) => isUnreadable(draft, photo)) && (
        <Note icon="alert-triangle" color="amber" message="The unreadable photo is not retaken yet." />
      )}
      {children}
      <Button
        label={delivery.state === 'refused' ? 'Submit again' : 'Submit'}
        disabled={disabled || isUnchanged}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
