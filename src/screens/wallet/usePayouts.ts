import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Pages } from '../../components/layout/PagedList';
import { useGetMeQuery } from '../../store/api/accountApi';
import { useGetPayoutsInfiniteQuery, useGetReturnedPayoutsQuery } from '../../store/api/payoutsApi';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout, ReturnedPayouts } from '../../utils/domain/schemas/payouts';
import { usePages } from '../shared/usePages';
import { useRefreshOnReturn } from '../shared/useRefreshOnReturn';

const POLL_MS = 3_000;

export type ReturnedPayout = ReturnedPayouts['items'][number];

export function isUnderWay({ status }: Payout): boolean {
  return status === 'requested' || status === 'processing';
}

/** The failed payouts whose money has not been withdrawn again. Undefined until that is known. */
export function useReturnedPayouts({ availableCents, advance }: User): ReturnedPayout[] | undefined {
  const { currentData, refetch } = useGetReturnedPayoutsQuery({ availableCents, advance });
  useRefreshOnReturn(refetch);
  return currentData?.items;
}

/** Follows open payouts until they settle, and the balance with them, since a failed one returns its money. */
export function usePayouts(): Pages<Payout> {
  const isFocused = useIsFocused();
  const [isPolling, setIsPolling] = useState(false);
  const pages = usePages(
    useGetPayoutsInfiniteQuery(undefined, { pollingInterval: isPolling && isFocused ? POLL_MS : 0 }),
  );
  const { refetch: refreshBalance } = useGetMeQuery();

  const hasOpen = pages.items?.some(isUnderWay) ?? false;
  if (hasOpen !== isPolling) setIsPolling(hasOpen);

  const failedCount = pages.items?.filter(({ status }) => status === 'failed').length ?? 0;
  useEffect(() => {
    if (failedCount > 0) refreshBalance();
  }, [failedCount, refreshBalance]);

  return { ...pages, refresh: () => Promise.all([pages.refresh(), refreshBalance()]) };
}
