import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Pages } from '../../components/layout/PagedList';
import { useGetMeQuery } from '../../store/api/accountApi';
import { useGetPayoutsInfiniteQuery } from '../../store/api/payoutsApi';
import type { Payout } from '../../utils/domain/schemas/payouts';
import { usePages } from '../shared/usePages';

const POLL_MS = 3_000;

/** Follows open payouts until they settle, and the balance with them, since a failed one returns its money. */
export function usePayouts(): Pages<Payout> {
  const isFocused = useIsFocused();
  const [isPolling, setIsPolling] = useState(false);
  const pages = usePages(
    useGetPayoutsInfiniteQuery(undefined, { pollingInterval: isPolling && isFocused ? POLL_MS : 0 }),
  );
  const { refetch: refreshBalance } = useGetMeQuery();

  const hasOpen = pages.items?.some(({ status }) => status === 'requested' || status === 'processing') ?? false;
  if (hasOpen !== isPolling) setIsPolling(hasOpen);

  const failedCount = pages.items?.filter(({ status }) => status === 'failed').length ?? 0;
  useEffect(() => {
    if (failedCount > 0) refreshBalance();
  }, [failedCount, refreshBalance]);

  return { ...pages, refresh: () => Promise.all([pages.refresh(), refreshBalance()]) };
}
