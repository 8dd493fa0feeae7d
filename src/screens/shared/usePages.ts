import { useMemo } from 'react';
import type { Pages } from '../../components/layout/PagedList';
import type { Page } from '../../utils/domain/schemas/fields';
import { messageOf } from './failures';
import { useRefreshOnReturn } from './useRefreshOnReturn';

type InfiniteQuery<Item> = {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
};

/** One of the API's lists, in the shape that PagedList takes. */
export function usePages<Item>(query: InfiniteQuery<Item>): Pages<Item> {
  const { currentData, error, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
  useRefreshOnReturn(refetch);
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  return {
    items,
    error: isFetching ? undefined : messageOf(error),
    isLoadingMore: isFetchingNextPage,
    loadMore: hasNextPage && !isFetching && !error ? fetchNextPage : undefined,
    refresh: refetch,
  };
}
