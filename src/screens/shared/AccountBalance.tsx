import type { ReactElement } from 'react';
import { Balance } from '../../components/amounts/Balance';
import { Banner } from '../../components/feedback/Banner';
import { submissionsApi } from '../../store/api/submissionsApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import type { User } from '../../utils/domain/schemas/account';
import { describeAdvance, whomToAsk } from '../../utils/domain/wording/moneyWording';
import { withdrawalGoal } from '../../utils/format/withdrawalGoal';
import { useToday } from './useToday';

/** By Home's last answer. */
export function useIsBudgetSpent(): boolean {
  return submissionsApi.endpoints.getHome.useQueryState().data?.budgetSpent ?? false;
}

/** Goes wherever a balance or a reward is shown. A closing account can do nothing about its advance. */
export function AdvanceBanner(): ReactElement | null {
  const user = useAppSelector(selectUser);
  const whom = whomToAsk(useAppSelector(selectProgram));
  if (!user?.advance || user.deletionRequestedAt) return null;
  return <Banner title="You were paid in advance" message={describeAdvance(user.advance, whom)} />;
}

export function AccountBalance({ user }: { user: User }): ReactElement {
  const program = useAppSelector(selectProgram);
  const today = useToday();
  const isBudgetSpent = useIsBudgetSpent();
  const goal = program && withdrawalGoal({ user, program, today, isBudgetSpent });
  return <Balance availableCents={user.availableCents} pendingCents={user.pendingCents} goal={goal} />;
}
