import { useEffect, useEffectEvent, useState } from 'react';
import { toFailure } from '../../store/api/failure';
import { useWithdrawMutation } from '../../store/api/payoutsApi';
import { toastShown } from '../../store/appWide/toastSlice';
import { useAppDispatch } from '../../store/hooks';
import { newId } from '../../utils/device/newId';
import { formatCents } from '../../utils/domain/money/money';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout, PayoutAccount } from '../../utils/domain/schemas/payouts';
import { describeChanges } from '../../utils/format/termsChanges';
import { hasCode } from '../shared/failures';

/** What the dialog asks, which stays as it is whatever the balance does behind it. */
export type Question = PayoutAccount & {
  /** Confirming one question twice is one withdrawal. */
  id: string;
  availableCents: number;
  /** How it differs from the question that the shopper had confirmed. */
  changes: string;
  isOpen: boolean;
};

type Withdrawal = {
  question: Question | null;
  ask: (account: User) => void;
  confirm: () => void;
  close: () => void;
  isSending: boolean;
  error: string | undefined;
};

function outcomeOf({ amountCents, repaidCents, status }: Payout): string {
  const withdrawal = `Withdrawal of ${formatCents(amountCents)}`;
  if (status !== 'failed') return `${withdrawal} requested`;
  return `${withdrawal} failed. ${repaidCents > 0 ? 'Your payouts say why.' : 'The money is back in your balance.'}`;
}

function explain(error: unknown): string {
  const { message, isTemporary } = toFailure(error);
  return isTemporary ? `${message} Confirming again cannot send it twice.` : message;
}

export function useWithdrawal(user: User, canWithdraw: boolean, payouts: readonly Payout[] | undefined): Withdrawal {
  const dispatch = useAppDispatch();
  const [withdraw, { data: answer, error, isLoading, reset }] = useWithdrawMutation();
  const [question, setQuestion] = useState<Question | null>(null);
  const { availableCents, payoutAccount } = user;

  function ask({ payoutAccount: bank, availableCents: cents }: User, changes = ''): void {
    reset();
    if (bank) setQuestion({ ...bank, id: newId(), availableCents: cents, changes, isOpen: true });
  }

  function close(): void {
    setQuestion((asked) => asked && { ...asked, isOpen: false });
  }

  function confirm(): void {
    if (question) withdraw({ id: question.id, shown: { amountCents: question.availableCents, last4: question.last4 } });
  }

  // When the reply is lost, the list of payouts gives the answer.
  const payout = question?.isOpen ? [answer, ...(payouts ?? [])].find((one) => one?.id === question.id) : undefined;
  const finish = useEffectEvent((outcome: string) => {
    close();
    dispatch(toastShown(outcome));
  });
  const outcome = payout && outcomeOf(payout);
  useEffect(() => {
    if (outcome) finish(outcome);
  }, [outcome]);

  // The refusal makes the app fetch the account again, and the new question waits for that.
  const isOutdated = question?.isOpen && hasCode(error, 'terms_changed');
  const changes = isOutdated && describeChanges(question, { availableCents, last4: payoutAccount?.last4 ?? null });
  const askAgain = useEffectEvent((changed: string) =>
    canWithdraw ? ask(user, changed) : finish(`${changed} Nothing was withdrawn here.`),
  );
  useEffect(() => {
    if (changes) askAgain(changes);
  }, [changes]);

  return {
    question,
    ask,
    confirm,
    close,
    isSending: isLoading,
    error: error ? explain(error) : undefined,
  };
}
