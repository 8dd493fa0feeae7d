import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { ScreenFrame } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { useGetReviewQueueInfiniteQuery } from '../../store/api/reviewApi';
import type { ScreenProps } from '../routes';
import { ActivityRow } from '../shared/ActivityRow';
import { usePages } from '../shared/usePages';

export function ReviewQueueScreen({ navigation }: ScreenProps<'ReviewQueue'>): ReactElement {
  const query = useGetReviewQueueInfiniteQuery();
  const pages = usePages(query);
  const oldest = pages.items?.[0];
  const open = (id: string): void => navigation.navigate('ReviewDetail', { id });
  // Until the refresh after a decision ends, the oldest row is the one just decided.
  const isRefreshing = query.isFetching && !pages.isLoadingMore;
  return (
    <ScreenFrame
      footer={oldest && <Button label="Review the oldest" isBusy={isRefreshing} onPress={() => open(oldest.id)} />}
    >
      <PagedList
        {...pages}
        keyOf={(row) => row.id}
        renderRow={(row) => <ActivityRow row={row} onPress={() => open(row.id)} />}
        empty={
          <EmptyState
            icon="check"
            tone="green"
            title="All caught up"
            message="Nothing is waiting for you. Your own submissions go to another reviewer."
          >
            <Button label="Check again" variant="tinted" isBusy={isRefreshing} onPress={pages.refresh} />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}
