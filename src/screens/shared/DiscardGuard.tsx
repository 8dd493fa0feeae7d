import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from '../../components/feedback/Dialog';
import { hasCode } from './failures';

/** Once a save is on its way, or has gone unanswered, leaving cannot take it back. */
const QUESTIONS = {
  unsent: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  },
  saving: {
    title: 'Leave while this is being saved?',
    message: 'Saving goes on if you leave, and we will tell you how it ends.',
    confirmLabel: 'Leave',
    cancelLabel: 'Wait',
  },
  unanswered: {
    title: 'Leave without an answer?',
    message: 'The server did not answer, so what you sent may or may not have been saved. Save again to be sure.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  },
};

type DiscardGuardProps = { hasChanges: boolean; lastSave?: { isLoading: boolean; error?: unknown } };

/** Asks before the screen closes on something typed and not saved. */
export function DiscardGuard({ hasChanges, lastSave }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (leaving && !hasChanges) setLeaving(null);
  const afterSaving = hasCode(lastSave?.error, 'unreachable') ? 'unanswered' : 'unsent';
  return (
    <Dialog
      isVisible={leaving !== null}
      {...QUESTIONS[lastSave?.isLoading ? 'saving' : afterSaving]}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
