import type { ReactElement } from 'react';
import { Balance } from '../../components/amounts/Balance';
import { submissionsApi } from '../../store/api/submissionsApi';
import { useAppSelector } from '../../store/hooks';
import { selectProgram } from '../../store/programSlice';
import type { User } from '../../utils/domain/schemas/account';
import { withdrawalGoal } from '../../utils/format/withdrawalGoal';
import { useToday } from './useToday';

/** By Home's last answer. */
export function useIsBudgetSpent(): boolean {
  return submissionsApi.endpoints.getHome.useQueryState().data?.budgetSpent ?? false;
}

export function AccountBalance({ user }: { user: User }): ReactElement {
  const program = useAppSelector(selectProgram);
  const today = useToday();
  const isBudgetSpent = useIsBudgetSpent();
  const goal = program && withdrawalGoal({ user, program, today, isBudgetSpent });
  return <Balance availableCents={user.availableCents} pendingCents={user.pendingCents} goal={goal} />;
}
