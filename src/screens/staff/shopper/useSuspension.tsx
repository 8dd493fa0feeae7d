import type { ReactNode } from 'react';
import type { Shopper } from '../../../utils/domain/schemas/staff';
import { useQuestion } from '../questions/useQuestion';
import { type SuspensionAction, SuspensionDialog } from './SuspensionDialog';

export type AskSuspension = (action: SuspensionAction) => void;

/** The dialog is kept apart from its button, which starts afresh whenever a resized window moves it to another column. */
export function useSuspension(shopper: Shopper | undefined): { ask: AskSuspension; dialog: ReactNode } {
  const { subject, key, props, ask } = useQuestion<SuspensionAction, string>();
  return {
    ask,
    dialog: subject && shopper && <SuspensionDialog key={key} {...props} action={subject} shopper={shopper} />,
  };
}
