import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/States';
import { type Choice, Choices } from '../../components/forms/Choices';
import { PagedList } from '../../components/layout/PagedList';
import { ScreenFrame } from '../../components/layout/Screen';
import { ProductCredit } from '../../components/submissions/ProductCredit';
import { column, spacing } from '../../components/theme/theme';
import { Button } from '../../components/ui/Button';
import { Food } from '../../components/ui/Food';
import { useGetSubmissionsInfiniteQuery } from '../../store/api/submissionsApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { notListedIn, selectDraftRows } from '../../store/drafts/shown/draftRows';
import { useAppSelector } from '../../store/hooks';
import { programPhase } from '../../utils/domain/programWindow';
import type { ListedStatus } from '../../utils/domain/schemas/submissions';
import { useDraftFlow } from '../entry/draft/useDraftFlow';
import { type Activity, ActivityRow, imageOf, useOpenActivity } from '../shared/ActivityRow';
import { usePages } from '../shared/usePages';
import { useToday } from '../shared/useToday';

type Filter = ListedStatus | undefined;

const FILTERS: Choice<Filter>[] = [
  { value: undefined, label: 'All' },
  { value: 'pending', label: 'Pending' },
  { value: 'approved', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
];

function NoSubmissions(): ReactElement {
  const program = useAppSelector(selectProgram);
  const today = useToday();
  const { startClaim } = useDraftFlow();
  return (
    <EmptyState
      picture={<Food kind="groceries" size={96} />}
      title="No submissions yet"
      message="Your claims and Shelfies will be listed here."
    >
      <Button
        label="Start a claim"
        disabled={!program || programPhase(program, today) !== 'open'}
        onPress={startClaim}
      />
    </EmptyState>
  );
}

export function HistoryScreen(): ReactElement {
  const [status, setStatus] = useState<Filter>();
  const pages = usePages(useGetSubmissionsInfiniteQuery({ status }));
  const drafts = useAppSelector(selectDraftRows);
  const open = useOpenActivity();
  // Drafts are on the device, so they are listed even when the server is out of reach.
  const items = useMemo(
    (): readonly Activity[] | undefined =>
      status || drafts.length === 0 ? pages.items : [...notListedIn(pages.items ?? [], drafts), ...(pages.items ?? [])],
    [status, drafts, pages.items],
  );

  const noMatches = (
    <EmptyState icon="filter" tone="grey" title={`Nothing ${status}`} message="No claim or Shelfie has this status.">
      <Button label="Show all" variant="tinted" onPress={() => setStatus(undefined)} />
    </EmptyState>
  );
  return (
    <ScreenFrame>
      <View style={styles.filter}>
        <Choices label="Status" choices={FILTERS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        {...pages}
        items={items}
        keyOf={(row) => row.id}
        renderRow={(row) => <ActivityRow row={row} onPress={() => open(row)} />}
        footnote={items?.some(imageOf) ? <ProductCredit /> : undefined}
        empty={status ? noMatches : <NoSubmissions />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filter: { ...column, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
