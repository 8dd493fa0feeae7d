import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { EmptyState, ErrorState } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { useGetReviewQuery, useGetReviewQueueInfiniteQuery } from '../../../store/api/reviewApi';
import { groupThousands } from '../../../utils/domain/wording';
import type { ScreenProps } from '../../routes';
import { recordOf, UnloadedRecord } from '../../shared/UnloadedRecord';
import { useRefreshOnReturn } from '../../shared/useRefreshOnReturn';
import { ClosedReview } from './ClosedReview';
import { DeskFrame } from './DeskFrame';
import { PendingReview } from './PendingReview';
import { ShiftButtons } from './shiftActions';
import { type Shift, useShift } from './useShift';

const READING_POLL_MS = 3_000;

type ShiftEndProps = { shift: Shift; failure: string | undefined; waiting: number | undefined };

function ShiftEnd({ shift, failure, waiting }: ShiftEndProps): ReactElement {
  const navigation = useNavigation();
  const nothingMore =
    waiting === 0 ? (
      <EmptyState icon="check" tone="green" title="All caught up" message="Nothing else is waiting for you." />
    ) : (
      <EmptyState
        icon="check"
        title="Nothing more to open"
        message="Any that still wait were skipped, are held by others, are outside your filter or are not yours to decide."
      />
    );
  return (
    <DeskFrame
      hints={[Boolean(shift.undo) && ['U', 'Undo']]}
      lesserButtons={<ShiftButtons shift={shift} isBusy={false} />}
      buttons={<Button label="Back to the queue" onPress={navigation.goBack} />}
    >
      {failure ? <ErrorState message={failure} onRetry={shift.openNext} /> : nothingMore}
    </DeskFrame>
  );
}

function OpenReview({ id, shift }: { id: string; shift: Shift }): ReactElement {
  const [isPolling, setIsPolling] = useState(false);
  const query = useGetReviewQuery(id, { pollingInterval: isPolling ? READING_POLL_MS : 0 });
  // The other submission of a warning may have been decided meanwhile.
  useRefreshOnReturn(query.refetch);
  const review = recordOf(query);
  if (isPolling !== Boolean(review?.stillReading)) setIsPolling(!isPolling);
  if (!review) return <UnloadedRecord query={query} />;

  if (review.submission.status !== 'pending' || !review.canDecide)
    return <ClosedReview review={review} shift={shift} />;
  return <PendingReview key={review.revision} review={review} isFresh={!query.isFetching} shift={shift} />;
}

export function ReviewDetailScreen(props: ScreenProps<'ReviewDetail'>): ReactElement {
  const { navigation, route } = props;
  const { id, filter } = route.params;
  const shift = useShift(props);
  const queue = useGetReviewQueueInfiniteQuery({ filter }, { refetchOnMountOrArgChange: false });
  const waiting = queue.currentData?.pages[0]?.count;
  useLayoutEffect(() => {
    const count = (
      <Text variant="footnote" color="secondaryInk" numberOfLines={1} isTabular style={styles.count}>
        {waiting === undefined ? '' : `${groupThousands(waiting)} waiting`}
      </Text>
    );
    navigation.setOptions({ headerRight: () => count });
  }, [navigation, waiting]);

  const { phase } = shift;
  if (phase.name === 'ended') return <ShiftEnd shift={shift} failure={phase.failure} waiting={waiting} />;
  return <OpenReview key={id} id={id} shift={shift} />;
}

const styles = StyleSheet.create({
  count: { paddingRight: spacing.md },
});
