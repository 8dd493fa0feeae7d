import type { ComponentProps, ReactElement } from 'react';
import { Dialog } from '../../../components/feedback/Dialog';
import { type KeyHint, KeyHints } from '../keys/KeyHints';
import { type KeyBindings, useKeys } from '../keys/useKeys';

type KeyedDialogProps = ComponentProps<typeof Dialog> & { keys?: KeyBindings; hints?: (KeyHint | false)[] };

/** A dialog that Enter confirms. */
export function KeyedDialog({ keys, hints = [], children, ...dialog }: KeyedDialogProps): ReactElement {
  const { isVisible, isBusy, confirmLabel, onConfirm } = dialog;
  useKeys(isVisible && !isBusy && { ...keys, Enter: { press: onConfirm } }, 'dialog');
  return (
    <Dialog {...dialog}>
      {children}
      <KeyHints hints={[...hints, ['Enter', confirmLabel], ['Esc', 'Cancel']]} />
    </Dialog>
  );
}
