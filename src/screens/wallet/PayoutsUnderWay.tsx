import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useGetPayoutsInfiniteQuery } from '../../store/api/payoutsApi';
import { formatCents } from '../../utils/domain/money/money';
import type { Payout } from '../../utils/domain/schemas/payouts';
import { describeAccount } from '../../utils/format/payoutAccount';
import { isUnderWay } from './usePayouts';

const UNKNOWN = 'A withdrawal that is under way still goes to the account that it was made for.';

function destinationOf({ amountCents, account }: Payout): string {
  if (!account) return UNKNOWN;
  return `The ${formatCents(amountCents)} that is under way still goes to your ${describeAccount(account)}.`;
}

/** For the bank form: a payout keeps the account that it was made for. */
export function PayoutsUnderWay(): ReactElement | null {
  const { data, isError } = useGetPayoutsInfiniteQuery();
  const known = data?.pages.flatMap(({ items }) => items.filter(isUnderWay).map(destinationOf)).join(' ');
  const message = known || (isError && UNKNOWN);
  return message ? <Banner tone="amber" title="New details are for later withdrawals" message={message} /> : null;
}
