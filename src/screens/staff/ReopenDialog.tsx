import { type ReactElement, useState } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { formatCents } from '../../utils/domain/money';
import { KIND_NOUNS } from '../../utils/format/submissions';
import type { QuestionProps } from './useQuestion';
import { type Decided, useReopening } from './useReopening';

export type Reopenable = Decided & { rewardCents: number };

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
  return (
    <Dialog
      isVisible={isVisible}
      title={`Reopen this ${KIND_NOUNS[decided.kind]}?`}
      message={`${decided.status === 'approved' ? takenBack : 'It'} waits for a decision again.`}
      confirmLabel="Reopen"
      isBusy={isReopening}
      error={failure}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
