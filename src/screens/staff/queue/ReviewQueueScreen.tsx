import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/States';
import { PagedList } from '../../../components/layout/PagedList';
import { ScreenFrame } from '../../../components/layout/Screen';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { useGetReviewQueueInfiniteQuery, useTakeNextMutation } from '../../../store/api/reviewApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import type { QueueRow } from '../../../utils/domain/schemas/staff';
import type { ScreenProps } from '../../routes';
import { messageOf } from '../../shared/failures';
import { usePages } from '../../shared/usePages';
import { KeyHints } from '../keys/KeyHints';
import { useKeys } from '../keys/useKeys';
import type { TagProps } from '../Tag';
import { ageOf, markName, nameOf } from '../wording';
import { QueueHeader } from './QueueHeader';
import { LIST_WIDTH, StaffRow } from './StaffRow';
import { useKeptCurrent } from './useKeptCurrent';

const NONE_FREE = 'Each of these is held by another reviewer, or is not yours to decide.';

function tagsOf({ marks, hold, canDecide }: QueueRow, reviewerId: string | undefined): TagProps[] {
  const tags = marks.map((mark): TagProps => {
    const isWarning = mark !== 'unread' && mark !== 'unconfirmed';
    return { label: markName(mark), tone: isWarning ? 'amber' : 'grey', icon: isWarning ? 'alert-triangle' : 'eye' };
  });
  if (marks.length === 0) tags.push({ label: 'Clean', tone: 'green', icon: 'check' });
  if (!canDecide) tags.push({ label: 'Linked to you', tone: 'grey', icon: 'slash' });
  if (hold) {
    const holder = hold.reviewer.id === reviewerId ? 'you' : nameOf(hold.reviewer);
    tags.push({ label: `Held by ${holder}`, tone: 'tint', icon: 'lock' });
  }
  return tags;
}

export function ReviewQueueScreen({ navigation, route }: ScreenProps<'ReviewQueue'>): ReactElement {
  const filter = route.params?.filter;
  const reviewerId = useAppSelector(selectUser)?.id;
  const query = useGetReviewQueueInfiniteQuery({ filter }, useKeptCurrent());
  const pages = usePages(query);
  const queue = query.data?.pages[0];
  const [takeNext, { isLoading: isTaking }] = useTakeNextMutation();
  const [problem, setProblem] = useState<string>();

  function open(id: string): void {
    setProblem(undefined);
    navigation.navigate('ReviewDetail', { id, filter });
  }
  async function openOldest(): Promise<void> {
    const { data, error } = await takeNext({ filter });
    if (!data?.id) setProblem(messageOf(error) ?? NONE_FREE);
    else if (navigation.isFocused()) open(data.id);
  }
  const hasRows = Boolean(pages.items?.length);
  useKeys({ n: hasRows && !isTaking && { press: openOldest } });

  const footer = (
    <>
      {problem ? <Banner tone="grey" isAlert message={problem} /> : null}
      <View style={styles.start}>
        <Button label="Review the oldest" isBusy={isTaking} onPress={openOldest} style={styles.button} />
        <KeyHints hints={[['N', 'Start']]} />
      </View>
    </>
  );
  const empty =
    filter && queue?.count ? (
      <EmptyState icon="filter" tone="grey" title={`None is ${filter}`} message="Choose All to see the rest." />
    ) : (
      <EmptyState
        icon="check"
        tone="green"
        title="All caught up"
        message="New submissions appear here by themselves. Your own go to another reviewer."
      />
    );
  return (
    <ScreenFrame footer={hasRows && footer}>
      <PagedList
        {...pages}
        maxWidth={LIST_WIDTH}
        header={
          <QueueHeader
            queue={queue}
            filter={filter}
            onFilter={(chosen) => {
              setProblem(undefined);
              navigation.setParams({ filter: chosen });
            }}
          />
        }
        keyOf={(row) => row.id}
        renderRow={(row) => (
          <StaffRow
            row={row}
            tags={tagsOf(row, reviewerId)}
            age={ageOf(row.submittedAt)}
            onPress={() => open(row.id)}
          />
        )}
        empty={empty}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  start: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1 },
});
