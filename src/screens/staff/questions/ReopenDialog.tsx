import { type ReactElement, useState } from 'react';
import { formatCents } from '../../../utils/domain/money/money';
import type { Person } from '../../../utils/domain/schemas/staff';
import type { Submission } from '../../../utils/domain/schemas/submissions';
import { nounOf } from '../../../utils/domain/wording/submissionWording';
import { productsOf } from '../../../utils/format/submissions';
import { messageOf } from '../../shared/failures';
import { nameAndAddress } from '../wording';
import { KeyedDialog } from './KeyedDialog';
import type { QuestionProps } from './useQuestion';
import { type Decided, useReopening } from './useReopening';

export type Reopenable = Decided &
  Pick<Submission, 'status' | 'rewardCents'> & { productName: string; itemCount: number; shopper: Person };

type ReopenDialogProps = QuestionProps & { decided: Reopenable; onReopened?: (id: string) => void };

export function ReopenDialog({ decided, onReopened, isVisible, onClose }: ReopenDialogProps): ReactElement {
  const { reopen, isReopening } = useReopening();
  const [failure, setFailure] = useState<string>();
  async function confirm(): Promise<void> {
    const message = messageOf(await reopen(decided));
    if (message) return setFailure(message);
    onClose();
    onReopened?.(decided.id);
  }
  const takenBack = `${formatCents(decided.rewardCents)} leaves the shopper's available balance, and it`;
  // Lists move as others decide, so the row that was pressed may not be the one that was meant.
  const which = `${productsOf(decided)}, from ${nameAndAddress(decided.shopper)}.`;
  return (
    <KeyedDialog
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
