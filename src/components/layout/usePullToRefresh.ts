import { useState } from 'react';

type RefreshProps = { refreshing: boolean; onRefresh: () => void };

/** Spins only for a pull, so that a refresh in the background does not shift the content. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    refresh?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
