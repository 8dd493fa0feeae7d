import { type ReactElement, useState } from 'react';
import { Dialog } from '../../components/feedback/Dialog';
import { formatCents } from '../../utils/domain/money/money';
import type { Person } from '../../utils/domain/schemas/staff';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import { productsOf } from '../../utils/format/submissions';
import type { QuestionProps } from './useQuestion';
import { type Decided, useReopening } from './useReopening';
import { nameAndAddress } from './wording';

export type Reopenable = Decided & { rewardCents: number; productName: string; itemCount: number; shopper: Person };

type ReopenDialogProps = QuestionProps & { decided: Reopenable; onReopened?: (id: string) => void };

export function ReopenDialog({ decided, onReopened, isVisible, onClose }: ReopenDialogProps): ReactElement {
  const { reopen, isReopening } = useReopening();
  const [failure, setFailure] = useState<string>();
  async function confirm(): Promise<void> {
    const message = await reopen(decided);
    if (message) return setFailure(message);
    onClose();
    onReopened?.(decided.id);
  }
  const takenBack = `${formatCents(decided.rewardCents)} leaves the shopper's available balance, and it`;
  // Lists move as others decide, so the row that was pressed may not be the one that was meant.
  const which = `${productsOf(decided)}, from ${nameAndAddress(decided.shopper)}.`;
  return (
    <Dialog
      isVisible={isVisible}
      title={`Reopen this ${nounOf(decided)}?`}
      message={`${which} ${decided.status === 'approved' ? takenBack : 'It'} waits for a decision again.`}
      confirmLabel="Reopen"
      isBusy={isReopening}
      error={failure}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
