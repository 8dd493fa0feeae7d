import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, ErrorState } from '../../../components/feedback/States';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useGetReviewQueueInfiniteQuery } from '../../../store/api/reviewApi';
import { groupThousands } from '../../../utils/domain/wording/wording';
import type { ScreenProps } from '../../routes';
import { UnloadedRecord } from '../../shared/UnloadedRecord';
import { ClosedReview } from './ClosedReview';
import { DeskFrame } from './DeskFrame';
import { PendingReview } from './PendingReview';
import { ShiftButtons, shiftHints } from './shift/shiftActions';
import { useOpenReview } from './shift/useOpenReview';
import { type Shift, useShift } from './shift/useShift';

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
  const { review, query } = useOpenReview(id, !shift.isAside);
  if (!review) {
    const unloaded = <UnloadedRecord query={query} />;
    if (!shift.isFromQueue || !query.error) return unloaded;
    const buttons = <ShiftButtons shift={shift} isBusy={shift.phase.name === 'moving'} />;
    return (
      <DeskFrame hints={shiftHints(shift)} lesserButtons={buttons}>
        {unloaded}
      </DeskFrame>
    );
  }
  if (review.submission.status !== 'pending' || !review.canDecide)
    return <ClosedReview review={review} shift={shift} />;
  return <PendingReview key={review.revision} review={review} query={query} shift={shift} />;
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
